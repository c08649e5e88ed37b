import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TravelMode } from '@/shared/api';
import { FormTextField, ModeToggle } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';

interface NameAndModeFieldsProps {
  control: Control<{ name: string }>;
  mode: TravelMode;
  onModeChange: (mode: TravelMode) => void;
}

export function NameAndModeFields({
  control,
  mode,
  onModeChange,
}: NameAndModeFieldsProps): ReactElement {
  const { t } = useTranslation('routes');
  return (
    <View style={styles.row}>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        returnKeyType="done"
        style={styles.name}
      />
      <ModeToggle value={mode} onChange={onModeChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
});
