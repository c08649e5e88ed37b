import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useProfile } from '@/features/account/ui';
import { localizePlace } from '@/features/narration';
import type { Place } from '@/shared/api';
import { AppButton, AppText } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useOwnPlace } from '../../hooks/useOwnPlace';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHero } from './PlaceHero';
import { PlaceStatusBanner } from './PlaceStatusBanner';

export function PlaceContent({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation('places');
  const navigation = useRootNavigation();
  const isCurator = useProfile()?.role === 'curator';
  const isUnsent = Boolean(useOwnPlace(place.id)?.submission);
  const { name, description, descriptionLanguage } = localizePlace(place, useLanguage());
  const polishName = getLocalizedName(place, 'pl');
  return (
    <ScrollView>
      <PlaceHero place={place} />
      <View style={styles.body}>
        <View>
          <AppText selectable role="heading" variant="title">
            {name}
          </AppText>
          {polishName !== name && (
            <AppText selectable accessibilityLanguage="pl" color="textSecondary">
              {polishName}
            </AppText>
          )}
        </View>
        <PlaceFacts place={place} />
        <Divider bold />
        <PlaceStatusBanner place={place} />
        {description ? (
          <AppText selectable accessibilityLanguage={descriptionLanguage}>
            {description}
          </AppText>
        ) : (
          <AppText color="textSecondary">{t('detail.noDescription')}</AppText>
        )}
        {Boolean(place.textCredit) && (
          <AppText selectable variant="caption" color="textSecondary">
            {t('detail.textCredit', { credit: place.textCredit })}
          </AppText>
        )}
      </View>
      <View style={styles.links}>
        {!isUnsent && (
          <AppButton
            label={t('detail.reportIssue')}
            icon="message-alert-outline"
            tone="link"
            size="small"
            onPress={() => navigation.navigate('Feedback', { placeId: place.id })}
          />
        )}
        {!isUnsent && isCurator && (
          <AppButton
            label={t('detail.edit')}
            icon="pencil-outline"
            tone="link"
            size="small"
            onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, paddingBottom: spacing.md },
});
