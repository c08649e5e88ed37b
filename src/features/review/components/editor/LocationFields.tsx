import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinMap } from '@/features/places/ui';
import { Card, FormTextField } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import type { PlaceForm } from '../../hooks/usePlaceEditor';

export function LocationFields({
  form: { control },
  placeId,
}: {
  form: PlaceForm;
  placeId: string;
}): ReactElement {
  const { t } = useTranslation('places');
  const { value: point, onChange } = useController({ control, name: 'point' }).field;
  const category = useWatch({ control, name: 'category' });
  return (
    <View style={styles.fields}>
      <Card>
        <PinMap point={point} category={category} placeId={placeId} onChange={onChange} />
      </Card>
      <FormTextField control={control} name="address" label={t('address.label')} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
