import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { DEV_PROJECT_ID } from '../config';
import { getErrorMessage } from './emulator-output';
import { LOOPBACK_ENVIRONMENT } from './environment';
import { ROOT_DIRECTORY } from './paths';
import { UsageError } from './prerequisites';
import type { RunningService } from './running-service';

const LOG_FILE_NAME = 'emulators.log';
const READY_MESSAGE = 'All emulators ready';
const CLI_ARGUMENTS = [
  'emulators:start',
  '--only=auth,firestore,functions',
  '--config=firebase.dev.json',
  `--project=${DEV_PROJECT_ID}`,
  '--non-interactive',
];

interface Emulators extends RunningService {
  ready: Promise<void>;
}

/** The CLI downloads a message of the day unless its configuration says that it just has. */
function createCliConfigDirectory(): string {
  const configDirectory = mkdtempSync(path.join(tmpdir(), 'landau-firebase-'));
  mkdirSync(path.join(configDirectory, 'configstore'));
  writeFileSync(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return configDirectory;
}

/** Starts the Auth, Firestore and Functions emulators. Their output goes to `LOG_FILE_NAME`, and errors to the console. */
export function startEmulators(): Emulators {
  const configDirectory = createCliConfigDirectory();
  const cliProcess = spawn('firebase', CLI_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second signal aborts the CLI's shutdown, so it must not also receive the terminal's Ctrl-C.
    detached: true,
    env: {
      ...process.env,
      ...LOOPBACK_ENVIRONMENT,
      XDG_CONFIG_HOME: configDirectory,
      // The CLI asks npm for the latest firebase-functions version.
      npm_config_offline: 'true',
      // Each concurrent request takes a process of about 120 MB.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
  });
  const exitPromise = once(cliProcess, 'exit');
  const logFile = createWriteStream(path.join(ROOT_DIRECTORY, LOG_FILE_NAME));
  let state: 'starting' | 'running' | 'stopping' = 'starting';

  const ready = new Promise<void>((resolve, reject) => {
    function handleLine(line: string): void {
      logFile.write(`${line}\n`);
      const errorMessage = getErrorMessage(line);
      if (errorMessage !== null && state !== 'stopping') console.error(errorMessage);
      if (state === 'starting' && line.includes(READY_MESSAGE)) {
        state = 'running';
        resolve();
      }
    }

    createInterface(cliProcess.stdout).on('line', handleLine);
    createInterface(cliProcess.stderr).on('line', handleLine);
    cliProcess.once('close', (exitCode) => {
      logFile.end();
      const message = `The emulators exited with code ${exitCode}: see ${LOG_FILE_NAME}.`;
      if (state === 'starting') reject(new UsageError(message));
      if (state === 'running') console.error(message);
    });
  });

  return {
    ready,
    async stop() {
      state = 'stopping';
      // The CLI stops the Java process and the function runtimes before it exits.
      cliProcess.kill('SIGINT');
      await exitPromise;
      rmSync(configDirectory, { recursive: true });
    },
  };
}
