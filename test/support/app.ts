// Fixtures that render the whole <App> against the emulators.
import { randomUUID } from 'node:crypto';

import { configure, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

import { createApiClient } from '@/api-client/api-client';

import { createEmulatorConnection } from '../../dev/emulator-connection';
import { standInViews } from '../../dev/stand-ins/views';
import { waitUntil } from './backend';
import { startFaultProxy } from './fault-proxy';
import { createPhone, getRuntime } from './phone';
import { addAppLauncher } from './rendered-phone';

export * from './app-actions';
export * from './fake-platform';
export { getRuntime };

const proxies = [];

configure({ asyncUtilTimeout: 30_000 });
// The SDK logs each connection failure, and these tests cause them on purpose.
setLogLevel('silent');

afterEach(() => Promise.all(proxies.splice(0).map((proxy) => proxy.close())));

/** A phone that reaches the emulators through `phone.proxy`. `phone.firebase` is its process's connection. */
export async function createTestPhone(adapterOverrides) {
  // The in-memory persistence of Firebase Auth is keyed by app name, so the user survives `killApp`.
  const appName = `test-phone-${randomUUID()}`;
  const proxy = await startFaultProxy();
  proxies.push(proxy);

  function openConnection() {
    const firebase = (phone.firebase = createEmulatorConnection({ appName, ports: proxy.ports }));
    return { api: createApiClient(firebase), close: () => deleteApp(firebase.auth.app) };
  }

  const phone = addAppLauncher(createPhone(openConnection, { views: standInViews, ...adapterOverrides }));
  return Object.assign(phone, {
    proxy,
    setAirplaneMode(isEnabled) {
      proxy.setMode(isEnabled ? 'refuse' : 'forward');
      phone.network.setIsConnected(!isEnabled);
    },
  });
}

export function waitUntilOnline(phone) {
  return waitUntil(() => getRuntime(phone)?.connection.store.getState().status === 'online');
}

/** Resolves to a phone whose app shows Jobs for `user`, synchronised with the server. */
export async function launchSignedIn(user, adapterOverrides) {
  const phone = await createTestPhone(adapterOverrides);
  phone.startProcess();
  // The Auth emulator accepts unsigned JSON as a custom token.
  await phone.services.session.signIn(JSON.stringify({ uid: user.id }));
  await waitUntilOnline(phone);
  phone.launchApp();
  await screen.findByLabelText('Job lists', { includeHiddenElements: true });
  return phone;
}
