import type { FilePicker, PickedFile } from '@/platform';
import { getBoundedPhotoSize, PHOTO_JPEG_QUALITY } from '@/platform/files/photoSize';

export function toPickedFile(blob: Blob, name: string): PickedFile {
  return {
    name,
    uri: URL.createObjectURL(blob),
    mimeType: blob.type || 'application/octet-stream',
    sizeBytes: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function encodeBoundedJpeg(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const { width, height } = getBoundedPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}

export const browserFilePicker: FilePicker = {
  async pickDocument(kind) {
    const file = await chooseFile(kind === 'audio' ? 'audio/*' : '');
    return file && toPickedFile(file, file.name);
  },
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && toPickedFile(await encodeBoundedJpeg(file), 'photo.jpg');
  },
};
