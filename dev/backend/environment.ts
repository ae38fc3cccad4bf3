import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../config';

/** Stops the Google SDKs, the Firebase CLI and Expo from contacting hosts other than this machine. */
export const LOOPBACK_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Points firebase-admin, in this process and its children, at the emulators. It reads only these variables. */
export function setEmulatorEnvironment(): void {
  Object.assign(process.env, LOOPBACK_ENVIRONMENT, {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.auth}`,
  });
}
