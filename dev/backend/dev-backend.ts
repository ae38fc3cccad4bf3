import { TEST_LOGINS } from '../seed/logins';
import type { RunningService } from './running-service';
import { startBackend } from './start-backend';

/** Starts the backend for interactive use, and prints the test logins. */
export async function startDevBackend(): Promise<RunningService> {
  console.log('Starting the emulators and seeding the database, which takes about a minute...');
  const backend = await startBackend({ shouldSeed: true, shouldRunSchedules: true, shouldPrintActivity: true });

  console.log('\nTest logins (each sign-in code is printed here when it is mailed):');
  for (const { email, description } of Object.values(TEST_LOGINS)) console.log(`  ${email.padEnd(26)}${description}`);
  console.log('\nIn another terminal:');
  console.log('  npm run dev:offer              sends the drivers a new offer');
  console.log('  npm run dev:reply -- "text"    replies as the passenger of each running trip');
  console.log('\nBackend ready');
  return backend;
}
