import * as v from 'valibot';

import { ConnectionError } from '@/api-client/errors';
import { createRetryingTask } from '@/api-client/retry';

import type { Unsubscribe } from '../platform';
import type { PlatformAdapters } from '../platform-adapters';
import { createStoredValue, getDeviceKey, type KeyValueStorage, type StoredValue } from '../storage';

/** The last device token that was sent to the server and has not been invalidated. */
export function createStoredPushToken(storage: KeyValueStorage): StoredValue<string> {
  return createStoredValue(storage, getDeviceKey('push-token'), v.string());
}

/**
 * Invalidates the previous user's device token, which the server still holds after an offline sign-out.
 * Android needs the network for that, so it retries. Run it whenever no user is signed in.
 */
export function startPushTokenInvalidation({ push, storage, network }: PlatformAdapters): Unsubscribe {
  const storedToken = createStoredPushToken(storage);
  const abortController = new AbortController();
  const { signal } = abortController;

  const invalidateToken = createRetryingTask(async () => {
    if ((await storedToken.read()) === undefined || signal.aborted) return;
    await push.unregister().catch((cause: unknown) => {
      throw new ConnectionError('push.unregister failed', { cause });
    });
    if (!signal.aborted) await storedToken.remove();
  }, signal);

  const unsubscribe = network.onConnectivityChange((isConnected) => isConnected && invalidateToken());
  signal.addEventListener('abort', unsubscribe);
  void invalidateToken();
  return () => abortController.abort();
}
