import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useAccountService } from './useAccountService';
import { useProfile } from './useProfile';

/** Returns a function that runs its action at once or, for a guest, after signing in. */
export function useRequireSignIn(): (action: () => void) => void {
  const accountService = useAccountService();
  const navigation = useRootNavigation();
  const profile = useProfile();

  return function requireSignIn(action) {
    if (profile) {
      action();
      return;
    }
    accountService.setPendingAction(action);
    navigation.navigate('SignIn');
  };
}
