import { File, Paths } from 'expo-file-system';
import { deviceFileStore as fileStore } from './deviceFileStore';
import { StorageFullError } from './FileStore';

// The preset backs expo-file-system with the library's own in-memory native module.

const DOWNLOAD = { url: 'https://example.test/media/clip.m4a', path: 'data/clip.m4a' };

function mockFailedDownload(message) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.writeSync('partial');
    throw new Error(message);
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deletePath('data');
});

it('reads a missing file as null', async () => {
  expect(await fileStore.readText('data/missing')).toBeNull();
});

it('keeps the last of overlapping writes', async () => {
  await Promise.all(['first', 'second'].map((text) => fileStore.writeText('data/trip', text)));
  expect(await fileStore.readText('data/trip')).toBe('second');
});

it('appends to a file in a new directory', async () => {
  await fileStore.appendText('data/tracks/1', 'Kraków\n');
  await fileStore.appendText('data/tracks/1', 'Łódź\n');
  expect(await fileStore.readText('data/tracks/1')).toBe('Kraków\nŁódź\n');
});

it('lists files without subdirectories', async () => {
  await fileStore.writeText('data/trip', 'abc');
  await fileStore.writeText('data/tracks/1', 'abc');
  expect(await fileStore.listFiles('data')).toEqual([{ name: 'trip', sizeBytes: 3 }]);
});

it.each(['data/trip', 'data'])('deletes path=%s', async (path) => {
  await fileStore.writeText('data/trip', 'abc');
  await fileStore.deletePath(path);
  expect(await fileStore.listFiles('data')).toEqual([]);
});

it('imports a picked file', async () => {
  const photo = new File(Paths.document, 'picked.jpg');
  photo.writeSync('photo');
  await fileStore.importFile(photo.uri, 'data/photo.jpg');
  expect(await fileStore.readText('data/photo.jpg')).toBe('photo');
});

it('describes an upload with the type that Android requires', async () => {
  expect(await fileStore.createUploadPart('data/photo.jpg', 'image/jpeg')).toEqual({
    uri: await fileStore.getFileUri('data/photo.jpg'),
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

describe('after a crash between deleting a file and moving its replacement', () => {
  beforeEach(() => fileStore.appendText('data/trip.replacement', 'new'));

  it('reads the new text', async () => {
    expect(await fileStore.readText('data/trip')).toBe('new');
  });

  it('lists the file under its own name', async () => {
    expect(await fileStore.listFiles('data')).toEqual([{ name: 'trip', sizeBytes: 3 }]);
  });
});

describe('downloads', () => {
  it('resolves to the size of the stored file', async () => {
    const sizeBytes = await fileStore.downloadFile(DOWNLOAD);
    expect(await fileStore.listFiles('data')).toEqual([{ name: 'clip.m4a', sizeBytes }]);
  });

  it('always passes a signal', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    await fileStore.downloadFile(DOWNLOAD);
    expect(download.mock.lastCall[2].signal).toBeDefined();
  });

  it('leaves no partial file', async () => {
    mockFailedDownload('Connection reset');
    await expect(fileStore.downloadFile(DOWNLOAD)).rejects.toThrow('Connection reset');
    expect(await fileStore.listFiles('data')).toEqual([]);
    expect(Paths.cache.list()).toEqual([]);
  });

  it('recognises a full disk by the error message', async () => {
    mockFailedDownload('write failed: ENOSPC');
    await expect(fileStore.downloadFile(DOWNLOAD)).rejects.toThrow(StorageFullError);
  });

  it('recognises a full disk by the free space when the message is localized', async () => {
    mockFailedDownload('Brak miejsca');
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    await expect(fileStore.downloadFile(DOWNLOAD)).rejects.toThrow(StorageFullError);
  });
});
