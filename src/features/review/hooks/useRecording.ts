import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNarrationPlayer } from '@/features/narration/ui';
import type { PickedFile } from '@/platform';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { logRejection } from '@/shared/utils/errors';

type RecordingState =
  { status: 'idle' | 'permissionDenied' | 'failed' } | { status: 'recording'; startedAtMs: number };

interface Recording {
  state: RecordingState;
  isPending: boolean;
  startRecording: () => void;
  finishRecording: () => void;
  discardRecording: () => void;
}

/** Owns the microphone while the caller is mounted. Leaving the app finishes the recording. */
export function useRecording(onFinish: (file: PickedFile) => void): Recording {
  const { audioRecorder, appStateMonitor, clock } = useCoreServices().adapters;
  const narrationPlayer = useNarrationPlayer();
  const [state, setState] = useState<RecordingState>({ status: 'idle' });
  const isRecorderActiveRef = useRef(false);
  const isMountedRef = useRef(false);
  // All commands share one action, so that none starts while another is pending.
  const { runAction: runCommand, isPending } = useAsyncAction(
    (command: () => Promise<unknown>) => command(),
    () => setState({ status: 'failed' }),
  );

  async function startRecorder(): Promise<void> {
    if (!(await audioRecorder.requestPermission())) return setState({ status: 'permissionDenied' });
    narrationPlayer.stopPreview();
    await audioRecorder.startRecording();
    isRecorderActiveRef.current = true;
    setState({ status: 'recording', startedAtMs: clock.getTimeMs() });
    if (!isMountedRef.current) await stopRecorder();
  }

  async function stopRecorder(): Promise<PickedFile> {
    isRecorderActiveRef.current = false;
    const file = await audioRecorder.stopRecording();
    setState({ status: 'idle' });
    return file;
  }

  function finishRecording(): void {
    runCommand(() => stopRecorder().then(onFinish));
  }

  const handleAppStateChange = useEffectEvent(() => {
    if (isRecorderActiveRef.current && !appStateMonitor.isForeground()) finishRecording();
  });

  useEffect(() => appStateMonitor.addListener(() => handleAppStateChange()), [appStateMonitor]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (!isRecorderActiveRef.current) return;
      logRejection('Stopping the recorder', audioRecorder.stopRecording());
    };
  }, [audioRecorder]);

  return {
    state,
    isPending,
    finishRecording,
    startRecording: () => runCommand(startRecorder),
    discardRecording: () => runCommand(stopRecorder),
  };
}
