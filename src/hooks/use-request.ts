import { useRef, useState } from 'react';

export interface RequestState<Args extends unknown[]> {
  /** Runs the action. A call made while it is running, such as the second half of a double tap, is ignored. */
  run(...args: Args): void;
  isPending: boolean;
  /** What the last run rejected with, or null. Show it with `getErrorText`. */
  error: unknown;
  clearError(): void;
}

/** Tracks one user-initiated async action. Put what follows a success at the end of `action`. */
export function useRequest<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>): RequestState<Args> {
  // A ref as well as state, because both taps of a double tap can be handled before the next render.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    await action(...args).catch(setError);
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run: (...args) => void run(...args), isPending, error, clearError: () => setError(null) };
}
