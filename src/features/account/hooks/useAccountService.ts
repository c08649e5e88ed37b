import { createServiceContext } from '@/shared/services/createServiceContext';
import type { AccountService } from '../types';

export const [AccountServiceContext, useAccountService] =
  createServiceContext<AccountService>('AccountService');
