import { File } from 'expo-file-system';
import type { PickedFile } from './FilePicker';

export function toPickedFile(fields: Pick<PickedFile, 'uri' | 'name' | 'mimeType'>): PickedFile {
  const file = new File(fields.uri);
  return { ...fields, sizeBytes: file.size, readBytes: () => file.bytes() };
}
