import type { CoreServices } from './coreServices';
import { createServiceContext } from './createServiceContext';

export const [CoreServicesContext, useCoreServices] =
  createServiceContext<CoreServices>('CoreServices');
