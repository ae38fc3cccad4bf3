import { MINUTE_MS, SECOND_MS } from '@landau/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ConnectionError, isRefusal, RefusalError } from '@/api-client/errors';
import { createProfileQuery } from '@/api-client/queries/account';
import { withTimeout } from '@/api-client/with-timeout';
import type { Unsubscribe } from '@/services/platform';
import { createRetryTimer } from '@/services/retry-timer';

import type { CoreServices } from './create-services';
import { createStoredPushToken } from './push-token';
import type { ServerConnection } from './server-connection';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

/** `no_token`: the device has the permission but no token. `not_configured`: the operator has no push gateway. */
export type PushStatus = 'unknown' | 'registered' | 'blocked' | 'no_token' | 'not_configured';

/** Keeps this device's push token on the signed-in user's profile. */
export interface PushRegistration {
  store: StoreApi<{ status: PushStatus }>;
  start(): Unsubscribe;
  /** Removes the token from the profile if the server answers in time. Never rejects. */
  clear(): Promise<void>;
}

function logUnexpectedError(error: unknown): void {
  if (!(error instanceof ConnectionError || error instanceof RefusalError)) console.error(error);
}

export function createPushRegistration(
  { push, storage, lifecycle }: CoreServices,
  { call, listeners, connection }: ServerConnection,
  userId: string,
): PushRegistration {
  const store = createStore<{ status: PushStatus }>(() => ({ status: 'unknown' }));
  const storedToken = createStoredPushToken(storage);
  const retryTimer = createRetryTimer(refreshRegistration, MINUTE_MS);
  const requestMutex = new Mutex();
  let isRunning = false;

  const getProfileToken = () => listeners.getData(createProfileQuery(userId))?.push_token ?? null;
  const clearProfileToken = () => call('setPushToken', { token: null });

  async function hasOtherDeviceToken(): Promise<boolean> {
    return getProfileToken() !== null && getProfileToken() !== (await storedToken.read());
  }

  // A token on the profile turns local reminders off, so one that cannot reach this device is cleared.
  async function registerDevice(): Promise<PushStatus> {
    const token = await push.register();
    if (!isRunning) return 'unknown';
    if (token === null) {
      if ((await push.getPermission()) !== 'granted') return 'blocked';
      if (await hasOtherDeviceToken()) await clearProfileToken();
      return 'no_token';
    }

    await storedToken.write(token);
    try {
      await call('setPushToken', { token, platform: push.platform });
      return 'registered';
    } catch (error) {
      if (!isRefusal(error, 'not_configured')) throw error;
      if (getProfileToken() !== null) await clearProfileToken();
      return 'not_configured';
    }
  }

  function refreshRegistration(): void {
    void requestMutex.runExclusive(async () => {
      if (!isRunning) return;
      try {
        store.setState({ status: await registerDevice() });
        retryTimer.reset();
      } catch (error) {
        logUnexpectedError(error);
        store.setState({ status: 'unknown' });
        if (isRunning) retryTimer.scheduleRetry();
      }
    });
  }

  return {
    store,
    start() {
      isRunning = true;
      const subscriptions = [
        lifecycle.onForegroundChange((isInForeground) => {
          if (isInForeground) refreshRegistration();
        }),
        connection.store.subscribe((state, previousState) => {
          if (state.status === 'online' && previousState.status === 'offline') refreshRegistration();
        }),
      ];
      refreshRegistration();
      return () => {
        isRunning = false;
        retryTimer.reset();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    async clear() {
      const request = requestMutex.runExclusive(async () => {
        // Signing out of an old phone must not stop the pushes to a new one.
        if (!(await hasOtherDeviceToken())) await clearProfileToken();
      });
      await withTimeout('setPushToken', request, SIGN_OUT_TIMEOUT_MS).catch(logUnexpectedError);
    },
  };
}
