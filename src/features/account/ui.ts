export { AccountActions } from './components/AccountActions';
export { AccountCard } from './components/AccountCard';
export { AccountServiceContext } from './hooks/useAccountService';
export { useProfile } from './hooks/useProfile';
export { useRequireSignIn } from './hooks/useRequireSignIn';
export { AccountScreen } from './screens/AccountScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { SignInScreen } from './screens/SignInScreen';
