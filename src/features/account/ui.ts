export { AccountServiceContext } from './hooks/useAccountService';
export { useProfile } from './hooks/useProfile';
export { useRequireSignIn } from './hooks/useRequireSignIn';
