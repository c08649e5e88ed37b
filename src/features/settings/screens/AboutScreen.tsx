import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  AppText,
  BrandHeader,
  ListRow,
  ListSection,
  Screen,
  ScreenContent,
  ScreenHeader,
} from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

const PRIVACY_ROWS = [
  { name: 'location', icon: 'crosshairs-gps' },
  { name: 'trips', icon: 'flag-variant-outline' },
  { name: 'account', icon: 'account-outline' },
  { name: 'tracking', icon: 'shield-check-outline' },
] as const;

const CREDIT_ROWS = [
  { name: 'landCover', icon: 'earth' },
  { name: 'content', icon: 'image-outline' },
  { name: 'typefaces', icon: 'format-font' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const version = Constants.expoConfig?.version;
  const { runAction: openMapLicence } = useAsyncAction(() =>
    Linking.openURL(OPENSTREETMAP_COPYRIGHT_URL),
  );

  function renderRow({
    name,
    icon,
  }: (typeof PRIVACY_ROWS | typeof CREDIT_ROWS)[number]): ReactElement {
    return (
      <ListRow
        key={name}
        icon={icon}
        title={t(`about.${name}.title`)}
        description={t(`about.${name}.description`)}
      />
    );
  }

  return (
    <Screen color="background">
      <ScreenHeader title={t('about.title')} />
      <ScreenContent>
        <BrandHeader />
        <ListSection title={t('about.privacy')}>{PRIVACY_ROWS.map(renderRow)}</ListSection>
        <ListSection title={t('about.credits')}>
          <ListRow
            icon="map-outline"
            title={t('about.map.title')}
            description={t('about.map.description')}
            hasChevron
            onPress={openMapLicence}
          />
          {CREDIT_ROWS.map(renderRow)}
        </ListSection>
        {version !== undefined && (
          <AppText variant="metadata" color="textSecondary" isCentered>
            {t('about.version', { version })}
          </AppText>
        )}
      </ScreenContent>
    </Screen>
  );
}
