import { getFirestore } from 'firebase-admin/firestore';

import { DEV_OPERATOR } from '../config';
import { seedDatabase } from '../seed/seed-database';
import { withAdminApp } from './admin-app';
import { startEmulators } from './emulators';
import { setEmulatorEnvironment } from './environment';
import { watchFunctionsBundle } from './functions-bundle';
import { startMailServer, type Mail } from './mail-server';
import { startOperatorSystems } from './operator-systems';
import { checkBackendPrerequisites } from './prerequisites';
import { createServiceGroup, type RunningService } from './running-service';
import { startScheduler } from './scheduler';

export interface BackendOptions {
  /** Creates the test logins and a day of journeys. */
  shouldSeed?: boolean;
  /** Runs the scheduled functions periodically. */
  shouldRunSchedules?: boolean;
  /** Prints sign-in codes, pushes and passenger events. */
  shouldPrintActivity?: boolean;
  /** Absolute, or relative to the repository's root. */
  functionsEntryPoint?: string;
}

/** Starts the emulators and the stand-ins for the operator's systems, and writes `settings/operator`. */
export async function startBackend({
  shouldSeed = false,
  shouldRunSchedules = false,
  shouldPrintActivity = false,
  functionsEntryPoint = 'dev/functions/index.ts',
}: BackendOptions = {}): Promise<RunningService> {
  setEmulatorEnvironment();
  await checkBackendPrerequisites();

  const inbox: Mail[] = [];
  let isReady = false;

  function printActivity(line: string): void {
    if (shouldPrintActivity && isReady) console.log(line);
  }

  function receiveMail(mail: Mail): void {
    inbox.push(mail);
    if (shouldPrintActivity) console.log(`Sign-in code for ${mail.to}: ${mail.code}`);
  }

  const { addService, stop } = createServiceGroup();
  try {
    addService(await watchFunctionsBundle(functionsEntryPoint));
    addService(await startMailServer(receiveMail));
    addService(await startOperatorSystems(inbox, printActivity));
    const emulators = startEmulators();
    addService(emulators);
    await emulators.ready;

    await withAdminApp(async (adminApp) => {
      await getFirestore(adminApp).doc('settings/operator').set(DEV_OPERATOR);
      if (shouldSeed) await seedDatabase(adminApp);
    });
    if (shouldRunSchedules) addService(startScheduler());
  } catch (error) {
    await stop();
    throw error;
  }
  isReady = true;
  return { stop };
}
