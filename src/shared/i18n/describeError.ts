import type { i18n as I18n } from 'i18next';
import { CameraPermissionError, StorageFullError } from '@/platform';
import { ApiError } from '../api';

/** A sentence for the user that names the cause of any thrown value. */
export function describeError(error: unknown, i18n: I18n): string {
  if (error instanceof ApiError) return i18n.t(`api.${error.code}`, { ns: 'errors' });
  if (error instanceof StorageFullError) return i18n.t('storageFull', { ns: 'errors' });
  if (error instanceof CameraPermissionError) return i18n.t('cameraDenied', { ns: 'errors' });
  return i18n.t('unknown', { ns: 'errors' });
}
