import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { describeError } from '@/shared/i18n/describeError';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { GpxError } from '../services/gpx/GpxError';
import { readGpxLines, type ImportedLine } from '../services/routeImport';

export type GpxFileState =
  | { status: 'idle' }
  | { status: 'reading' }
  | { status: 'failed'; errorMessage: string }
  | { status: 'loaded'; lines: ImportedLine[] };

function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useGpxFile(): { fileState: GpxFileState; pickFile: () => void } {
  const { t, i18n } = useTranslation('routes');
  const { filePicker } = useCoreServices().adapters;
  const [fileState, setFileState] = useState<GpxFileState>({ status: 'idle' });

  async function pickFile(): Promise<void> {
    // Phones disagree on the MIME type of GPX, so a filter would hide valid files.
    const file = await filePicker.pickDocument('any');
    if (!file) return;
    setFileState({ status: 'reading' });
    // Parsing blocks the thread. The first frame commits the busy state and the second shows it.
    await waitForNextFrame().then(waitForNextFrame);
    try {
      setFileState({ status: 'loaded', lines: await readGpxLines(file) });
    } catch (error) {
      if (!(error instanceof GpxError)) throw error;
      setFileState({ status: 'failed', errorMessage: t(`import.errors.${error.code}`) });
    }
  }

  const { runAction } = useAsyncAction(pickFile, (error) =>
    setFileState({ status: 'failed', errorMessage: describeError(error, i18n) }),
  );
  return { fileState, pickFile: runAction };
}
