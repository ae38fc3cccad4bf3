import { startDevBackend } from '../backend/dev-backend';
import { PREVIEW_URL, startMetro } from '../backend/metro';
import { checkPortFree } from '../backend/prerequisites';
import { DEV_PORTS } from '../config';
import { runCommand } from './run-command';

const PHONE_PORTS = [DEV_PORTS.metro, DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions];

const CONNECTION_INSTRUCTIONS = `
Preview in a browser: ${PREVIEW_URL}

In a development build, open the same address:
  iOS simulator   npx expo run:ios --no-bundler
  Android         npx expo run:android --no-bundler
                  for port in ${PHONE_PORTS.join(' ')}; do adb reverse tcp:$port tcp:$port; done

Press Ctrl-C to stop.`;

runCommand(async () => {
  // Checked first, because the backend takes a minute to start.
  await checkPortFree('metro');
  const backend = await startDevBackend();
  try {
    await startMetro();
  } catch (error) {
    await backend.stop();
    throw error;
  }
  console.log(CONNECTION_INSTRUCTIONS);
});
