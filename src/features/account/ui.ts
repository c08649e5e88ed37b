export { AccountServiceContext, useAccountService } from './hooks/useAccountService';
