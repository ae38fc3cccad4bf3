import { existsSync } from 'node:fs';

import { startDevBackend } from '../backend/dev-backend';
import { PREVIEW_URL, startMetro } from '../backend/metro';
import { checkPortFree } from '../backend/prerequisites';
import { DEV_HOST, DEV_PORTS } from '../config';
import { runCommand } from './run-command';

const PHONE_PORTS = [DEV_PORTS.metro, DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions];
/** Metro listens on loopback, and without this `expo run` opens the machine's LAN address. */
const HOST_VARIABLE = `REACT_NATIVE_PACKAGER_HOSTNAME=${DEV_HOST}`;

const CONNECTION_INSTRUCTIONS = `
Preview in a browser: ${PREVIEW_URL}

Run a development build:
  iOS simulator   ${HOST_VARIABLE} npx expo run:ios --no-bundler
  Android         for port in ${PHONE_PORTS.join(' ')}; do adb reverse tcp:$port tcp:$port; done
                  ${HOST_VARIABLE} npx expo run:android --no-bundler
It uses the phone's own location. For a simulated drive, start with EXPO_PUBLIC_SIMULATED_DRIVE=1 npm run dev.

Press Ctrl-C to stop.`;

runCommand(async () => {
  // Checked first, because the backend takes a minute to start.
  await checkPortFree('metro');
  const backend = await startDevBackend();
  // `expo run` builds the Maps key of .env into the app, and Metro, whose project is dev/, would not read that file.
  if (existsSync('.env')) process.loadEnvFile();
  try {
    await startMetro();
  } catch (error) {
    await backend.stop();
    throw error;
  }
  console.log(CONNECTION_INSTRUCTIONS);
});
