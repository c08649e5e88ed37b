import { extname } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import type { ApiRouter } from '../../http/apiRouter.ts';
import { idSchema } from '../../http/common.schema.ts';
import { ApiError } from '../../http/errors.ts';
import { sendCreateResult } from '../../http/createResult.ts';
import { mediaOperations } from './media.schema.ts';
import type { MediaService } from './media.service.ts';
import type { MediaAccessService } from './mediaAccess.service.ts';
import { createFileTooLargeError, MAX_UPLOAD_SIZE_BYTES } from './processUpload.ts';

const uploadFormSchema = z.object({
  fields: z.object({ id: idSchema.optional() }),
  file: z.object({ buffer: z.instanceof(Buffer) }),
});

const parseMultipartBody = promisify(
  multer({
    limits: { fileSize: MAX_UPLOAD_SIZE_BYTES, files: 1, fields: 4, fieldSize: 1024 },
  }).single('file'),
);

export function registerMediaRoutes(
  api: ApiRouter,
  media: MediaService,
  mediaAccess: MediaAccessService,
): void {
  api.handle(mediaOperations.uploadMedia, async ({ caller, request, response }) => {
    const { fields, file } = await readUploadForm(request, response);
    sendCreateResult(
      response,
      await media.upload({ ownerId: caller.id, id: fields.id, bytes: file.buffer }),
    );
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

async function readUploadForm(
  request: Request,
  response: Response,
): Promise<z.infer<typeof uploadFormSchema>> {
  try {
    await parseMultipartBody(request, response);
  } catch (cause) {
    if (cause instanceof MulterError && cause.code === 'LIMIT_FILE_SIZE') {
      throw createFileTooLargeError(MAX_UPLOAD_SIZE_BYTES);
    }
    throw new ApiError(
      'invalid_request',
      'Expected a multipart form with one part named `file`',
      undefined,
      { cause },
    );
  }
  const form = uploadFormSchema.safeParse({ fields: request.body as unknown, file: request.file });
  if (form.success) return form.data;
  throw new ApiError(
    'validation_failed',
    'Expected a multipart form with `file` and an optional UUID `id`',
  );
}
