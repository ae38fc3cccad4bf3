import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseConnection } from '@/api-client/firebase-connection';
import type { FirebaseConfig } from '@/config/firebase-config';

export function createFirebaseConnection({ apiKey, projectId, functionsRegion }: FirebaseConfig): FirebaseConnection {
  const app = initializeApp({ apiKey, projectId });

  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    functions: getFunctions(app, functionsRegion),
    // `terminate` removes the instance from the app, so the next call creates a new one.
    createFirestore: () => getFirestore(app),
  };
}
