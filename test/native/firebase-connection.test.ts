import { deleteApp, getApps } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { terminate } from 'firebase/firestore';

import { createCaller } from '@/api-client/callables';
import { DEFAULT_TIMEOUT_MS } from '@/api-client/with-timeout';
import { createFirebaseConnection } from '@/native/firebase-connection';
import { installResponseTimeout } from '@/native/response-timeout';

jest.mock('firebase/auth', () => require('./support/firebase-auth'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const CONFIG = { apiKey: 'key', projectId: 'demo-landau', functionsRegion: 'europe-west2' };

/** One body that answers both the token exchange and the account lookup. */
const SIGN_IN_RESPONSE = {
  idToken: 'id',
  refreshToken: 'refresh',
  expiresIn: '3600',
  users: [{ localId: 'driver-1' }],
};

const createResponse = (body) => ({ ok: true, status: 200, json: async () => body });
const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));
const deleteApps = () => Promise.all(getApps().map(deleteApp));

// After a rejected request, Firebase Auth leaves its timeout running, which would keep the test process alive.
jest.useFakeTimers({ advanceTimers: true });

beforeEach(() => {
  global.fetch = rejectRequest;
});
afterEach(deleteApps);

async function storeSignedInUser() {
  global.fetch = async () => createResponse(SIGN_IN_RESPONSE);
  await signInWithCustomToken(createFirebaseConnection(CONFIG).auth, 'custom-token');
  await deleteApps();
}

test('the signed-in user survives a restart with no network', async () => {
  await storeSignedInUser();
  global.fetch = rejectRequest;

  const { auth } = createFirebaseConnection(CONFIG);
  await auth.authStateReady();

  expect(auth.currentUser.uid).toBe('driver-1');
});

test("calls recover when the body of Auth's first response never arrives", async () => {
  await storeSignedInUser();
  global.fetch = jest
    .fn(async () => createResponse({ data: { server_time: 1 } }))
    .mockResolvedValueOnce(createResponse(new Promise(() => {})));
  installResponseTimeout();
  const callFunction = createCaller(createFirebaseConnection(CONFIG), 'driver-1');

  await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);

  await expect(callFunction('getServerTime', {})).resolves.toEqual({ server_time: 1 });
});

test('callables use the configured region', () => {
  expect(createFirebaseConnection(CONFIG).functions.region).toBe('europe-west2');
});

test('createFirestore returns a new instance after the previous one is terminated', async () => {
  const connection = createFirebaseConnection(CONFIG);
  const firstInstance = connection.createFirestore();

  await terminate(firstInstance);

  expect(connection.createFirestore()).not.toBe(firstInstance);
});
