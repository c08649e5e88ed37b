import { Asset } from 'expo-asset';
import type { AudioPlayback, AudioPlayer, AudioSource, PlaybackEvent } from '@/platform';
import { BUNDLED_SOUNDS } from '@/platform/audio/bundledSounds';
import { createTimedPlayback, getStartPositionS } from '../../standIns/standInAudioPlayer';
import type { AdapterContext } from './AdapterContext';

type PlaybackListener = (event: PlaybackEvent) => void;

/** An audio element cannot send headers, so the file is fetched first. */
async function loadAudioElement(source: AudioSource): Promise<HTMLAudioElement> {
  const response = await (source.kind === 'uri'
    ? fetch(source.uri, { headers: source.headers })
    : fetch(Asset.fromModule(BUNDLED_SOUNDS[source.kind]).uri));
  if (!response.ok) throw new Error(`Audio request failed with status=${response.status}`);
  const element = new Audio(URL.createObjectURL(await response.blob()));
  element.currentTime = getStartPositionS(source);
  return new Promise((resolve, reject) => {
    element.onloadedmetadata = () => resolve(element);
    element.onerror = () => reject(new Error(element.error?.message));
  });
}

function createAudiblePlayback(
  element: HTMLAudioElement,
  listener: PlaybackListener,
): AudioPlayback {
  element.ontimeupdate = () =>
    listener({ type: 'progress', positionS: element.currentTime, durationS: element.duration });
  element.onended = () => listener({ type: 'finished' });
  return {
    play() {
      if (element.ended) return;
      element.play().catch((error: DOMException) => {
        // AbortError only means that `pause` was called before playback began.
        if (error.name !== 'AbortError') listener({ type: 'failed', message: error.message });
      });
    },
    pause: () => element.pause(),
    release: () => element.pause(),
  };
}

export function createBrowserAudioPlayer({
  store,
  timeline,
  logOutput,
}: AdapterContext): AudioPlayer {
  function logPlayback(source: AudioSource): void {
    if (source.kind === 'chime') logOutput('chime', 'Chime');
    if (source.kind === 'uri' && !source.startPositionS) {
      logOutput('clip', source.uri.replace(/^.*\//, ''));
    }
  }

  function createPlayback(source: AudioSource, listener: PlaybackListener): AudioPlayback {
    let loadedPlayback: AudioPlayback | undefined;
    let latestCommand: keyof AudioPlayback = 'pause';
    let isLogged = false;

    function handleEvent(event: PlaybackEvent): void {
      if (event.type === 'progress' && !isLogged) {
        isLogged = true;
        logPlayback(source);
      }
      listener(event);
    }

    function runCommand(command: keyof AudioPlayback): void {
      latestCommand = command;
      loadedPlayback?.[command]();
    }

    timeline.awaitInRealTime(loadAudioElement(source)).then(
      (element) => {
        const clock = timeline.clock.nativeClock;
        loadedPlayback = store.getState().isAudioAccelerated
          ? createTimedPlayback(
              { clock, source, durationS: element.duration, fault: null },
              handleEvent,
            )
          : createAudiblePlayback(element, handleEvent);
        runCommand(latestCommand);
      },
      (error: Error) => listener({ type: 'failed', message: error.message }),
    );

    return {
      play: () => runCommand('play'),
      pause: () => runCommand('pause'),
      release: () => runCommand('release'),
    };
  }

  return { createPlayback, configureAudioMode: () => Promise.resolve() };
}
