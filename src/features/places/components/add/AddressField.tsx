import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FormTextField, Icon, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { logRejection } from '@/shared/utils/errors';
import type { AddPlaceForm } from '../../hooks/useAddPlaceForm';
import { usePlaceService } from '../../hooks/usePlaceService';

/** Follows the pin with a suggestion until the user edits the address. */
export function AddressField({ form }: { form: AddPlaceForm }): ReactElement {
  const { t } = useTranslation('places');
  const [hasInitialAddress] = useState(() => form.getValues('address') !== '');
  const [isEditing, setIsEditing] = useState(hasInitialAddress);
  if (!isEditing) return <SuggestedAddress form={form} onEdit={() => setIsEditing(true)} />;
  return (
    <FormTextField
      control={form.control}
      name="address"
      label={t('address.label')}
      autoFocus={!hasInitialAddress}
      returnKeyType="done"
      style={styles.input}
    />
  );
}

function SuggestedAddress({
  form,
  onEdit,
}: {
  form: AddPlaceForm;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('places');
  const placeService = usePlaceService();
  const { control, setValue } = form;
  const [address, point] = useWatch({ control, name: ['address', 'point'] });
  const { lat, lon } = point ?? {};

  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    let isCurrent = true;
    setValue('address', '');
    const suggestion = placeService.suggestAddress({ lat, lon }).then((suggestedAddress) => {
      if (isCurrent) setValue('address', suggestedAddress);
    });
    logRejection('Suggesting an address', suggestion);
    return () => {
      isCurrent = false;
    };
  }, [placeService, setValue, lat, lon]);

  return (
    <Touchable accessibilityHint={t('address.edit')} onPress={onEdit} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {t(address ? 'address.suggested' : 'address.label')}
        </AppText>
        <AppText variant={address ? 'label' : 'row'} color={address ? 'text' : 'textSecondary'}>
          {address || t('address.none')}
        </AppText>
      </View>
      <Icon name="pencil-outline" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: { padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
