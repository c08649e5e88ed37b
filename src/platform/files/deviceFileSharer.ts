import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { catchCancellation } from '../catchCancellation';
import type { FileSharer } from './FileSharer';

const GPX_MIME_TYPE = 'application/gpx+xml';
const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
const PICKER_CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Android numbers a duplicate name itself, whereas iOS throws. */
function findUnusedName(directory: Directory, fileName: string): string {
  if (Platform.OS === 'android') return fileName;
  let name = fileName;
  for (let copyNumber = 1; new File(directory, name).exists; copyNumber += 1) {
    name = fileName.replace(/\.gpx$|$/, `-${copyNumber}$&`);
  }
  return name;
}

export const deviceFileSharer: FileSharer = {
  async saveGpxFile({ fileName, text }) {
    const directory = await catchCancellation(
      Directory.pickDirectoryAsync(),
      PICKER_CANCELLATION_CODES,
    );
    if (!directory) return false;
    await directory.createFile(findUnusedName(directory, fileName), GPX_MIME_TYPE).write(text);
    return true;
  },

  async shareGpxFile({ fileName, text }) {
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: GPX_MIME_TYPE, UTI: GPX_TYPE_IDENTIFIER });
  },

  async shareLink({ title, url }) {
    // Android ignores the `url` field.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
    );
  },
};
