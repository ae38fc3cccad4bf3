import { SECOND_MS } from '@landau/domain';
import { createStore } from 'zustand/vanilla';

import { isRefusal, logUnexpectedError } from '@/api-client/errors';
import { createRetryingTask } from '@/api-client/retry';
import { withTimeout } from '@/api-client/with-timeout';

import type { UserContext } from '../user-context';
import { createStoredPushToken } from './push-token';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

/** `no_token`: the device has the permission but no valid token. `not_configured`: the operator has no push gateway. */
export type PushStatus = 'unknown' | 'registered' | 'blocked' | 'no_token' | 'not_configured';

/** Keeps this device's push token on the signed-in user's profile. */
export function createPushRegistration({ push, storage, callFunction, listeners, queries, signal }: UserContext) {
  const store = createStore<{ status: PushStatus }>(() => ({ status: 'unknown' }));
  const storedToken = createStoredPushToken(storage);
  const refreshRegistration = createRetryingTask(
    async () => store.setState({ status: await registerDevice() }),
    signal,
  );
  let hasRenewedToken = false;

  const getProfileToken = () => listeners.getData(queries.profile)?.push_token ?? null;
  const clearProfileToken = () => callFunction('setPushToken', { token: null });

  async function hasOtherDeviceToken(): Promise<boolean> {
    return getProfileToken() !== null && getProfileToken() !== (await storedToken.read());
  }

  // A token on the profile turns local reminders off, so one that cannot reach this device is cleared.
  async function registerDevice(): Promise<PushStatus> {
    const token = await push.register();
    if (signal.aborted) return 'unknown';
    if (token === null) {
      if ((await push.getPermission()) !== 'granted') return 'blocked';
      if (await hasOtherDeviceToken()) await clearProfileToken();
      return 'no_token';
    }

    const isFirstRegistration = (await storedToken.read()) === undefined;
    await storedToken.write(token);
    try {
      await callFunction('setPushToken', { token, platform: push.platform });
      return 'registered';
    } catch (error) {
      if (isRefusal(error, 'invalid_request')) return renewToken(isFirstRegistration);
      if (!isRefusal(error, 'not_configured')) throw error;
      if (getProfileToken() !== null) await clearProfileToken();
      return 'not_configured';
    }
  }

  /** The server refuses a token that APNs or FCM has unregistered, and the system returns it until it is invalidated. */
  async function renewToken(isFirstRegistration: boolean): Promise<PushStatus> {
    if (hasRenewedToken) return 'no_token';
    // After a sign-out, iOS can issue the same token again. Clearing the profile's token ends the refusal.
    await (isFirstRegistration ? clearProfileToken() : push.unregister());
    hasRenewedToken = true;
    return registerDevice();
  }

  async function unregisterDevice(): Promise<void> {
    // `signal` is aborted, so this only waits for a registration in flight, which could set the token again.
    await refreshRegistration();
    // Signing out of an old phone must not stop the pushes to a new one.
    if (!(await hasOtherDeviceToken())) await clearProfileToken();
  }

  return {
    store,
    refreshRegistration,
    /** Removes the token from the profile if the server answers in time. Never rejects. */
    clearRegistration: () =>
      withTimeout('setPushToken', unregisterDevice(), SIGN_OUT_TIMEOUT_MS).catch(logUnexpectedError),
  };
}
