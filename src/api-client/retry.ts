import { SECOND_MS } from '@landau/domain';
import { Mutex } from 'async-mutex';

import { logUnexpectedError } from './errors';

const INITIAL_DELAY_MS = SECOND_MS;
const DEFAULT_MAX_DELAY_MS = 30 * SECOND_MS;

export interface RetryTimer {
  /** Schedules the callback with exponential backoff, replacing a pending run. */
  scheduleRetry(): void;
  /** Cancels a pending run and returns the delay to its initial value. */
  cancelRetry(): void;
}

/** The backoff of every retry in the app. It schedules nothing once `signal` is aborted. */
export function createRetryTimer(
  callback: () => void,
  signal: AbortSignal,
  maxDelayMs = DEFAULT_MAX_DELAY_MS,
): RetryTimer {
  let attemptCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(timeout);
    attemptCount = 0;
    signal.removeEventListener('abort', cancelRetry);
  }

  function scheduleRetry(): void {
    if (signal.aborted) return;
    signal.addEventListener('abort', cancelRetry);
    clearTimeout(timeout);
    timeout = setTimeout(callback, Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, maxDelayMs));
    attemptCount += 1;
  }

  return { scheduleRetry, cancelRetry };
}

/**
 * Returns a function that runs `attempt` now, and again with backoff for as long as it rejects. The function resolves
 * after one attempt and never rejects. Attempts do not overlap: calls made during one share the next.
 */
export function createRetryingTask(attempt: () => Promise<void>, signal: AbortSignal): () => Promise<void> {
  const mutex = new Mutex();
  const retryTimer = createRetryTimer(runTask, signal);
  let queuedRun: Promise<void> | undefined;

  async function runAttempt(): Promise<void> {
    queuedRun = undefined;
    if (signal.aborted) return;
    try {
      await attempt();
      retryTimer.cancelRetry();
    } catch (error) {
      logUnexpectedError(error);
      retryTimer.scheduleRetry();
    }
  }

  function runTask(): Promise<void> {
    return (queuedRun ??= mutex.runExclusive(runAttempt));
  }

  return runTask;
}
