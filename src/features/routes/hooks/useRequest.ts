import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

export interface RequestState<Value> {
  isLoading: boolean;
  /** The outcome of the last finished request. It stays while the next one is loading. */
  value?: Value;
  error?: unknown;
  retryRequest: () => void;
}

/** Runs the memoized `sendRequest` when the screen gains focus and when the connection changes. */
export function useRequest<Value>(sendRequest: () => Promise<Value>): RequestState<Value> {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const attempt = useMemo(
    () => ({ sendRequest, isOnline, retryCount }),
    [sendRequest, isOnline, retryCount],
  );
  const [outcome, setOutcome] = useState<{ attempt?: object; value?: Value; error?: unknown }>({});

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      attempt.sendRequest().then(
        (value) => isCurrent && setOutcome({ attempt, value }),
        (error: unknown) => isCurrent && setOutcome({ attempt, error }),
      );
      return () => {
        isCurrent = false;
      };
    }, [attempt]),
  );

  return {
    isLoading: outcome.attempt !== attempt,
    value: outcome.value,
    error: outcome.error,
    retryRequest: () => setRetryCount(retryCount + 1),
  };
}
