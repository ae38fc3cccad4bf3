import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from '../backend/paths';

/** Resolves to Jest's exit code. */
export async function runJest(jestArguments: string[]): Promise<number> {
  const jestProcess = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  process.once('exit', () => jestProcess.kill());
  await once(jestProcess, 'exit');
  return jestProcess.exitCode ?? 1;
}
