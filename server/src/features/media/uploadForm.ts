import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import { z } from 'zod';
import { idSchema } from '../../http/common.schema.ts';
import { ApiError } from '../../http/errors.ts';
import { createFileTooLargeError, MAX_UPLOAD_SIZE_BYTES } from './processUpload.ts';
import type { SpoolFile } from './spoolFile.ts';

const FORM_LIMITS = { fileSize: MAX_UPLOAD_SIZE_BYTES, files: 1, fields: 4, fieldSize: 1024 };

const uploadFieldsSchema = z.object({ id: idSchema.optional() });

/** Writes the multipart form's `file` to spoolFile, and returns its other fields. */
export async function readUploadForm(
  request: Request,
  response: Response,
  spoolFile: SpoolFile,
): Promise<z.infer<typeof uploadFieldsSchema>> {
  const parser = multer({ limits: FORM_LIMITS, storage: createStorageEngine(spoolFile) });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (error) {
    throw convertFormError(error);
  }

  const fields = uploadFieldsSchema.safeParse(request.body);
  if (request.file && fields.success) return fields.data;
  throw new ApiError(
    'validation_failed',
    'Expected a multipart form with `file` and an optional UUID `id`',
  );
}

function createStorageEngine(spoolFile: SpoolFile): StorageEngine {
  return {
    _handleFile(_request, file, callback) {
      spoolFile.writeChunks(file.stream).then(() => callback(null, {}), callback);
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

function convertFormError(cause: unknown): Error {
  if (cause instanceof MulterError && cause.code === 'LIMIT_FILE_SIZE') {
    return createFileTooLargeError(MAX_UPLOAD_SIZE_BYTES);
  }
  // A full disk must answer 500, because clients do not retry a 400.
  if (cause instanceof Error && 'syscall' in cause) return cause;
  const message = 'Expected a multipart form with one part named `file`';
  return new ApiError('invalid_request', message, undefined, { cause });
}
