import { extname } from 'node:path';
import type { ApiRouter } from '../../http/apiRouter.ts';
import { sendCreateResult } from '../../http/createResult.ts';
import { mediaOperations } from './media.schema.ts';
import type { MediaService } from './media.service.ts';
import type { MediaAccessService } from './mediaAccess.service.ts';
import { openSpoolFile } from './spoolFile.ts';
import { readUploadForm } from './uploadForm.ts';

export function registerMediaRoutes(
  api: ApiRouter,
  media: MediaService,
  mediaAccess: MediaAccessService,
): void {
  api.handle(mediaOperations.uploadMedia, async ({ caller, request, response }) => {
    const spoolFile = await openSpoolFile();
    try {
      const { id } = await readUploadForm(request, response, spoolFile);
      const upload = { ownerId: caller.id, id, bytes: () => spoolFile.readBytes() };
      sendCreateResult(response, await media.upload(upload));
    } finally {
      await spoolFile.close();
    }
  });

  api.handle(mediaOperations.getMedia, async ({ params, query, caller, response }) => {
    const { filePath, isPublic } = await mediaAccess.authorizeDownload(
      { ...params, ...query },
      caller,
    );
    response.sendFile(filePath, {
      // The media directory may lie under a dot directory. The file name is never the client's.
      dotfiles: 'allow',
      cacheControl: false,
      headers: {
        // One day rather than forever, because a place can be unpublished.
        'Cache-Control': isPublic ? 'public, max-age=86400' : 'private, no-store',
        ...(extname(filePath) === '.jsonl' && { 'Content-Type': 'text/plain; charset=utf-8' }),
      },
    });
  });
}
