import { z } from 'zod';
import { idSchema, mediaPathSchema } from '../../http/common.schema.ts';
import { defineOperations } from '../../http/operation.ts';

const mediaUploadSchema = z
  .object({
    path: z.string(),
    kind: z.enum(['photo', 'audio', 'track']).meta({ id: 'MediaKind' }),
    audioDurationS: z.int32().nullable(),
  })
  .meta({ id: 'MediaUpload' });
export type MediaUpload = z.infer<typeof mediaUploadSchema>;

export const mediaOperations = defineOperations({
  uploadMedia: {
    method: 'post',
    path: '/media',
    summary: 'Upload a photo, an audio clip or a track',
    description:
      'The content decides the kind. A track is JSON lines or a JSON array: an optional ' +
      '`{"formatVersion":1}`, then one `{t, lat, lon, ele?, acc, isAfterGap?}` per point, with ' +
      '`t` in ISO 8601 or epoch milliseconds. It is stored as sent.',
    access: 'user',
    rateLimit: 'upload',
    multipartBody: z.object({
      file: z.file(),
      id: idSchema.optional().describe('Client-generated; makes a retry idempotent.'),
    }),
    responses: {
      200: { description: 'Stored by an earlier request.', schema: mediaUploadSchema },
      201: { description: 'Stored.', schema: mediaUploadSchema },
    },
    errorCodes: [
      'id_conflict',
      'file_too_large',
      'unsupported_media_type',
      'invalid_media',
      'validation_failed',
    ],
  },
  getMedia: {
    method: 'get',
    path: '/media/:path',
    summary: 'Download a file',
    description:
      "A track is its owner's alone. An unpublished place's media is its creator's and curators'.",
    access: 'optional',
    params: z.object({ path: mediaPathSchema }),
    query: z.object({ variant: z.enum(['thumbnail']).optional() }),
    responses: {
      200: { description: 'The file.', contentType: 'application/octet-stream' },
      206: { description: 'The requested range.', contentType: 'application/octet-stream' },
    },
    errorCodes: ['not_found', 'range_not_satisfiable'],
  },
});
