import { startBackend } from '../backend/start-backend';
import { runCommand } from './run-command';
import { runJest } from './run-jest';

runCommand(async () => {
  console.log('Starting the emulators...');
  const backend = await startBackend();
  try {
    process.exitCode = await runJest(process.argv.slice(2));
  } finally {
    await backend.stop();
  }
});
