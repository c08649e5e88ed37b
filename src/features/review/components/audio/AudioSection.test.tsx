import {
  AUDIO_UPLOAD,
  createCuratorApp,
  createPendingPlace,
  UNAVAILABLE_REPLY,
} from '@test/review/curatorApp';
import { pressButton } from '@test/interactions';
import { createErrorReply } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../../../dev/standIns/standInDialogs';

const place = createPendingPlace();
const placeWithAudio = { ...place, audioPath: 'old.m4a', audioDurationS: 20 };

async function renderAudioSection(options = {}) {
  const app = await createCuratorApp({ places: [place], ...options });
  app.adapters.filePicker.setResult(createPickedFile('clip.mp3', 'audio', 'audio/mpeg'));
  return renderApp('ReviewQueue', { app });
}

async function startRecording() {
  await pressButton('Record');
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Finish' });
}

function waitForSavedClip() {
  return screen.findByRole('button', { name: 'Remove audio' });
}

test('an uploaded file becomes the clip of the selected language', async () => {
  const { getServerPlace } = await renderAudioSection();
  await fireEvent.press(await screen.findByRole('radio', { name: 'Polski' }));

  await pressButton('Upload audio');

  await waitForSavedClip();
  expect(getServerPlace(place.id)).toMatchObject({
    audioPath: null,
    translations: { pl: { audioPath: AUDIO_UPLOAD.path } },
  });
});

test('a saved clip can be played', async () => {
  const { adapters } = await renderAudioSection({ places: [placeWithAudio] });

  await pressButton('Listen');
  await act(() => adapters.clock.advanceTime(2000));

  expect(adapters.audioPlayer.getPlayedUris()).toEqual([expect.stringContaining('old.m4a')]);
});

test('a replacement can be played before it is used', async () => {
  const { adapters, getServerPlace } = await renderAudioSection({ places: [placeWithAudio] });
  await pressButton('Upload audio');
  await screen.findByText(/Listen first/);

  await pressButton('Listen');
  await act(() => adapters.clock.advanceTime(2000));
  await pressButton('Use this audio');

  await waitForSavedClip();
  expect(adapters.audioPlayer.getPlayedUris()).toEqual([
    expect.stringContaining(AUDIO_UPLOAD.path),
  ]);
  expect(getServerPlace(place.id).audioPath).toBe(AUDIO_UPLOAD.path);
});

test('a clip is removed after a confirmation', async () => {
  await renderAudioSection({ places: [placeWithAudio] });

  await pressButton('Remove audio');
  await pressButton('Remove');

  expect(await screen.findByText('No audio yet')).toBeOnTheScreen();
});

test('a recording whose upload failed blocks approval until it is sent again', async () => {
  const app = await renderAudioSection({ replies: { 'POST /media': UNAVAILABLE_REPLY } });
  await startRecording();
  await pressButton('Finish');
  await screen.findByText('The audio was not saved');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  app.restoreReplies();

  await pressButton('Send again');

  await waitForSavedClip();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('an unsupported file is explained and not offered for a retry', async () => {
  await renderAudioSection({
    replies: { 'POST /media': createErrorReply(415, 'unsupported_media_type') },
  });

  await pressButton('Upload audio');

  expect(await screen.findByText(/This file type is not supported/)).toBeOnTheScreen();
  expect(screen.queryByText('Send again')).toBeNull();
});

test('a discarded recording is not uploaded', async () => {
  const { api } = await renderAudioSection();
  await startRecording();

  await pressButton('Discard this recording');

  await screen.findByText('Start recording');
  expect(api.getRequests('POST /media')).toEqual([]);
});

test('leaving the app saves the recording', async () => {
  const { adapters } = await renderAudioSection();
  await startRecording();

  await act(async () => adapters.appStateMonitor.setForeground(false));

  expect(await waitForSavedClip()).toBeOnTheScreen();
});

test('unmounting releases the microphone', async () => {
  const { adapters } = await renderAudioSection();
  await startRecording();

  await screen.unmount();

  expect(adapters.audioRecorder.isRecording()).toBe(false);
});

test('a denied microphone permission is explained', async () => {
  const { adapters } = await renderAudioSection();
  adapters.audioRecorder.setPermissionGranted(false);

  await pressButton('Record');
  await pressButton('Start recording');

  expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
});

test('recording is disabled during a tour', async () => {
  const { services } = await renderAudioSection();

  await act(() => services.tourController.startTour({ kind: 'freeRide', mode: 'walk' }));

  expect(await screen.findByRole('button', { name: 'Record' })).toBeDisabled();
  expect(screen.getByText(/End your tour to record/)).toBeOnTheScreen();
});
