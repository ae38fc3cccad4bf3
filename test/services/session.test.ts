import { MINUTE_MS, SECOND_MS } from '@landau/domain';

import { ConnectionError } from '@/api-client/errors';

import { buildJourney, buildOffer, USER_ID } from '../support/documents';
import { createRefusal } from '../support/fake-server';
import { advanceTime, installFakeTimers } from '../support/fake-timers';
import { createPhoneOnData, getRuntime, restartServices, signInOnData } from '../support/phone';

installFakeTimers();

const getStatus = (phone) => phone.services.session.store.getState().status;
const getStoredText = (phone) => [...phone.storage.entries.values()].join('\n');
const signOut = (phone) => phone.services.session.signOut();
const removeAuthorisation = (phone) => phone.server.updateDocument(`profiles/${USER_ID}`, { authorised: false });

async function startSignedOut(data) {
  const phone = createPhoneOnData(data);
  await restartServices(phone);
  return phone;
}

async function startHeadlessProcess() {
  const phone = await signInOnData();
  await phone.killApp();
  phone.startProcess();
  return phone;
}

describe('signIn', () => {
  /** Resolves to the error of a sign-in whose account never loads. */
  async function failSignIn({ server, services }) {
    server.setIsReachable(false);
    const errorPromise = services.session.signIn(USER_ID).catch((error) => error);
    await advanceTime(15 * SECOND_MS);
    server.setIsReachable(true);
    return errorPromise;
  }

  test('opens the session of an authorised user', async () => {
    const phone = await startSignedOut();

    await phone.services.session.signIn(USER_ID);

    expect(phone.services.session.store.getState()).toMatchObject({
      status: 'signed_in',
      runtime: { userId: USER_ID },
    });
  });

  test.each([
    ['is not authorised', USER_ID],
    ['has no profile', 'unknown-user'],
  ])('signs a user who %s out of Firebase again', async (_description, userId) => {
    const phone = await startSignedOut({ profile: { authorised: false } });

    await phone.services.session.signIn(userId);

    expect(getStatus(phone)).toBe('not_authorised');
    expect(phone.server.userId).toBeNull();
  });

  test('waits through a short outage', async () => {
    const phone = await startSignedOut();
    phone.server.setIsReachable(false);
    const signInPromise = phone.services.session.signIn(USER_ID);
    await advanceTime(14 * SECOND_MS);

    phone.server.setIsReachable(true);
    await signInPromise;

    expect(getStatus(phone)).toBe('signed_in');
  });

  test('rejects when the account does not load, and stops its listeners', async () => {
    const phone = await startSignedOut();

    expect(await failSignIn(phone)).toBeInstanceOf(ConnectionError);
    expect(getStatus(phone)).toBe('signed_out');
    expect(phone.server.getListenerCount()).toBe(0);
  });

  test('can be repeated after a rejection', async () => {
    const phone = await startSignedOut();
    await failSignIn(phone);

    await phone.services.session.signIn(USER_ID);

    expect(getStatus(phone)).toBe('signed_in');
  });

  test('does not track a trip that ended meanwhile, even when the journeys load before the account', async () => {
    const journey = buildJourney();
    const phone = await signInOnData({ journeys: [journey] });
    phone.server.callables.changeStage.mockResolvedValue({ version: 3 });
    await getRuntime(phone).trip.changeStage(journey, 'en_route_pickup', { rested: true, unimpaired: true, fit: true });
    await advanceTime();
    await signOut(phone);
    phone.server.updateDocument(`journeys/${journey.id}`, { status: 'cancelled', version: 4 });
    const operator = phone.server.getDocument('settings/operator');
    phone.server.deleteDocument('settings/operator');
    const signInPromise = phone.services.session.signIn(USER_ID);
    await advanceTime();

    phone.server.setDocuments({ settings: [operator] });
    await signInPromise;
    await advanceTime();

    expect(phone.location.getUpdateScope()).toBeNull();
  });
});

