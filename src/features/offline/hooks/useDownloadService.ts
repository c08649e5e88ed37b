import { createServiceContext } from '@/shared/services/createServiceContext';
import type { DownloadService } from '../types';

export const [DownloadServiceContext, useDownloadService] =
  createServiceContext<DownloadService>('DownloadService');
