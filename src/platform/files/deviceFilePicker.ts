import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { CameraPermissionError, type FilePicker } from './FilePicker';
import { getBoundedPhotoSize, PHOTO_JPEG_QUALITY } from './photoSize';
import { toPickedFile } from './toPickedFile';

const IOS_DISMISSAL_DURATION_MS = 700;

/** iOS delivers the result while the picker is closing. A modal that closes meanwhile stays open. */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

/** Re-encoding also converts HEIC and drops the EXIF data, which can hold a position. */
async function saveBoundedJpeg(asset: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  const { width } = getBoundedPhotoSize(asset);
  if (width < asset.width) context.resize({ width });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

export const deviceFilePicker: FilePicker = {
  async pickDocument(kind) {
    // File providers disagree on the type of GPX, so a narrower filter would hide such files.
    const { assets } = await getDocumentAsync({ type: kind === 'audio' ? 'audio/*' : '*/*' });
    if (!assets?.[0]) return null;
    const { uri, name, mimeType } = assets[0];
    return toPickedFile({ uri, name, mimeType: mimeType ?? 'application/octet-stream' });
  },

  async pickPhoto(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      throw new CameraPermissionError();
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: 'images' });
    const [uri] = await Promise.all([
      assets?.[0] && saveBoundedJpeg(assets[0]),
      waitForPickerDismissal(),
    ]);
    return uri ? toPickedFile({ uri, name: 'photo.jpg', mimeType: 'image/jpeg' }) : null;
  },
};
