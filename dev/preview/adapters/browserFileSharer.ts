import type { FileSharer, GpxFile } from '@/platform';
import type { AdapterContext } from './AdapterContext';

function downloadGpxFile({ fileName, text }: GpxFile): void {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/gpx+xml' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Files become browser downloads. Whatever a share sheet would receive goes to the output log. */
export function createBrowserFileSharer({ logOutput }: AdapterContext): FileSharer {
  return {
    async saveGpxFile(file) {
      downloadGpxFile(file);
      return true;
    },
    async shareGpxFile(file) {
      logOutput('file', file.fileName);
      downloadGpxFile(file);
    },
    shareLink: async ({ url }) => logOutput('link', url),
  };
}
