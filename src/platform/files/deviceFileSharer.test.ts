import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deviceFileSharer as fileSharer } from './deviceFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = { fileName: 'trip.gpx', text: '<gpx/>' };
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

function mockPickedDirectory(name) {
  const directory = new Directory(Paths.document, name);
  directory.create();
  pickDirectory.mockResolvedValue(directory);
  return directory;
}

it('saves into the directory that the user picks', async () => {
  const directory = mockPickedDirectory('empty');
  expect(await fileSharer.saveGpxFile(GPX_FILE)).toBe(true);
  expect(new File(directory, 'trip.gpx').textSync()).toBe('<gpx/>');
});

it('numbers a duplicate name on iOS and leaves that to the system on Android', async () => {
  const directory = mockPickedDirectory('occupied');
  await fileSharer.saveGpxFile(GPX_FILE);
  const createFile = jest.spyOn(directory, 'createFile').mockReturnValue({ write: jest.fn() });
  await fileSharer.saveGpxFile(GPX_FILE);
  const expectedName = Platform.select({ ios: 'trip-1.gpx', android: 'trip.gpx' });
  expect(createFile).toHaveBeenCalledWith(expectedName, 'application/gpx+xml');
});

it('resolves to false when the user cancels', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  pickDirectory.mockRejectedValue({ code });
  expect(await fileSharer.saveGpxFile(GPX_FILE)).toBe(false);
});

it('shares a file with the GPX extension and type', async () => {
  await fileSharer.shareGpxFile(GPX_FILE);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/trip\.gpx$/), {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

it('puts a link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await fileSharer.shareLink({ title: 'Sunday Loop', url: 'https://example.test/links/routes/1' });
  const fieldName = Platform.select({ ios: 'url', android: 'message' });
  expect(share.mock.lastCall[0][fieldName]).toContain('https://example.test/links/routes/1');
});
