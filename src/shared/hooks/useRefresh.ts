import { useEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';
import { useIsVisible } from './useVisibleStore';
import { logUnexpectedError } from '../utils/errors';

type RefreshFunction<Result> = (signal: AbortSignal) => Promise<Result>;

interface RefreshOutcome<Result> {
  result?: Result;
  error?: unknown;
}

/** `result` and `error` are those of the last finished run, also while the next one is pending. */
export interface RefreshState<Result = unknown> extends RefreshOutcome<Result> {
  isPending: boolean;
  retryRefresh: () => void;
}

/**
 * Runs `refresh`, which must be memoized, when it changes, when the screen becomes visible and
 * when the connection changes.
 */
export function useRefresh<Result>(
  refresh: RefreshFunction<Result>,
  delayMs = 0,
): RefreshState<Result> {
  const isOnline = useIsOnline();
  const isVisible = useIsVisible();
  const [retryCount, setRetryCount] = useState(0);
  const attemptKey = `${retryCount}-${isOnline}`;
  const [lastRun, setLastRun] = useState<
    RefreshOutcome<Result> & { refresh: RefreshFunction<Result>; attemptKey: string }
  >();

  useEffect(() => {
    if (!isVisible) return;
    const abortController = new AbortController();

    function finishRun(outcome: RefreshOutcome<Result>): void {
      if (outcome.error) logUnexpectedError('Refreshing screen data', outcome.error);
      if (!abortController.signal.aborted) setLastRun({ ...outcome, refresh, attemptKey });
    }

    function startRun(): void {
      refresh(abortController.signal).then(
        (result) => finishRun({ result }),
        (error: unknown) => finishRun({ error }),
      );
    }

    const timer = delayMs > 0 ? setTimeout(startRun, delayMs) : undefined;
    if (delayMs === 0) startRun();
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [refresh, delayMs, attemptKey, isVisible]);

  return {
    result: lastRun?.result,
    error: lastRun?.error,
    isPending: lastRun?.refresh !== refresh || lastRun.attemptKey !== attemptKey,
    retryRefresh: () => setRetryCount(retryCount + 1),
  };
}
