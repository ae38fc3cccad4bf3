import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { RefusalError } from '@/api-client/errors';

import { createFakePushService } from '../../../dev/stand-ins/push';
import { createTestPhone, getRuntime, launchSignedIn, openTab, pressButton } from '../../support/app';
import { createTestDriver, readDocument, waitUntil } from '../../support/backend';
import { readProfileToken, returnToForeground, signOut, waitForProfileToken } from './notification-actions';

let driver;
let token;

beforeEach(async () => {
  driver = await createTestDriver();
  token = randomUUID();
});

async function launchRegistered() {
  const phone = await launchSignedIn(driver, { push: createFakePushService({ token }) });
  await waitForProfileToken(phone, token);
  return phone;
}

test("signing in stores the device's token and platform on the profile", async () => {
  const { push } = await launchRegistered();

  expect(await readDocument(`profiles/${driver.id}`)).toMatchObject({
    push_token: token,
    push_platform: push.platform,
  });
});

test('a failed registration is retried', async () => {
  const phone = await createTestPhone();
  const droppedResponse = phone.proxy.dropNextResponse('setPushToken');
  phone.startProcess();
  await phone.services.session.signIn(JSON.stringify({ uid: driver.id }));
  const { pushRegistration } = getRuntime(phone);

  await droppedResponse;

  await waitUntil(() => pushRegistration.store.getState().status === 'registered');
  expect(phone.proxy.getRequestCount('setPushToken')).toBe(2);
});

test('blocked notifications are explained, and register once they are allowed in system settings', async () => {
  const phone = await launchSignedIn(driver, { push: createFakePushService({ token, permission: 'denied' }) });
  await openTab('Settings');
  await screen.findByText('Notifications are blocked');
  await pressButton('Allow notifications');
  expect(phone.linking.openSystemSettings).toHaveBeenCalled();

  phone.push.setPermission('granted');
  returnToForeground(phone);

  await waitUntil(() => screen.queryByText('Notifications are blocked') === null);
  expect(await readProfileToken(driver)).toBe(token);
});

test('a phone with no token says that notifications are not set up', async () => {
  await launchSignedIn(driver, { push: createFakePushService({ token: null }) });

  await openTab('Settings');

  expect(await screen.findByText(/^This phone can’t receive them/)).toBeOnTheScreen();
});

test("a phone with no token clears a previous phone's token, which would turn local reminders off", async () => {
  await driver.call('setPushToken', { token, platform: 'ios' });

  const phone = await launchSignedIn(driver, { push: createFakePushService({ token: null }) });

  await waitForProfileToken(phone, null);
  expect(await readProfileToken(driver)).toBeNull();
});

test('a token request that fails once leaves the registered token on the profile', async () => {
  const phone = await launchRegistered();
  await openTab('Settings');
  jest.spyOn(phone.push, 'register').mockResolvedValueOnce(null);

  returnToForeground(phone);

  await screen.findByText('Notifications aren’t set up');
  expect(await readProfileToken(driver)).toBe(token);
});

test('when the operator has no push gateway, Settings says so and the token is cleared', async () => {
  const phone = await launchRegistered();
  await phone.killApp();
  phone.startProcess();
  // The shared backend has a gateway, so the refusal is injected at the API client.
  const call = phone.services.api.createCaller(driver.id);
  jest.spyOn(phone.services.api, 'createCaller').mockReturnValue(async (name, request, options) => {
    if (name !== 'setPushToken' || request.token === null) return call(name, request, options);
    throw new RefusalError('PUSH_GATEWAY_URL is not set', { reason: 'not_configured' });
  });

  phone.launchApp();
  await openTab('Settings');

  expect(await screen.findByText(/^Your operator doesn’t send them yet/)).toBeOnTheScreen();
  expect(await readProfileToken(driver)).toBeNull();
});

test('signing out clears the token on the server and invalidates it on the device', async () => {
  const { push } = await launchRegistered();

  await signOut();

  await waitUntil(async () => (await readProfileToken(driver)) === null);
  expect(push.isRegistered()).toBe(false);
});

test("signing out of an old phone leaves a newer phone's token", async () => {
  const phone = await launchRegistered();
  const newerToken = randomUUID();
  await driver.call('setPushToken', { token: newerToken, platform: 'ios' });
  await waitForProfileToken(phone, newerToken);

  await signOut();

  expect(await readProfileToken(driver)).toBe(newerToken);
});

test('signing out offline invalidates the token on the device', async () => {
  const phone = await launchRegistered();
  phone.setAirplaneMode(true);

  await signOut();

  await waitFor(() => expect(phone.push.isRegistered()).toBe(false));
});

test('an invalidation that fails offline is repeated at the next launch', async () => {
  const phone = await launchRegistered();
  const unregister = jest.spyOn(phone.push, 'unregister').mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  phone.setAirplaneMode(true);
  await signOut();
  await phone.killApp();
  expect(phone.push.isRegistered()).toBe(true);

  unregister.mockRestore();
  phone.launchApp();

  await waitFor(() => expect(phone.push.isRegistered()).toBe(false));
});
