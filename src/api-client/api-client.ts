import type { Preferences } from '@landau/domain';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import {
  count,
  doc,
  getAggregateFromServer,
  serverTimestamp,
  sum,
  terminate,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';

import { createCaller, type CallFunction } from './callables';
import type { FirebaseConnection } from './firebase-connection';
import { buildFirestoreQuery, startFirestoreListener, type SnapshotObserver } from './firestore-listener';
import type { CollectionSource, LiveQuery } from './live-query';
import { pingFirestore } from './ping-firestore';
import { withTimeout } from './with-timeout';

/** Everything that the app asks of Firebase. */
export interface ApiClient {
  createCaller(userId: string | null): CallFunction;
  /** Resolves to the id of the user that `customToken` signs in. */
  signIn(customToken: string): Promise<string>;
  signOut(): Promise<void>;
  onUserChange(listener: (userId: string | null) => void): () => void;
  startListener(query: LiveQuery<unknown>, observer: SnapshotObserver): () => void;
  /** Adds up `field` on the server, so it downloads no document. */
  fetchSum(source: CollectionSource, field: string): Promise<{ sum: number; documentCount: number }>;
  /** Like `writeAcknowledgement`, this stays pending offline. */
  writePreferences(userId: string, changes: Partial<Preferences>): Promise<void>;
  writeAcknowledgement(noticeId: string): Promise<void>;
  pingFirestore(userId: string, timeoutMs: number): Promise<void>;
  /** Discards the Firestore instance with its streams, cache and unsent writes. */
  resetFirestore(): void;
}

export function createApiClient(connection: FirebaseConnection): ApiClient {
  const { auth } = connection;
  let firestore: Firestore | null = null;
  const getFirestore = () => (firestore ??= connection.createFirestore());

  return {
    createCaller: (userId) => createCaller(connection, userId),
    async signIn(customToken) {
      const { user } = await withTimeout('signInWithCustomToken', signInWithCustomToken(auth, customToken));
      return user.uid;
    },
    signOut: () => signOut(auth),
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    startListener: (query, observer) => startFirestoreListener(getFirestore(), query, observer),
    async fetchSum(source, field) {
      const aggregates = { sum: sum(field), documentCount: count() };
      const request = getAggregateFromServer(buildFirestoreQuery(getFirestore(), source), aggregates);
      return (await withTimeout('fetchSum', request)).data();
    },
    writePreferences: (userId, changes) => updateDoc(doc(getFirestore(), 'profiles', userId), changes),
    writeAcknowledgement: (noticeId) =>
      updateDoc(doc(getFirestore(), 'changeNotices', noticeId), { acknowledged_at: serverTimestamp() }),
    pingFirestore: (userId, timeoutMs) => pingFirestore(getFirestore(), userId, timeoutMs),
    resetFirestore() {
      if (firestore) terminate(firestore).catch(console.error);
      firestore = null;
    },
  };
}
