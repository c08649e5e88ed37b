export { DownloadServiceContext, useDownloadService } from './hooks/useDownloadService';