describe('restoreSession', () => {
  test('with no stored session, signs out of Firebase', async () => {
    const phone = await startSignedOut();

    expect(getStatus(phone)).toBe('signed_out');
    expect(phone.server.api.signOut).toHaveBeenCalled();
  });

  test('resumes the stored session with no connection', async () => {
    const phone = await signInOnData();
    phone.setAirplaneMode(true);

    await restartServices(phone);

    expect(getStatus(phone)).toBe('signed_in');
  });

  test('opens one session for two calls', async () => {
    const { server, services } = await startHeadlessProcess();
    server.api.onUserChange.mockClear();

    await Promise.all([services.session.restoreSession(), services.session.restoreSession()]);

    expect(server.api.onUserChange).toHaveBeenCalledTimes(1);
  });

  test('ends a session that lost its authorisation while the app was closed', async () => {
    const phone = await signInOnData();
    await phone.killApp();
    removeAuthorisation(phone);

    await restartServices(phone);
    await advanceTime();

    expect(getStatus(phone)).toBe('not_authorised');
  });
});

describe.each([
  ['signOut', 'signed_out', signOut],
  ['the loss of the Firebase user', 'signed_out', ({ server }) => server.api.onUserChange.mock.lastCall[0](null)],
  ['a profile that is no longer authorised', 'not_authorised', removeAuthorisation],
  [
    'a not_authorised refusal',
    'not_authorised',
    ({ server }) => server.callables.getServerTime.mockRejectedValue(createRefusal('not_authorised')),
  ],
])('%s', (_cause, expectedStatus, endSession) => {
  let phone;
  beforeEach(async () => {
    phone = await signInOnData({ offers: [buildOffer({ pickup_address: 'The Savoy' })] });
    await advanceTime();
    expect(getStoredText(phone)).toContain('The Savoy');

    endSession(phone);
    await advanceTime(MINUTE_MS);
  });

  test(`ends the session as ${expectedStatus}`, () => {
    expect(phone.services.session.store.getState()).toEqual({ status: expectedStatus, runtime: null });
    expect(phone.server.userId).toBeNull();
  });

  test('removes the lists and the profile from storage', () => {
    expect(getStoredText(phone)).not.toMatch(/The Savoy|@example\.com/);
  });

  test('stops every listener and timer', () => {
    expect(phone.server.getListenerCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a sign-out that is killed while it waits for the server stays signed out', async () => {
  const phone = await signInOnData();
  await advanceTime();
  phone.server.callables.setPushToken.mockReturnValue(new Promise(() => {}));
  void signOut(phone);
  await advanceTime();
  expect(getStatus(phone)).toBe('signed_in');

  await restartServices(phone);

  expect(getStatus(phone)).toBe('signed_out');
});

test('a late refusal from an ended session does not end the next one', async () => {
  const phone = await signInOnData();
  const endedRuntime = getRuntime(phone);
  await signOut(phone);
  await phone.services.session.signIn(USER_ID);
  phone.server.callables.getRelayNumber.mockRejectedValue(createRefusal('not_authorised'));

  await expect(endedRuntime.callFunction('getRelayNumber', {})).rejects.toThrow('not_authorised');
  await advanceTime();

  expect(getStatus(phone)).toBe('signed_in');
});

describe('getRuntime', () => {
  test("in a headless launch, resolves to the stored user's runtime and starts no listener", async () => {
    const { server, services } = await startHeadlessProcess();

    expect((await services.session.getRuntime()).userId).toBe(USER_ID);
    expect(server.getListenerCount()).toBe(0);
  });

  test('shares its runtime with the app that opens later', async () => {
    const phone = await startHeadlessProcess();
    const headlessRuntime = await phone.services.session.getRuntime();

    await phone.services.session.restoreSession();

    expect(getRuntime(phone)).toBe(headlessRuntime);
  });

  test('resolves to null after a sign-out', async () => {
    const phone = await signInOnData();
    await signOut(phone);

    expect(await phone.services.session.getRuntime()).toBeNull();
  });
});
