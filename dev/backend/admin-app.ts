import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, type App } from 'firebase-admin/app';

import { DEV_PROJECT_ID } from '../config';
import { setEmulatorEnvironment } from './environment';

/** Runs `operation` with an Admin SDK app that is connected to the emulators, then closes the app's connections. */
export async function withAdminApp<Result>(operation: (adminApp: App) => Promise<Result>): Promise<Result> {
  setEmulatorEnvironment();
  const adminApp = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  try {
    return await operation(adminApp);
  } finally {
    await deleteApp(adminApp);
  }
}
