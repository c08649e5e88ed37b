import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { systemClock } from '../../src/clock.ts';
import type { MediaRepository } from '../../src/features/media/media.repository.ts';
import { getRetentionEnd } from '../../src/features/media/mediaRetention.ts';
import { getThumbnailFileName, type MediaStore } from '../../src/features/media/mediaStore.ts';

/** Stores an SVG as the operator's photo, once per `filePath`, and returns its media path. */
export type SvgImporter = (filePath: string) => Promise<string>;

interface SvgImporterOptions {
  mediaStore: MediaStore;
  mediaRepository: MediaRepository;
  widthPx: number;
}

const THUMBNAIL_WIDTH_PX = 320;
/** Each SVG is 390 units wide, and sharp reads 72 units per inch. */
const SVG_WIDTH_INCHES = 390 / 72;

export function createSvgImporter(options: SvgImporterOptions): SvgImporter {
  const mediaPathByFilePath = new Map<string, Promise<string>>();
  return (filePath) => {
    const mediaPath = mediaPathByFilePath.get(filePath) ?? storeSvg(filePath, options);
    mediaPathByFilePath.set(filePath, mediaPath);
    return mediaPath;
  };
}

/** `MediaService.upload` would decode and re-encode the raster, which slows seeding and blurs it. */
async function storeSvg(
  filePath: string,
  { mediaStore, mediaRepository, widthPx }: SvgImporterOptions,
): Promise<string> {
  const path = `${randomUUID()}.jpg`;
  // The row comes first, so that cleanup finds the files of an interrupted import.
  await mediaRepository.insertRecord({
    id: randomUUID(),
    path,
    kind: 'photo',
    audioDurationS: null,
    ownerId: null,
    retainedUntil: getRetentionEnd(systemClock),
  });
  await mediaStore.writeFile(path, await rasterizeSvg(filePath, widthPx));
  await mediaStore.writeFile(
    getThumbnailFileName(path),
    await rasterizeSvg(filePath, THUMBNAIL_WIDTH_PX),
  );
  return path;
}

function rasterizeSvg(filePath: string, widthPx: number): Promise<Buffer> {
  // Chroma subsampling would smear the edges between flat colours.
  return sharp(filePath, { density: widthPx / SVG_WIDTH_INCHES })
    .removeAlpha()
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}
