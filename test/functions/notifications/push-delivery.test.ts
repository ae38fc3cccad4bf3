import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@landau/domain';

import { collections, firestore } from '../../../functions/src/database/collections';
import {
  createAssignedJourney,
  createOfferedJourney,
  createTestDriver,
  readDocument,
  writeDocument,
} from '../../support/backend';
import { expectRefusal } from '../support/call-fixtures';
import {
  callOnJourney,
  createLocalUser,
  deliverLastJob,
  listPushes,
  listTitles,
  readJobs,
  startLocalOutbox,
} from './local-outbox';

// Each skipped document is logged.
jest.mock('firebase-functions/logger');

let gateway, owner, driver;

beforeEach(async () => {
  ({ gateway, owner, driver } = await startLocalOutbox());
});
afterEach(() => jest.restoreAllMocks());

describe('a temporary failure', () => {
  test('is retried for its recipient alone', async () => {
    const otherDriver = await createLocalUser(createTestDriver);
    await createOfferedJourney(owner, [driver, otherDriver]);
    gateway.failuresByToken.set(driver.token, 'unavailable');
    await expect(deliverLastJob()).rejects.toThrow('ServiceUnavailable');

    gateway.failuresByToken.clear();
    await deliverLastJob();

    expect(gateway.pushes.map(({ token }) => token)).toEqual([otherDriver.token, driver.token]);
  });

  test('is not retried once its job has expired', async () => {
    await createAssignedJourney(owner, driver);
    await (await readJobs())[0].ref.update({ expires_at: new Date() });

    await deliverLastJob();

    expect(gateway.requests).toEqual([]);
  });
});

describe('an unregistered token', () => {
  const registerToken = (token) => driver.call('setPushToken', { token, platform: 'ios' });
  const readProfileToken = async () => (await readDocument(`profiles/${driver.id}`)).push_token;

  beforeEach(async () => {
    gateway.failuresByToken.set(driver.token, 'unregistered');
    await createAssignedJourney(owner, driver);
  });

  test('is cleared, and its job is not retried', async () => {
    await deliverLastJob();

    expect(await readProfileToken()).toBeNull();
  });

  test('cannot be registered again', async () => {
    await deliverLastJob();

    await expectRefusal(registerToken(driver.token), 'invalid_request', { field: 'token' });
  });

  test('can be registered again after a sign-out', async () => {
    await deliverLastJob();

    await registerToken(null);
    await registerToken(driver.token);

    expect(await readProfileToken()).toBe(driver.token);
  });

  test('does not clear the token that replaced it during the delivery', async () => {
    const newToken = randomUUID();
    const { sendPush } = gateway;
    gateway.sendPush = (pushes) => registerToken(newToken).then(() => sendPush(pushes));

    await deliverLastJob();

    expect(await readProfileToken()).toBe(newToken);
  });
});

test("a replacement's push has what changed since each driver's own first offer", async () => {
  const laterDriver = await createLocalUser(createTestDriver);
  const journey = await createOfferedJourney(owner, [driver], { fare_minor: 12_000 });
  await callOnJourney('updateJourney', journey, { journey_fields: { fare_minor: 11_000 } });
  await callOnJourney('offerJourney', journey, { driver_ids: [laterDriver.id] });
  await callOnJourney('updateJourney', journey, { journey_fields: { fare_minor: 9500 } });

  await deliverLastJob();

  expect([...listPushes(driver), ...listPushes(laterDriver)]).toMatchObject([
    { title: 'Offer changed: £95.00', message: expect.stringContaining('Fare: £120.00 → £95.00') },
    { title: 'Offer changed: £95.00', message: expect.stringContaining('Fare: £110.00 → £95.00') },
  ]);
});

test('an edit of the name sign is pushed without either name', async () => {
  const journey = await createAssignedJourney(owner, driver, { sign_name: 'Okafor Ltd' });
  await callOnJourney('updateJourney', journey, { journey_fields: { sign_name: 'Okafor Group' } });

  await deliverLastJob();

  expect(listTitles(driver)).toEqual(['Journey changed by dispatch']);
  expect(JSON.stringify(gateway.requests)).not.toContain('Okafor');
});

test.each([
  ['offer', createOfferedJourney, ({ offerIds }) => ({ type: 'offer', offer_id: offerIds[0] })],
  ['assigned', (caller) => createAssignedJourney(caller, driver), ({ id }) => ({ type: 'journey', journey_id: id })],
  ['removed', createOfferedJourney, ({ id }) => ({ type: 'journey_removed', journey_id: id })],
])('a job of type %s that release 1.0 stored is delivered', async (pushType, createJourney, getTarget) => {
  const journey = await createJourney(owner, [driver]);
  await collections.pushOutbox.add({
    push_type: pushType,
    journey_summary: {
      pickup_time: new Date(journey.pickup_time),
      duration_minutes: 60,
      pickup_address: 'The Savoy, Strand, London',
      pickup_lat: null,
      pickup_lng: null,
      dest_address: 'Heathrow Terminal 5, Longford',
      dest_lat: null,
      dest_lng: null,
      passengers: 2,
      vehicle_class: 'Executive',
      fare_minor: 12_500,
      currency: 'GBP',
      notes: '',
    },
    recipients: [{ user_id: driver.id, target: getTarget(journey) }],
    expires_at: new Date(Date.now() + HOUR_MS),
  });

  await deliverLastJob();

  expect(listPushes(driver)).toMatchObject([
    { data: getTarget(journey), message: expect.stringMatching(/The Savoy to Heathrow Terminal 5$/) },
  ]);
});

describe('a document that fails its schema', () => {
  test('is logged and not retried if it is the job', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const reference = await collections.pushOutbox.add({ push_type: 'offer' });

    await expect(deliverLastJob()).resolves.toBeUndefined();

    expect(logError).toHaveBeenCalledWith(expect.stringContaining(reference.id));
  });

  test.each([
    ['profile', (otherDriver) => writeDocument(`profiles/${otherDriver.id}`, { appearance: 'sepia' })],
    ['offer', (_otherDriver, offerId) => writeDocument(`offers/${offerId}`, { state: 'unknown' })],
  ])("does not stop the other pushes of a job if it is one driver's %s", async (_name, corruptDocument) => {
    const otherDriver = await createLocalUser(createTestDriver);
    const { offerIds } = await createOfferedJourney(owner, [otherDriver, driver]);
    await corruptDocument(otherDriver, offerIds[0]);

    await deliverLastJob();

    // Other test files list every profile.
    await firestore.doc(`profiles/${otherDriver.id}`).delete();
    expect(gateway.pushes).toMatchObject([{ token: driver.token }]);
  });
});
