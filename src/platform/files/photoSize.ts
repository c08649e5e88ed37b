const MAX_PHOTO_EDGE_PX = 2048;

export const PHOTO_JPEG_QUALITY = 0.8;

interface ImageSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio and never enlarges. */
export function getBoundedPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
