import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceAudioRecorder } from './deviceAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  setAudioModeAsync: jest.fn(),
}));

const getAllowsRecordingValues = () =>
  setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording);

function createRecorder(prepareToRecordAsync = jest.fn()) {
  jest.clearAllMocks();
  const file = new File(Paths.cache, 'recording.m4a');
  file.writeSync('audio');
  AudioModule.AudioRecorder.mockReturnValue({
    uri: file.uri,
    prepareToRecordAsync,
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  });
  return createDeviceAudioRecorder();
}

it("records in the platform's AAC format", async () => {
  await createRecorder().startRecording();
  const [{ outputFormat }] = AudioModule.AudioRecorder.mock.lastCall;
  expect(outputFormat).toBe(Platform.select({ ios: 'aac ', android: 'mpeg4' }));
});

it('returns the recorded file', async () => {
  const recorder = createRecorder();
  await recorder.startRecording();
  expect(await recorder.stopRecording()).toMatchObject({ mimeType: 'audio/mp4', sizeBytes: 5 });
});

it('restores the playback mode after a recording', async () => {
  const recorder = createRecorder();
  await recorder.startRecording();
  await recorder.stopRecording();
  expect(getAllowsRecordingValues()).toEqual([true, false]);
});

it('restores the playback mode when a recording fails to start', async () => {
  const recorder = createRecorder(jest.fn().mockRejectedValue(new Error('Microphone is busy')));
  await expect(recorder.startRecording()).rejects.toThrow('Microphone is busy');
  expect(getAllowsRecordingValues()).toEqual([true, false]);
});
