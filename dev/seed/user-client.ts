import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@landau/domain';
import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getAuth } from 'firebase-admin/auth';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { collection, getDocs, query, serverTimestamp, updateDoc, where, type Firestore } from 'firebase/firestore';

import { createCaller, type CallFunction } from '@/api-client/callables';

import { UsageError } from '../backend/prerequisites';
import { createEmulatorConnection } from '../emulator-connection';
import type { TestLogin } from './logins';

/** The emulator starts a process for the first call to each function. */
const CALL_TIMEOUT_MS = 2 * MINUTE_MS;

/** A signed-in user of the client SDK, to whom the security rules and the functions' checks apply. */
export interface UserClient {
  userId: string;
  firestore: Firestore;
  callFunction: CallFunction;
}

async function getUserId(adminApp: App, { email }: TestLogin): Promise<string> {
  const [profile] = (await getFirestore(adminApp).collection('profiles').where('email', '==', email).get()).docs;
  if (!profile) throw new UsageError(`${email} has no profile: wait for "npm run dev" to print "Backend ready".`);
  return profile.id;
}

/** Runs `operation` signed in as `login`, then closes the client's connections. */
export async function withUserClient(
  adminApp: App,
  login: TestLogin,
  operation: (client: UserClient) => Promise<void>,
): Promise<void> {
  const userId = await getUserId(adminApp, login);
  const connection = createEmulatorConnection({ appName: randomUUID() });
  const callFunction = createCaller(connection, userId);
  try {
    await signInWithCustomToken(connection.auth, await getAuth(adminApp).createCustomToken(userId));
    await operation({
      userId,
      firestore: connection.createFirestore(),
      callFunction: (name, request) => callFunction(name, request, { timeoutMs: CALL_TIMEOUT_MS }),
    });
  } finally {
    await deleteApp(connection.auth.app);
  }
}

export async function acknowledgeNotices({ firestore, userId }: UserClient): Promise<void> {
  const notices = await getDocs(
    query(
      collection(firestore, 'changeNotices'),
      where('driver_id', '==', userId),
      where('acknowledged_at', '==', null),
    ),
  );
  await Promise.all(notices.docs.map((notice) => updateDoc(notice.ref, { acknowledged_at: serverTimestamp() })));
}
