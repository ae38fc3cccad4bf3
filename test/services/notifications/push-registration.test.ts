import { SECOND_MS } from '@landau/domain';

import { ConnectionError } from '@/api-client/errors';
import { startPushTokenInvalidation } from '@/services/notifications/push-token';

import { createFakePushService, FAKE_PUSH_TOKEN } from '../../../dev/stand-ins/push';
import { buildJourney, USER_ID } from '../../support/documents';
import { createRefusal } from '../../support/fake-server';
import { advanceTime, installFakeTimers } from '../../support/fake-timers';
import { createPhoneOnData, getRuntime, restartServices } from '../../support/phone';

const PROFILE_PATH = `profiles/${USER_ID}`;

installFakeTimers();

let phone;
beforeEach(() => {
  phone = createPhoneOnData({ journeys: [buildJourney()], adapters: { push: createFakePushService() } });
  phone.startProcess();
});

const getProfileToken = () => phone.server.getDocument(PROFILE_PATH).push_token;
const getPushStatus = () => getRuntime(phone).pushRegistration.store.getState().status;

async function signIn() {
  await phone.services.session.signIn(USER_ID);
  await advanceTime();
}

async function signOut() {
  await phone.services.session.signOut();
  // The app runs this for as long as it shows Sign in.
  const stopInvalidation = startPushTokenInvalidation(phone.services);
  await advanceTime();
  stopInvalidation();
}

async function returnToForeground() {
  phone.returnToForeground();
  await advanceTime();
}

test("signing in stores the device's token and platform on the profile", async () => {
  await signIn();

  expect(phone.server.getDocument(PROFILE_PATH)).toMatchObject({
    push_token: FAKE_PUSH_TOKEN,
    push_platform: phone.push.platform,
  });
});

test('a failed registration is retried', async () => {
  phone.server.callables.setPushToken.mockRejectedValueOnce(new ConnectionError('setPushToken timed out'));
  await signIn();
  expect(getProfileToken()).toBeNull();

  await advanceTime(SECOND_MS);

  expect(getProfileToken()).toBe(FAKE_PUSH_TOKEN);
});

test("a phone with no token clears a previous phone's token, which would turn local reminders off", async () => {
  phone.server.updateDocument(PROFILE_PATH, { push_token: 'previous-token' });
  jest.spyOn(phone.push, 'register').mockResolvedValue(null);

  await signIn();

  expect(getProfileToken()).toBeNull();
});

test('a token request that fails once leaves the registered token on the profile', async () => {
  await signIn();
  jest.spyOn(phone.push, 'register').mockResolvedValueOnce(null);

  await returnToForeground();

  expect(getPushStatus()).toBe('no_token');
  expect(getProfileToken()).toBe(FAKE_PUSH_TOKEN);
});

describe('after the server has cleared an unregistered token', () => {
  beforeEach(async () => {
    await signIn();
    const { server } = phone;
    server.updateDocument(PROFILE_PATH, { push_token: null, unregistered_push_token: FAKE_PUSH_TOKEN });
    server.callables.setPushToken.mockImplementation(async ({ token }) => {
      if (token !== null && token === server.getDocument(PROFILE_PATH).unregistered_push_token) {
        throw createRefusal('invalid_request', { field: 'token' });
      }
      server.updateDocument(PROFILE_PATH, {
        push_token: token,
        ...(token === null && { unregistered_push_token: null }),
      });
    });
  });

  test('the phone invalidates it and registers the new one', async () => {
    jest.spyOn(phone.push, 'unregister').mockImplementation(async () => {
      jest.spyOn(phone.push, 'register').mockResolvedValue('new-token');
    });

    await returnToForeground();

    expect(getProfileToken()).toBe('new-token');
  });

  test('a phone that is issued the same token keeps its own reminders, also after a restart', async () => {
    await returnToForeground();

    await restartServices(phone);
    await advanceTime();

    expect(getPushStatus()).toBe('no_token');
    expect(phone.push.getScheduledReminders()).toHaveLength(1);
  });

  test('the phone invalidates it only once in a session', async () => {
    const unregister = jest.spyOn(phone.push, 'unregister');

    await returnToForeground();
    await returnToForeground();

    expect(unregister).toHaveBeenCalledTimes(1);
  });

  test('the same token is registered when it is issued after an offline sign-out', async () => {
    phone.setAirplaneMode(true);
    await signOut();
    phone.setAirplaneMode(false);

    await signIn();

    expect(getProfileToken()).toBe(FAKE_PUSH_TOKEN);
  });
});

test("signing out of an old phone leaves a newer phone's token", async () => {
  await signIn();
  phone.server.updateDocument(PROFILE_PATH, { push_token: 'newer-token' });

  await signOut();

  expect(getProfileToken()).toBe('newer-token');
});
