import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import * as spoolFile from '../../src/features/media/spoolFile.ts';
import { expectRefusal } from '../support/catalogFixtures.ts';
import {
  createImage,
  createPhoto,
  createTrack,
  createWav,
  postFile,
  TRACK_POINT,
  uploadFile,
} from '../support/mediaFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const MEGABYTE = 1024 * 1024;

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function readPhotoMetadata(path, query = {}) {
  return sharp((await user.get(`/media/${path}`).query(query).expect(200)).body).metadata();
}

async function countStoredFiles() {
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

describe('photo upload', () => {
  it('is re-encoded as a JPEG of at most 1600 px', async () => {
    const path = await uploadFile(user, createImage(2000, 1000).png().toBuffer());

    expect(await readPhotoMetadata(path)).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 800,
    });
  });

  it('has a thumbnail', async () => {
    const path = await uploadFile(user, createImage(640, 480).webp().toBuffer());

    expect(await readPhotoMetadata(path, { variant: 'thumbnail' })).toMatchObject({ width: 320 });
  });

  it('loses its EXIF data', async () => {
    const photo = createImage()
      .withExif({ IFD3: { GPSLatitude: '50/1 3/1 0/1' } })
      .jpeg();

    expect(
      (await readPhotoMetadata(await uploadFile(user, photo.toBuffer()))).exif,
    ).toBeUndefined();
  });

  it('is turned upright', async () => {
    const photo = createImage(64, 48).withMetadata({ orientation: 6 }).jpeg();

    expect(await readPhotoMetadata(await uploadFile(user, photo.toBuffer()))).toMatchObject({
      width: 48,
      height: 64,
    });
  });

  it('is refused above 15 MB', async () => {
    const photo = Buffer.concat([await createPhoto(), Buffer.alloc(15 * MEGABYTE)]);

    await expectRefusal(postFile(user, photo), 413, 'file_too_large');
  });

  it('is refused above 50 megapixels', async () => {
    const photo = await createPhoto();
    const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(8000, frameHeaderOffset + 5);
    photo.writeUInt16BE(8000, frameHeaderOffset + 7);

    await expectRefusal(postFile(user, photo), 413, 'file_too_large');
  });

  it('is refused when truncated', async () => {
    await expectRefusal(
      postFile(user, (await createPhoto()).subarray(0, 200)),
      422,
      'invalid_media',
    );
  });
});

describe('audio upload', () => {
  it('has its duration measured', async () => {
    expect((await postFile(user, createWav(7))).body).toMatchObject({
      kind: 'audio',
      audioDurationS: 7,
    });
  });

  it.each(['M4A ', 'mp42', 'isom'])(
    'in an MP4 container of brand "%s" is stored as M4A',
    async (brand) => {
      const clip = await readFile(new URL('../../dev/seed/clips/barbican.pl.m4a', import.meta.url));
      clip.write(brand, clip.indexOf('ftyp') + 4);

      expect(await uploadFile(user, clip)).toMatch(/\.m4a$/);
    },
  );

  it('is refused without samples', async () => {
    await expectRefusal(postFile(user, createWav(0)), 422, 'invalid_media');
  });
});

