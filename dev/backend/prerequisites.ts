import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { DEV_HOST, DEV_PORTS } from '../config';

/** A failure that the developer can correct. Its message says how, and is printed without a stack trace. */
export class UsageError extends Error {}

async function checkCommand(command: string, versionFlag: string, message: string): Promise<void> {
  try {
    await promisify(execFile)(command, [versionFlag]);
  } catch (error) {
    throw new UsageError(message, { cause: error });
  }
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, DEV_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function checkPortFree(serviceName: keyof typeof DEV_PORTS): Promise<void> {
  const port = DEV_PORTS[serviceName];
  if (await isPortFree(port)) return;
  throw new UsageError(
    `Port ${port} (${serviceName}) is in use: stop the other "npm run dev" or "npm test", or the process that "lsof -i :${port}" lists.`,
  );
}

export async function checkBackendPrerequisites(): Promise<void> {
  for (const serviceName of ['firestore', 'auth', 'functions', 'smtp', 'operatorSystems'] as const) {
    await checkPortFree(serviceName);
  }
  await Promise.all([
    checkCommand('java', '-version', 'Java was not found: install a Java 17 runtime and add it to PATH.'),
    checkCommand('firebase', '--version', 'The Firebase CLI was not found: run "npm install -g firebase-tools@14.27".'),
  ]);
}

export async function checkBackendRunning(): Promise<void> {
  if (await isPortFree(DEV_PORTS.functions)) {
    throw new UsageError('The backend is not running: start "npm run dev" in another terminal.');
  }
}
