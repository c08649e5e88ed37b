import { open, type FileHandle } from 'node:fs/promises';
import { Compression, PMTiles, SharedPromiseCache, TileType, type Source } from 'pmtiles';
import { z } from 'zod';
import type { TileSource } from './tileSource.ts';

interface PmtilesTileSource extends TileSource {
  close(): Promise<void>;
}

const metadataSchema = z.object({
  attribution: z
    .string()
    .default('<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>'),
});

/** Opens a PMTiles archive of gzip-compressed vector tiles. */
export async function openPmtilesTileSource(archivePath: string): Promise<PmtilesTileSource> {
  const fileHandle = await open(archivePath);
  try {
    return await readArchive(archivePath, fileHandle);
  } catch (error) {
    await fileHandle.close();
    throw new Error(
      `archivePath=${archivePath} is not a PMTiles archive of gzip-compressed vector tiles`,
      { cause: error },
    );
  }
}

async function readArchive(
  archivePath: string,
  fileHandle: FileHandle,
): Promise<PmtilesTileSource> {
  const source: Source = {
    getKey: () => archivePath,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(length);
      await fileHandle.read(bytes, 0, length, offset);
      return { data: bytes.buffer };
    },
  };
  const directoryCache = new SharedPromiseCache();
  const archive = new PMTiles(source, directoryCache);
  const { tileType, tileCompression, minZoom, maxZoom } = await archive.getHeader();
  if (tileType !== TileType.Mvt || tileCompression !== Compression.Gzip) {
    throw new Error(
      `tileType=${TileType[tileType]}, tileCompression=${Compression[tileCompression]}`,
    );
  }
  const { attribution } = metadataSchema.parse(await archive.getMetadata());

  // This reader skips decompression, because tiles go to clients as they are stored.
  const compressedArchive = new PMTiles(source, directoryCache, (data) => Promise.resolve(data));
  return {
    attribution,
    minZoom,
    maxZoom,
    async getTile(tile) {
      const response = await compressedArchive.getZxy(tile.z, tile.x, tile.y);
      return response ? Buffer.from(response.data) : null;
    },
    close: () => fileHandle.close(),
  };
}
