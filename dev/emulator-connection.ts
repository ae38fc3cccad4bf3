import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { FirebaseConnection } from '@/api-client/firebase-connection';

import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID, DEV_REGION } from './config';

interface EmulatorConnectionOptions {
  /** Distinguishes the Firebase apps of one process, and is part of the key of the persisted user. */
  appName: string;
  persistence?: Persistence;
  ports?: { auth: number; firestore: number; functions: number };
}

export function createEmulatorConnection({
  appName,
  persistence = inMemoryPersistence,
  ports = DEV_PORTS,
}: EmulatorConnectionOptions): FirebaseConnection {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${DEV_HOST}:${ports.auth}`, { disableWarnings: true });

  const functions = getFunctions(app, DEV_REGION);
  connectFunctionsEmulator(functions, DEV_HOST, ports.functions);

  return {
    auth,
    functions,
    createFirestore() {
      const firestore = getFirestore(app);
      connectFirestoreEmulator(firestore, DEV_HOST, ports.firestore);
      return firestore;
    },
  };
}
