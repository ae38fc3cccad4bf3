import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from '../backend/paths';
import { startBackend } from '../backend/start-backend';
import { runCommand } from './run-command';

async function runJest(jestArguments: string[]): Promise<number> {
  const jestProcess = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  process.once('exit', () => jestProcess.kill());
  await once(jestProcess, 'exit');
  return jestProcess.exitCode ?? 1;
}

runCommand(async () => {
  console.log('Starting the emulators...');
  const backend = await startBackend();
  try {
    process.exitCode = await runJest(process.argv.slice(2));
  } finally {
    await backend.stop();
  }
});
