import { MINUTE_MS } from '@landau/domain';
import * as v from 'valibot';

import type { Unsubscribe } from '@/services/platform';
import { createRetryTimer } from '@/services/retry-timer';
import { createStoredValue, getDeviceKey, type KeyValueStorage, type StoredValue } from '@/services/storage';

import type { PlatformAdapters } from './platform-adapters';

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
  const retryTimer = createRetryTimer(invalidateToken, MINUTE_MS);
  let isStopped = false;

  async function invalidateToken(): Promise<void> {
    try {
      if ((await storedToken.read()) === undefined || isStopped) return;
      await push.unregister();
      if (!isStopped) await storedToken.remove();
    } catch {
      if (!isStopped) retryTimer.scheduleRetry();
    }
  }

  const unsubscribe = network.onConnectivityChange((isConnected) => {
    if (isConnected) void invalidateToken();
  });
  void invalidateToken();

  return () => {
    isStopped = true;
    retryTimer.reset();
    unsubscribe();
  };
}
