import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { deviceFilePicker as filePicker } from './deviceFilePicker';
import { CameraPermissionError } from './FilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

jest.useFakeTimers();

const CANCELLED = { canceled: true, assets: null };

function mockLibraryPhoto(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///photo.${format}` });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic', ...size }] });
  return context;
}

async function pickLibraryPhoto() {
  const result = filePicker.pickPhoto('library');
  await jest.runAllTimersAsync();
  return result;
}

it('reads a document whose type is unknown', async () => {
  const file = new File(Paths.cache, 'ride.gpx');
  file.writeSync(Uint8Array.of(1, 2));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'ride.gpx' }] });
  const pickedFile = await filePicker.pickDocument('any');
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });
  expect([...(await pickedFile.readBytes())]).toEqual([1, 2]);
});

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);
  launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  expect(await filePicker.pickDocument('any')).toBeNull();
  expect(await pickLibraryPhoto()).toBeNull();
});

it('converts a small HEIC photo to JPEG without enlarging it', async () => {
  const { resize } = mockLibraryPhoto({ width: 800, height: 600 });
  expect(await pickLibraryPhoto()).toMatchObject({
    uri: 'file:///photo.jpeg',
    mimeType: 'image/jpeg',
  });
  expect(resize).not.toHaveBeenCalled();
});

it('bounds the longer edge of a portrait photo', async () => {
  const { resize } = mockLibraryPhoto({ width: 3000, height: 4000 });
  await pickLibraryPhoto();
  expect(resize).toHaveBeenCalledWith({ width: 1536 });
});

it('waits for the picker to close on iOS only', async () => {
  mockLibraryPhoto({ width: 800, height: 600 });
  const onResult = jest.fn();
  const result = filePicker.pickPhoto('library').then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  expect(onResult).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  await jest.runAllTimersAsync();
  await result;
});

it('rejects when camera permission is denied', async () => {
  await expect(filePicker.pickPhoto('camera')).rejects.toThrow(CameraPermissionError);
});
