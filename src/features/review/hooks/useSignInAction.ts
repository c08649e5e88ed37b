import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';

/** Undefined while there is a session. Sign-in opens above the screen, which keeps its input. */
export function useSignInAction(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasSession = useStore(
    useCoreServices().sessionStore,
    (state) => state.sessionToken !== null,
  );
  if (hasSession) return undefined;
  return { label: t('actions.signIn'), onPress: () => navigation.navigate('SignIn') };
}
