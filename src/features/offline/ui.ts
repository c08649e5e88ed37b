export { DownloadButton } from './components/DownloadButton';
export { DownloadProgressRow } from './components/DownloadProgressRow';
export { DownloadsRow } from './components/DownloadsRow';
export { useDownload, useDownloadedRouteIds } from './hooks/useDownloads';
export { DownloadServiceContext, useDownloadService } from './hooks/useDownloadService';
export { DownloadsScreen } from './screens/DownloadsScreen';
