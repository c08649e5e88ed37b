import type { AudioRecorder } from '@/platform';
import { toPickedFile } from './browserFilePicker';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;

function createRiffChunk(chunkId: string, parts: BlobPart[]): Blob {
  const body = new Blob(parts);
  return new Blob([chunkId, Uint32Array.of(body.size), body], { type: 'audio/wav' });
}

/** Browsers record WebM or Ogg, which the server refuses because iOS cannot play them. */
async function convertToWav(recording: Blob): Promise<Blob> {
  const context = new OfflineAudioContext(CHANNEL_COUNT, 1, SAMPLE_RATE_HZ);
  const audio = await context.decodeAudioData(await recording.arrayBuffer());
  const samples = Int16Array.from(
    audio.getChannelData(0),
    (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff,
  );
  const formatChunk = createRiffChunk('fmt ', [
    Uint16Array.of(PCM_FORMAT_CODE, CHANNEL_COUNT),
    Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
  ]);
  return createRiffChunk('RIFF', ['WAVE', formatChunk, createRiffChunk('data', [samples])]);
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

export function createBrowserAudioRecorder(): AudioRecorder {
  let activeRecorder: MediaRecorder | null = null;
  return {
    async requestPermission() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
      if (stream) closeStream(stream);
      return stream !== null;
    },

    async startRecording() {
      activeRecorder = new MediaRecorder(
        await navigator.mediaDevices.getUserMedia({ audio: true }),
      );
      activeRecorder.start();
    },

    async stopRecording() {
      const recorder = activeRecorder;
      if (!recorder) throw new Error('stopRecording was called without a recording');
      activeRecorder = null;
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder.ondataavailable = resolve;
        recorder.stop();
      });
      closeStream(recorder.stream);
      return toPickedFile(await convertToWav(data), 'recording.wav');
    },
  };
}
