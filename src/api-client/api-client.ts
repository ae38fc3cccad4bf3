import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { terminate, type Firestore } from 'firebase/firestore';

import type { Unsubscribe } from '@/services/platform';

import { createCaller, type CallFunction } from './callables';
import type { FirebaseConnection } from './firebase-connection';
import { withTimeout } from './with-timeout';

export interface ApiClient {
  createCaller(userId: string | null): CallFunction;
  /** Resolves to the id of the user that `customToken` signs in. */
  signIn(customToken: string): Promise<string>;
  signOut(): Promise<void>;
  onUserChange(listener: (userId: string | null) => void): Unsubscribe;
  /** Do not keep the instance: `resetFirestore` replaces it. */
  getFirestore(): Firestore;
  /** Discards the Firestore instance with its streams, cache and unsent writes. */
  resetFirestore(): void;
}

export function createApiClient(connection: FirebaseConnection): ApiClient {
  const { auth } = connection;
  let firestore: Firestore | null = null;

  return {
    createCaller: (userId) => createCaller(connection, userId),
    async signIn(customToken) {
      const { user } = await withTimeout('signInWithCustomToken', signInWithCustomToken(auth, customToken));
      return user.uid;
    },
    signOut: () => signOut(auth),
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    getFirestore: () => (firestore ??= connection.createFirestore()),
    resetFirestore() {
      if (firestore) terminate(firestore).catch(console.error);
      firestore = null;
    },
  };
}
