import { randomUUID } from 'node:crypto';

import { render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

import { App } from '@/app';
import { createServices } from '@/runtime/create-services';
import { recordBackgroundFixes } from '@/runtime/trip-task';

import { createEmulatorConnection } from '../../../dev/emulator-connection';
import { createFakeLocationService } from '../../../dev/stand-ins/location';
import { createFakePushService } from '../../../dev/stand-ins/push';
import { standInViews } from '../../../dev/stand-ins/views';
import { startFaultProxy } from '../fault-proxy';
import { createFakeDevice, createFakeLifecycle, createFakeNetwork, createMemoryStorage } from './fake-platform';

const phones = [];

// The SDK logs each connection failure, and these tests cause them on purpose.
setLogLevel('silent');

beforeEach(() => {
  // Listeners and the clock update the app at any time, which no `act` scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.killApp();
    await phone.proxy.close();
  }
});

/** A phone whose storage and adapters outlive its app process. It reaches the emulators through `phone.proxy`. */
export async function createTestPhone(adapterOverrides) {
  // The in-memory persistence of Firebase Auth is keyed by app name, so the user survives `killApp`.
  const appName = `test-phone-${randomUUID()}`;
  const proxy = await startFaultProxy();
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
    systemUi: { setAppearance: jest.fn(), setBackgroundColor: jest.fn(), hideSplashScreen: jest.fn() },
    push: createFakePushService({ token: `token-${appName}` }),
    location: createFakeLocationService(),
    views: standInViews,
    ...adapterOverrides,
  };

  const phone = {
    ...adapters,
    proxy,
    services: null,
    view: null,

    /** Starts the process without a React tree, as a headless launch does. */
    startProcess() {
      const firebase = createEmulatorConnection({ appName, ports: proxy.ports });
      phone.services = createServices({ ...adapters, firebase });
      adapters.location.defineTask((fixes) => recordBackgroundFixes(phone.services, fixes));
    },

    launchApp() {
      if (!phone.services) phone.startProcess();
      phone.view = render(<App services={phone.services} />);
    },

    /** Ends the process with no chance to sign out, flush or clean up. */
    async killApp() {
      const { services, view } = phone;
      if (!services) return;
      Object.assign(phone, { services: null, view: null });
      view?.unmount();
      services.session.store.getState().runtime?.stop();
      await deleteApp(services.firebase.auth.app);
    },

    setAirplaneMode(isEnabled) {
      proxy.setMode(isEnabled ? 'refuse' : 'forward');
      adapters.network.setIsConnected(!isEnabled);
    },
  };
  phones.push(phone);
  return phone;
}
