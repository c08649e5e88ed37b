import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  /** Pass false while the form is being saved, so that the screen can close afterwards. */
  hasUnsavedChanges: boolean;
}

/** Asks before the close button, the back gesture or Android's back button discards a form. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <ConfirmSheet
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmAction={{
        label: t('unsavedChanges.discard'),
        tone: 'error',
        onPress: () => discardChanges(blockedAction),
      }}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
