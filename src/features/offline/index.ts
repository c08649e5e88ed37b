export { createDownloadService } from './services/download.service';
export type * from './types';
