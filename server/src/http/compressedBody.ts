import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';

type BodyLoader = () => Promise<Buffer>;

/** Returns the body for key, from one call of loadBody however many requests ask for it at once. */
type BodyCache = (key: string, loadBody: BodyLoader) => Promise<Buffer>;

/** Counts the key and the bookkeeping, so that empty bodies cannot fill the memory. */
const ENTRY_OVERHEAD_BYTES = 1024;

const gzipAsync = promisify(gzip);
const gunzipAsync = promisify(gunzip);

export function createBodyCache(maxSizeBytes: number): BodyCache {
  const cache = new LRUCache<string, Buffer, BodyLoader>({
    maxSize: maxSizeBytes,
    // A small Buffer can be a view that keeps a much larger allocation alive.
    sizeCalculation: (body) => body.buffer.byteLength + ENTRY_OVERHEAD_BYTES,
    fetchMethod: (_key, _staleBody, { context: loadBody }) => loadBody(),
    // Eviction while loading must not fail the requests that wait for the body.
    ignoreFetchAbort: true,
  });
  return (key, loadBody) => cache.forceFetch(key, { context: loadBody });
}

export function gzipBody(body: Buffer | string): Promise<Buffer> {
  return gzipAsync(body);
}

/** Sends a body that is compressed already, decompressing it for a client without gzip. */
export async function sendGzipBody(
  request: Request,
  response: Response,
  body: Buffer,
): Promise<void> {
  response.vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) {
    response.set({ 'Content-Encoding': 'gzip', 'Content-Length': body.length }).end(body);
  } else {
    response.end(await gunzipAsync(body));
  }
}
