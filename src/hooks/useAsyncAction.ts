import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useRef, useState } from 'react';
import { type ApiFailure, toApiFailure } from '../services/apiFailure';
import { getFailureMessage } from '../services/failureMessages';
import { formatMoment } from '../utils/dates';

interface AsyncAction<Args extends unknown[]> {
  /** Ignores a call while an earlier one is pending. It never rejects. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  /** Explains the last failure, until the next `run` or `clearError`. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Messages that are more specific on one screen than the general ones. */
export type MessageOverrides = Partial<Record<ApiFailure['code'], string>>;

function describeFailure(failure: ApiFailure, overrides: MessageOverrides): string {
  if (failure.code === 'rate_limited' && failure.retryAt) {
    const retryAt = roundToNearestMinutes(failure.retryAt, { roundingMethod: 'ceil' });
    return `Too many tries. You can try again ${formatMoment(retryAt.toISOString())}.`;
  }
  return overrides[failure.code] ?? getFailureMessage(failure);
}

/** Tracks the progress and the failure of an asynchronous action. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  messageOverrides: MessageOverrides = {},
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  const run = async (...args: Args): Promise<void> => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(describeFailure(toApiFailure(error), messageOverrides));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return { run, isPending, errorMessage, clearError: () => setErrorMessage(undefined) };
}
