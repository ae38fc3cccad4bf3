import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/platform';
import { createStoredValue, getDeviceKey } from '@/services/storage';
import type { CoreServices } from '@/services/user-context';

import { createUserRuntime, type UserRuntime } from './user-runtime';

type EndedStatus = 'signed_out' | 'not_authorised';

export type SessionState =
  { status: 'restoring' | EndedStatus; runtime: null } | { status: 'signed_in'; runtime: UserRuntime };

export interface Session {
  store: StoreApi<SessionState>;
  /** Resumes the stored session without waiting for Firebase Auth, which can take 60 s on a connection that hangs. */
  restoreSession(): Promise<void>;
  /** Resolves with the status `signed_in` or `not_authorised`. After a rejection, `customToken` can be used again. */
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** For a background task. Before `restoreSession`, it resolves to the stored user's runtime without starting it. */
  getRuntime(): Promise<UserRuntime | null>;
}

export function createSession(services: CoreServices): Session {
  const { api, storage } = services;
  const store = createStore<SessionState>(() => ({ status: 'restoring', runtime: null }));
  const storedUserId = createStoredValue(storage, getDeviceKey('session'), v.string());
  const transitionMutex = new Mutex();
  let unsubscribeFromAuth: Unsubscribe | undefined;
  /** Shared by the background task and the app, which must not each hold a copy of the stored queues. */
  let currentRuntime: UserRuntime | null = null;

  async function closeSession(runtime: UserRuntime, status: EndedStatus): Promise<void> {
    currentRuntime = null;
    unsubscribeFromAuth?.();
    // Removed first, because closing can wait for the network and the app can be killed meanwhile.
    await storedUserId.remove().catch(console.error);
    await runtime.clearUserData().catch(console.error);
    await api.signOut().catch(console.error);
    store.setState({ status, runtime: null });
  }

  /** Does nothing when the session of `runtime` has already ended. */
  function endSession(runtime: UserRuntime | null, status: EndedStatus): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      if (runtime && runtime === currentRuntime) await closeSession(runtime, status);
    });
  }

  function getOrCreateRuntime(userId: string): UserRuntime {
    if (currentRuntime?.userId === userId) return currentRuntime;
    const runtime: UserRuntime = createUserRuntime(services, userId, () => endSession(runtime, 'not_authorised'));
    currentRuntime = runtime;
    return runtime;
  }

  async function getRuntime(): Promise<UserRuntime | null> {
    if (currentRuntime || store.getState().status !== 'restoring') return currentRuntime;
    const userId = await storedUserId.read();
    return userId === undefined ? null : getOrCreateRuntime(userId);
  }

  async function openSession(userId: string): Promise<void> {
    const runtime = getOrCreateRuntime(userId);
    const isAuthorised = await runtime.startServices().catch(async (error: unknown) => {
      currentRuntime = null;
      runtime.stopServices();
      await runtime.offlineCache.removeEntries();
      throw error;
    });
    if (!isAuthorised) return closeSession(runtime, 'not_authorised');

    await storedUserId.write(userId).catch(console.error);
    store.setState({ status: 'signed_in', runtime });
    unsubscribeFromAuth = api.onUserChange((currentUserId) => {
      if (currentUserId !== userId) void endSession(runtime, 'signed_out');
    });
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().status !== 'restoring') return;
    try {
      const userId = await storedUserId.read();
      if (userId !== undefined) return await openSession(userId);
      // A sign-out that was interrupted leaves the Firebase user stored.
      api.signOut().catch(console.error);
    } catch (error) {
      console.error('restoreSession: the stored session is unusable', error);
    }
    store.setState({ status: 'signed_out', runtime: null });
  }

  return {
    store,
    restoreSession: () => transitionMutex.runExclusive(restoreSession),
    signIn: (customToken) => transitionMutex.runExclusive(async () => openSession(await api.signIn(customToken))),
    signOut: () => endSession(store.getState().runtime, 'signed_out'),
    getRuntime: () => transitionMutex.runExclusive(getRuntime),
  };
}
