import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import type { TileCoordinates } from '../../src/features/map/tileSource.ts';

const PMTILES_HEADER_SIZE_BYTES = 127;

export type ArchiveTile = TileCoordinates & { bytes: Buffer };

/** Returns a PMTiles v3 archive of tiles whose bytes are compressed already. */
export function encodePmtilesArchive(
  tiles: ArchiveTile[] = [{ z: 0, x: 0, y: 0, bytes: gzipSync('') }],
) {
  const entries = tiles
    .map(({ z, x, y, bytes }) => ({ tileId: zxyToTileId(z, x, y), bytes }))
    .sort((first, second) => first.tileId - second.tileId);
  const directory = new PbfWriter();
  // The entry count, then the columns: id deltas, run lengths, sizes, and offsets (0: contiguous).
  [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(() => 1),
    ...entries.map(({ bytes }) => bytes.length),
    ...entries.map((_, index) => (index === 0 ? 1 : 0)),
  ].forEach((value) => directory.writeVarint(value));
  const metadata = JSON.stringify({ attribution: 'Test data' });
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map(({ bytes }) => bytes));
  const sections = [gzipSync(directory.finish()), gzipSync(metadata), leafDirectories, tileData];

  const header = Buffer.alloc(PMTILES_HEADER_SIZE_BYTES);
  header.write('PMTiles\x03');
  let offset = header.length;
  for (const [index, section] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(section.length, 16 + index * 16);
    offset += section.length;
  }
  const maxZoom = Math.max(...tiles.map(({ z }) => z));
  header.set([Compression.Gzip, Compression.Gzip, TileType.Mvt, 0, maxZoom], 97);
  return Buffer.concat([header, ...sections]);
}
