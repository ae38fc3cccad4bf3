import type { OperatorSettings } from '@landau/domain';

export const DEV_HOST = '127.0.0.1';
export const DEV_PROJECT_ID = 'demo-landau';
export const DEV_REGION = 'us-central1';

/** The emulator ports are repeated in firebase.dev.json. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  operatorSystems: 8025,
  metro: 8081,
};

export const FUNCTIONS_URL = `http://${DEV_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${DEV_REGION}`;
export const OPERATOR_SYSTEMS_URL = `http://${DEV_HOST}:${DEV_PORTS.operatorSystems}`;
export const PUSH_URL = `${OPERATOR_SYSTEMS_URL}/pushes`;
export const PASSENGER_CHANNEL_URL = `${OPERATOR_SYSTEMS_URL}/passenger-events`;

/** Base64, as Standard Webhooks requires. */
export const DEV_WEBHOOK_SECRET = btoa('landau development webhook secret');
export const DEV_RELAY_NUMBER = '+442079460999';

export const DEV_OPERATOR: OperatorSettings = {
  name: 'Landau Chauffeurs',
  time_zone: 'Europe/London',
  currency: 'GBP',
  country: 'GB',
  dispatch_phone: '+442079460000',
  vehicle_classes: ['Executive', 'Luxury', 'MPV'],
  drive_minutes_per_10_km: 30,
};
