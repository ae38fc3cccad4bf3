import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { DEV_HOST, DEV_PORTS } from '../config';
import { LOOPBACK_ENVIRONMENT } from './environment';
import { ROOT_DIRECTORY } from './paths';
import { checkPortFree, UsageError } from './prerequisites';
import type { RunningService } from './running-service';

export const PREVIEW_URL = `http://${DEV_HOST}:${DEV_PORTS.metro}`;

const POLL_INTERVAL_MS = 250;
const NODE_ARGUMENTS = [
  // `--localhost` binds the first address of "localhost", and `adb reverse` connects over IPv4.
  '--dns-result-order=ipv4first',
  require.resolve('expo/bin/cli'),
  ...['start', 'dev', '--localhost', '--dev-client', '--port', String(DEV_PORTS.metro)],
];

function isMetroResponding(): Promise<boolean> {
  return fetch(`${PREVIEW_URL}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Serves the Expo project in dev/ to the preview and to development builds, until `stop` or the end of this process. */
export async function startMetro(): Promise<RunningService> {
  await checkPortFree('metro');
  const metroProcess = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    // With a terminal as its output, Expo clears the screen and takes over the keyboard.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...LOOPBACK_ENVIRONMENT },
  });
  metroProcess.stdout.pipe(process.stdout);
  const exitPromise = once(metroProcess, 'exit');
  process.once('exit', () => metroProcess.kill());

  while (!(await isMetroResponding())) {
    const exitStatus = metroProcess.exitCode ?? metroProcess.signalCode;
    if (exitStatus !== null) throw new UsageError(`Metro exited with status ${exitStatus}: see its output above.`);
    await setTimeout(POLL_INTERVAL_MS);
  }

  return {
    async stop() {
      metroProcess.kill();
      await exitPromise;
    },
  };
}
