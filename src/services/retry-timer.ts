import { SECOND_MS } from '@landau/domain';

const INITIAL_DELAY_MS = SECOND_MS;

export interface RetryTimer {
  /** Schedules the callback with exponential backoff, replacing a pending run. */
  scheduleRetry(): void;
  /** Cancels a pending run and returns the delay to its initial value. */
  reset(): void;
}

export function createRetryTimer(callback: () => void, maxDelayMs: number): RetryTimer {
  let attemptCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  return {
    scheduleRetry() {
      clearTimeout(timeout);
      timeout = setTimeout(callback, Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, maxDelayMs));
      attemptCount += 1;
    },
    reset() {
      clearTimeout(timeout);
      attemptCount = 0;
    },
  };
}
