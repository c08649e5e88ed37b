import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_DESCRIPTION_LENGTH } from '@/features/places';
import { AppButton, AppText, FormTextField } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import type { PlaceForm } from '../../hooks/usePlaceEditor';
import { getOtherLanguage } from '../../services/placeContent';
import { SectionHeader } from '../SectionHeader';

/** The original text above its translation, so that both are in view while translating. */
export function TextFields({ form: { control } }: { form: PlaceForm }): ReactElement {
  const { t } = useTranslation(['review', 'places']);
  const { value: language, onChange } = useController({ control, name: 'language' }).field;
  const otherLanguage = getOtherLanguage(language);
  const descriptionProps = { control, minLineCount: 4, characterLimit: MAX_DESCRIPTION_LENGTH };
  return (
    <View style={styles.fields}>
      <SectionHeader title={t(`editor.original.${language}`)}>
        <AppButton
          label={t(`editor.changeLanguage.${otherLanguage}`)}
          tone="link"
          size="small"
          onPress={() => onChange(otherLanguage)}
          style={styles.languageButton}
        />
      </SectionHeader>
      <FormTextField control={control} name="name" label={t('places:form.name')} />
      <FormTextField
        {...descriptionProps}
        name="description"
        label={t('places:form.description')}
      />
      <View>
        <SectionHeader title={t('editor.translation')} />
        <AppText variant="metadata" color="textSecondary">
          {t('editor.translationHint')}
        </AppText>
      </View>
      <FormTextField
        control={control}
        name="translatedName"
        label={t(`editor.translatedName.${otherLanguage}`)}
      />
      <FormTextField
        {...descriptionProps}
        name="translatedDescription"
        label={t(`editor.translatedDescription.${otherLanguage}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  languageButton: { paddingHorizontal: 0 },
});
