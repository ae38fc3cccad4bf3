import { SECOND_MS } from '@landau/domain';
import { Mutex } from 'async-mutex';

import { ConnectionError, isRefusal } from '@/api-client/errors';

import { createRetryTimer } from '../retry-timer';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Returns a function that calls `sendNext` until it resolves to false, one call at a time, and retries with backoff
 * when it rejects. The returned function never rejects.
 */
export function createQueueSender(sendNext: () => Promise<boolean>, signal: AbortSignal): () => Promise<void> {
  const mutex = new Mutex();
  const retryTimer = createRetryTimer(flushQueue, MAX_RETRY_DELAY_MS);
  let waitingFlush: Promise<void> | undefined;
  signal.addEventListener('abort', retryTimer.reset);

  async function drainQueue(): Promise<void> {
    try {
      while (!signal.aborted && (await sendNext())) retryTimer.reset();
    } catch (error) {
      if (!(error instanceof ConnectionError) && !isRefusal(error, 'not_authorised')) console.error(error);
      if (!signal.aborted) retryTimer.scheduleRetry();
    }
  }

  /** Calls that arrive during a flush share one further flush. */
  function flushQueue(): Promise<void> {
    waitingFlush ??= mutex.runExclusive(() => {
      waitingFlush = undefined;
      return drainQueue();
    });
    return waitingFlush;
  }

  return flushQueue;
}
