import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionExpiredBanner } from '@/features/sync/ui';
import {
  AppText,
  ConfirmSheet,
  ListRow,
  ListSection,
  OfflineBanner,
  Screen,
  ScreenContent,
  ScreenHeader,
  StickyBar,
  useToast,
} from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { useAccountService } from '../hooks/useAccountService';

const SECTIONS = [
  {
    name: 'erased',
    rows: [
      { name: 'identity', icon: 'account-outline' },
      { name: 'trips', icon: 'flag-variant-outline' },
      { name: 'routes', icon: 'map-marker-path' },
      { name: 'contributions', icon: 'message-text-outline' },
    ],
  },
  {
    name: 'kept',
    rows: [
      { name: 'publishedPlaces', icon: 'map-marker-check-outline' },
      { name: 'routeCopies', icon: 'content-copy' },
    ],
  },
] as const;

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account');
  const accountService = useAccountService();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useAsyncAction(async () => {
    setIsConfirming(false);
    await accountService.deleteAccount();
    showToast(t('deletion.done'));
    navigation.popTo('Tabs');
  });

  return (
    <Screen color="background">
      <ScreenHeader title={t('deletion.title')} />
      <ScreenContent>
        <OfflineBanner message={t('deletion.offline')} />
        <SessionExpiredBanner />
        <AppText>{t('deletion.introduction')}</AppText>
        {SECTIONS.map((section) => (
          <ListSection key={section.name} title={t(`deletion.${section.name}`)}>
            {section.rows.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`deletion.${name}.title`)}
                description={t(`deletion.${name}.description`)}
              />
            ))}
          </ListSection>
        ))}
      </ScreenContent>
      <StickyBar
        action={{
          label: t('deletion.action'),
          icon: 'trash-can-outline',
          tone: 'error',
          isLoading: deletion.isPending,
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmAction={{
            label: t('deletion.confirm'),
            tone: 'error',
            onPress: deletion.runAction,
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