describe('track upload', () => {
  it.each([
    ['a version line and points', createTrack()],
    ['no version line', createTrack([TRACK_POINT, { ...TRACK_POINT, isAfterGap: true }])],
    ['no points', createTrack([{ formatVersion: 1 }])],
    ['a point without ele', createTrack([{ ...TRACK_POINT, ele: undefined }])],
    ['epoch milliseconds', createTrack([{ ...TRACK_POINT, t: Date.parse(TRACK_POINT.t) }])],
    ['an array of points', Buffer.from(JSON.stringify([TRACK_POINT, TRACK_POINT], null, 2))],
    ['a BOM and CRLF', Buffer.from(`\uFEFF${createTrack()}`.replaceAll('\n', '\r\n'))],
    ['no lines', Buffer.alloc(0)],
    ['a point cut off by a killed process', createTrack().subarray(0, -12)],
  ])('with %s is stored unchanged', async (_label, track) => {
    await user.get(`/media/${await uploadFile(user, track)}`).expect(200, track.toString());
  });

  it('is refused with the number of an invalid entry', async () => {
    const track = createTrack([TRACK_POINT, { ...TRACK_POINT, lat: 91 }]);

    const { message } = await expectRefusal(postFile(user, track), 422, 'invalid_media');

    expect(message).toContain('Entry 2');
  });

  it.each([
    ['an array element that is no point', [[TRACK_POINT, '<script>']]],
    ['an entry above 1,000 characters', [{ ...TRACK_POINT, note: 'a'.repeat(1000) }]],
  ])('is refused with %s', async (_label, lines) => {
    await expectRefusal(postFile(user, createTrack(lines)), 422, 'invalid_media');
  });

  it('is refused in an unknown version', async () => {
    await expectRefusal(postFile(user, createTrack([{ formatVersion: 2 }])), 422, 'invalid_media');
  });
});

describe('POST /media', () => {
  const JPEG_LABELS = { filename: '../../photo.jpg', contentType: 'image/jpeg' };

  it('decides the kind by content', async () => {
    expect((await postFile(user, createWav(), JPEG_LABELS)).body.path).toMatch(/^[\w-]+\.wav$/);
  });

  it.each(['<script>alert(1)</script>', '<svg xmlns="http://www.w3.org/2000/svg"/>', '%PDF-1.7'])(
    'refuses %s labelled as a photo',
    async (content) => {
      await expectRefusal(
        postFile(user, Buffer.from(content), JPEG_LABELS),
        415,
        'unsupported_media_type',
      );
    },
  );

  it('refuses a file above 25 MB', async () => {
    await expectRefusal(postFile(user, Buffer.alloc(25 * MEGABYTE + 1)), 413, 'file_too_large');
  });

  it('refuses a form without a file', async () => {
    await expectRefusal(user.post('/media').field('id', randomUUID()), 422, 'validation_failed');
  });

  it('refuses a malformed form', async () => {
    const request = user
      .post('/media')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nbroken');

    await expectRefusal(request, 400, 'invalid_request');
  });

  it('answers a full disk with a status that clients retry', async () => {
    const error = Object.assign(new Error('ENOSPC'), { code: 'ENOSPC', syscall: 'write' });
    const fullFile = {
      ...(await spoolFile.openSpoolFile()),
      writeChunks: () => Promise.reject(error),
    };
    vi.spyOn(spoolFile, 'openSpoolFile').mockResolvedValueOnce(fullFile);

    await expectRefusal(postFile(user, createWav()), 500, 'internal_error');
  });

  it('stores concurrent repeats of an id once', async () => {
    const id = randomUUID();
    const fileCount = await countStoredFiles();

    const responses = await Promise.all(
      [1, 2, 3].map(() => postFile(user, createWav()).field('id', id)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
    expect(new Set(responses.map((response) => response.body.path)).size).toBe(1);
    expect(await countStoredFiles()).toBe(fileCount + 1);
  });

  it("refuses the id of another user's upload", async () => {
    const id = randomUUID();
    await postFile(await server.createUser(), createWav())
      .field('id', id)
      .expect(201);

    await expectRefusal(postFile(user, createWav()).field('id', id), 409, 'id_conflict');
  });

  it('never answers a corrupted file with a server error', async () => {
    const files = fc.constantFrom(await createPhoto(), createWav(0.05), createTrack());
    const edits = fc.array(fc.tuple(fc.nat(100), fc.nat(255)), { maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(files, edits, fc.nat(600), async (file, byteEdits, length) => {
        const bytes = Buffer.from(file.subarray(0, length));
        for (const [offset, value] of byteEdits) bytes[offset] = value;

        expect([201, 413, 415, 422]).toContain((await postFile(user, bytes)).status);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
