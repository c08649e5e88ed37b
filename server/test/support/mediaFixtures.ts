import sharp from 'sharp';
import type { Agent } from 'supertest';

export type TestClient = Agent;

const SAMPLE_RATE_HZ = 8000;

export const TRACK_POINT = {
  t: '2026-06-01T10:00:00.000Z',
  lat: 50.06,
  lon: 19.93,
  ele: null,
  acc: 5,
};

/** Returns a sharp pipeline for a plain image, which the caller encodes. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export function createPhoto() {
  return createImage().jpeg().toBuffer();
}

/** Returns silent 8-bit mono PCM. */
export function createWav(durationS = 2) {
  const dataSizeBytes = durationS * SAMPLE_RATE_HZ;
  const bytes = Buffer.alloc(44 + dataSizeBytes, 128);
  bytes.write('RIFF');
  bytes.writeUInt32LE(36 + dataSizeBytes, 4);
  bytes.write('WAVEfmt ', 8);
  [16, 0x1_0001, SAMPLE_RATE_HZ, SAMPLE_RATE_HZ, 0x8_0001].forEach((value, index) =>
    bytes.writeUInt32LE(value, 16 + index * 4),
  );
  bytes.write('data', 36);
  bytes.writeUInt32LE(dataSizeBytes, 40);
  return bytes;
}

export function createTrack(lines = [{ formatVersion: 1 }, TRACK_POINT]) {
  return Buffer.from(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
}

/** Returns the pending request, so that a test can add fields and expectations. */
export function postFile(client: TestClient, bytes: Buffer, fileOptions = { filename: 'upload' }) {
  return client.post('/media').attach('file', bytes, fileOptions);
}

/** Uploads a file and returns its path. */
export async function uploadFile(client: TestClient, bytes: Buffer | Promise<Buffer>) {
  return (await postFile(client, await bytes).expect(201)).body.path;
}
