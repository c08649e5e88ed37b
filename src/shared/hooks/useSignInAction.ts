import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { useCoreServices } from '../services/useCoreServices';

/** Undefined while there is a session. Sign-in opens above the screen, which keeps its input. */
export function useSignInAction(
  onBeforeNavigate?: () => void,
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasSession = useStore(
    useCoreServices().sessionStore,
    (state) => state.sessionToken !== null,
  );

  function openSignIn(): void {
    onBeforeNavigate?.();
    navigation.navigate('SignIn');
  }

  return hasSession ? undefined : { label: t('actions.signIn'), onPress: openSignIn };
}
