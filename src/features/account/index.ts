export { createAccountService } from './services/account.service';
export type * from './types';
