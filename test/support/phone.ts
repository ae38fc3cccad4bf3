import { randomUUID } from 'node:crypto';

import { createServices } from '@/runtime/create-services';
import { recordBackgroundFixes } from '@/runtime/trip-task';

import { DEV_OPERATOR } from '../../dev/config';
import { createFakeLocationService } from '../../dev/stand-ins/location';
import { createFakePushService } from '../../dev/stand-ins/push';
import { buildProfile, USER_ID } from './documents';
import { createFakeDevice, createFakeLifecycle, createFakeNetwork, createMemoryStorage } from './fake-platform';
import { createFakeServer } from './fake-server';

const phones = [];

afterEach(async () => {
  for (const phone of phones.splice(0)) await phone.killApp();
});

export function getRuntime(phone) {
  return phone.services.session.store.getState().runtime;
}

/** A phone whose storage and adapters outlive its app process. `openConnection` returns `{ api, close }` for each. */
export function createPhone(openConnection, adapterOverrides) {
  const adapters = {
    storage: createMemoryStorage(),
    device: createFakeDevice(),
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    haptics: { playFeedback: jest.fn() },
    linking: {
      canOpenUrl: jest.fn(async () => true),
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    systemUi: {
      setAppearance: jest.fn(),
      setBackgroundColor: jest.fn(),
      hideSplashScreen: jest.fn(),
      keepScreenAwake: jest.fn(() => jest.fn()),
    },
    push: createFakePushService({ token: `token-${randomUUID()}` }),
    location: createFakeLocationService(),
    ...adapterOverrides,
  };
  let connection;

  const phone = {
    ...adapters,
    services: null,
    view: null,

    /** Starts the process without a React tree, as a headless launch does. */
    startProcess() {
      connection = openConnection();
      phone.services = createServices({ ...adapters, api: connection.api });
      adapters.location.defineTask((fixes) => recordBackgroundFixes(phone.services, fixes));
    },

    /** Ends the process with no chance to sign out, flush or clean up. */
    async killApp() {
      const { services, view } = phone;
      if (!services) return;
      Object.assign(phone, { services: null, view: null });
      services.session.store.getState().runtime?.stopServices();
      view?.unmount();
      await connection.close?.();
    },

    returnToForeground() {
      adapters.lifecycle.setIsInForeground(false);
      adapters.lifecycle.setIsInForeground(true);
    },
  };
  phones.push(phone);
  return phone;
}

/**
 * A signed-out phone whose `server` is a fake. `profile` and `operator` override fields of those documents, `adapters`
 * overrides adapters, and every other key of `data` is a collection name with its documents.
 */
export function createPhoneOnData({ profile, operator, adapters, ...documentsByCollection } = {}) {
  const server = createFakeServer();
  server.setDocuments({
    profiles: [buildProfile({ id: USER_ID, ...profile })],
    settings: [{ id: 'operator', ...DEV_OPERATOR, ...operator }],
  });
  server.setDocuments(documentsByCollection);

  const phone = createPhone(() => ({ api: server.api }), adapters);
  return Object.assign(phone, {
    server,
    setAirplaneMode(isEnabled) {
      server.setIsReachable(!isEnabled);
      phone.network.setIsConnected(!isEnabled);
    },
  });
}

/** As `createPhoneOnData`, with its services running for `USER_ID` and no React tree. */
export async function signInOnData(data) {
  const phone = createPhoneOnData(data);
  phone.startProcess();
  await phone.services.session.signIn(USER_ID);
  return phone;
}

/** Kills the process and resumes its stored session, with no React tree. */
export async function restartServices(phone) {
  await phone.killApp();
  phone.startProcess();
  await phone.services.session.restoreSession();
}
