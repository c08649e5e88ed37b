import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastProvider';
import { describeError } from '../i18n/describeError';
import { logUnexpectedError } from '../utils/errors';

export interface AsyncAction<Args extends unknown[]> {
  /** Ignored while a previous call is pending, so a double tap acts once. */
  runAction: (...args: Args) => void;
  isPending: boolean;
}

/** Runs a user's action. A rejection goes to `onError`, or is shown as a toast without it. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Args> {
  const { i18n } = useTranslation();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  function handleError(error: unknown): void {
    logUnexpectedError('User action', error);
    if (onError) onError(error);
    else showToast(describeError(error, i18n));
  }

  function runAction(...args: Args): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action(...args)
      .catch(handleError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending };
}
