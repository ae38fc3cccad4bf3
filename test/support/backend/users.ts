import { randomUUID } from 'node:crypto';

import { signInWithCustomToken } from 'firebase/auth';

import { createCaller } from '@/api-client/callables';

import { createEmulatorConnection } from '../../../dev/emulator-connection';
import { buildNewProfile } from '../../../functions/src/profiles/new-profile';
import { writeDocument } from './documents';
import { registerAppCleanup } from './firebase-apps';

/** Allows for the emulator's cold starts and lock timeouts. */
export const CALL_TIMEOUT_MS = 90_000;

/** Returns a signed-out `FirebaseConnection` that is closed after the last test of the file. */
export function createTestConnection() {
  const connection = createEmulatorConnection({ appName: `test-user-${randomUUID()}` });
  registerAppCleanup(connection.auth.app);
  return connection;
}

/** The Auth emulator accepts unsigned JSON as a custom token. */
export function signInTestUser(auth, userId) {
  return signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}

/** Returns a `CallFunction` that signs in as `userId` at its first call. */
export function createTestCaller(userId) {
  const connection = createTestConnection();
  const call = createCaller(connection, userId);
  let signInPromise;

  return async (name, request = {}) => {
    await (signInPromise ??= signInTestUser(connection.auth, userId));
    return call(name, request, { timeoutMs: CALL_TIMEOUT_MS });
  };
}

async function createTestUser(role, profileOverrides) {
  const id = randomUUID();
  const identity = { role, email: `${role}-${id}@example.com`, display_name: `Test ${role} ${id.slice(0, 8)}` };
  const profile = { ...buildNewProfile(identity), ...profileOverrides };

  await writeDocument(`profiles/${id}`, profile);
  return { id, email: profile.email, displayName: profile.display_name, call: createTestCaller(id) };
}

export function createTestDriver(profileOverrides) {
  return createTestUser('driver', profileOverrides);
}

export function createTestDrivers(driverCount) {
  return Promise.all(Array.from({ length: driverCount }, () => createTestDriver()));
}

export function createTestOwner(profileOverrides) {
  return createTestUser('owner', profileOverrides);
}
