import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncItems } from '@/features/sync/ui';
import { Banner, ConfirmSheet, ListRow, ListSection, useToast } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useAccountService } from '../hooks/useAccountService';
import { useProfile } from '../hooks/useProfile';

export function AccountActions({ onSignedOut }: { onSignedOut?: () => void }): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const accountService = useAccountService();
  const showToast = useToast();
  const profile = useProfile();
  const unsentItemCount = useSyncItems().length;
  const [isConfirming, setIsConfirming] = useState(false);

  const { runAction: signOut } = useAsyncAction(async () => {
    setIsConfirming(false);
    await accountService.signOut();
    showToast(t('signOut.done'));
    onSignedOut?.();
  });

  if (!profile) return null;
  return (
    <>
      <ListSection>
        <ListRow icon="logout" title={t('signOut.action')} onPress={() => setIsConfirming(true)} />
        <ListRow
          icon="trash-can-outline"
          title={t('deletion.action')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      {isConfirming && (
        <ConfirmSheet
          title={t('signOut.confirmTitle')}
          message={t('signOut.message')}
          confirmAction={{ label: t('signOut.confirm'), tone: 'error', onPress: signOut }}
          onCancel={() => setIsConfirming(false)}
        >
          {unsentItemCount > 0 && (
            <Banner tone="warning" message={t('signOut.unsentItems', { count: unsentItemCount })} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
