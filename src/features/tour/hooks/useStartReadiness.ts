import { useEffect, useState } from 'react';
import type { Download } from '@/features/offline';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { getStartReadiness, type StartReadiness } from '../services/startReadiness';

// On a weak signal a download neither finishes nor fails. Speech covers the missing clips.
const DOWNLOAD_WAIT_TIMEOUT_MS = 15_000;

export function useStartReadiness(download: Download | undefined): StartReadiness {
  const { clock } = useCoreServices().adapters;
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(
    () => clock.startTimeout(() => setHasTimedOut(true), DOWNLOAD_WAIT_TIMEOUT_MS),
    [clock],
  );
  const readiness = getStartReadiness(download);
  return readiness === 'waiting' && hasTimedOut ? 'partial' : readiness;
}
