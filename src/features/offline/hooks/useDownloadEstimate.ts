import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import type { DownloadEstimate, DownloadTarget } from '../types';
import { useDownloadService } from './useDownloadService';

interface EstimateResult {
  estimate?: DownloadEstimate;
  error?: unknown;
}

/** Estimates on mount, and again when the connection changes. */
export function useDownloadEstimate(
  target: DownloadTarget,
): EstimateResult & { retryEstimate: () => void } {
  const { estimateDownload } = useDownloadService();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<EstimateResult>({});

  function loadEstimate(): void {
    estimateDownload(target).then(
      (estimate) => setResult({ estimate }),
      (error: unknown) => setResult({ error }),
    );
  }

  const handleConnectionChange = useEffectEvent(loadEstimate);
  useEffect(() => handleConnectionChange(), [isOnline]);

  function retryEstimate(): void {
    setResult({});
    loadEstimate();
  }

  return { ...result, retryEstimate };
}
