// The functions run in this process, on an outbox that has no trigger, so each test decides when a job is delivered.
import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@landau/domain';

import { collections, firestore } from '../../../functions/src/database/collections';
import { runTransaction } from '../../../functions/src/database/transactions';
import { enqueueDriverPush, enqueueOwnerPush } from '../../../functions/src/notifications/push-outbox';
import {
  backdateOfferExpiry,
  createAssignedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  readDocument,
  readJourney,
  writeDocument,
} from '../../support/backend';
import { dispatchJourney, expectRefusal } from '../support/call-fixtures';
import { buildLocalHandlers } from '../support/local-handlers';
import { startLocalGateway } from './local-gateway';

// Each skipped document is logged.
jest.mock('firebase-functions/logger');

let gateway, handlers, owner, driver;

async function createLocalUser(createTestUser, platform = 'ios') {
  const token = randomUUID();
  const user = await createTestUser({ push_token: token, push_platform: platform });
  return { ...user, token, call: (name, data) => handlers.call(user, name, data) };
}

beforeAll(async () => {
  owner = await createLocalUser(createTestOwner);
});
beforeEach(async () => {
  jest.replaceProperty(collections, 'pushOutbox', firestore.collection(`pushOutbox-${randomUUID()}`));
  gateway = await startLocalGateway();
  handlers = buildLocalHandlers({ sendPush: gateway.sendPush });
  driver = await createLocalUser(createTestDriver);
});
afterEach(() => jest.restoreAllMocks());

/** Oldest first. */
async function readJobs() {
  const { docs } = await collections.pushOutbox.get();
  return docs.sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis());
}

const deliverJob = (job) => handlers.runTrigger('deliverPushes', job);
const deliverLastJob = async () => deliverJob((await readJobs()).at(-1));
const listPushes = (user) => gateway.pushes.filter(({ token }) => token === user.token);
const listTitles = (user) => listPushes(user).map(({ title }) => title);
const callOnJourney = async (name, { id }, request) => dispatchJourney(owner, name, await readJourney(id), request);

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
    const sendPush = (pushes) => registerToken(newToken).then(() => gateway.sendPush(pushes));
    handlers = buildLocalHandlers({ sendPush });

    await deliverLastJob();

    expect(await readProfileToken()).toBe(newToken);
  });
});

describe('jobs that are replayed newest first', () => {
  async function deliverJobsInReverse() {
    for (const job of (await readJobs()).reverse()) await deliverJob(job);
  }

  test('send only the cancellation of a journey that was offered, assigned and reminded', async () => {
    const journey = await createOfferedJourney(owner, [driver]);
    await callOnJourney('assignJourney', journey, { driver_id: driver.id });
    await runTransaction(async (context) => enqueueDriverPush(context, 'reminder', journey, driver.id));
    await callOnJourney('cancelJourney', journey);

    await deliverJobsInReverse();

    expect(listTitles(driver)).toEqual(['Journey cancelled']);
  });

  test('do not replace a new offer with the removal that preceded it', async () => {
    const journey = await createAssignedJourney(owner, driver);
    await callOnJourney('reassignJourney', journey, { driver_id: null });
    await callOnJourney('offerJourney', journey, { driver_ids: [driver.id] });

    await deliverJobsInReverse();

    expect(listTitles(driver)).toEqual(['New offer: £125.00']);
  });
});

describe('a delayed push is sent only while it is true', () => {
  const REQUEST = { reason: 'Flat tyre', requested_at: new Date() };
  const getPickupFields = (leadMinutes) => ({ pickup_time: new Date(Date.now() + leadMinutes * MINUTE_MS) });

  /** Delivers the last job once with `staleFields` on the journey, and again with `currentFields`. */
  async function countPushesInEachState(user, journey, staleFields, currentFields) {
    const pushCounts = [];
    for (const fields of [staleFields, currentFields]) {
      const { status, driver_id, pickup_time } = journey;
      const initialFields = { status, driver_id, pickup_time: new Date(pickup_time), reassignment_request: null };
      await writeDocument(`journeys/${journey.id}`, { ...initialFields, ...fields });
      await deliverLastJob();
      pushCounts.push(listPushes(user).length);
    }
    return pushCounts;
  }

  test.each([
    ['assigned', { status: 'cancelled' }, {}],
    ['assigned', { driver_id: 'other' }, {}],
    ['edited', { status: 'completed' }, { status: 'on_board' }],
    ['message', { status: 'completed' }, { status: 'on_board' }],
    ['request_declined', { reassignment_request: REQUEST }, {}],
    ['start_undone', { status: 'en_route_pickup' }, {}],
    ['reminder', { status: 'en_route_pickup' }, {}],
    ['reminder', getPickupFields(600), {}],
    ['removed', {}, { driver_id: 'other' }],
  ])("a driver's %s push is dropped with %j", async (pushType, staleFields, currentFields) => {
    const journey = await createAssignedJourney(owner, driver);
    await runTransaction(async (context) => enqueueDriverPush(context, pushType, journey, driver.id));

    expect(await countPushesInEachState(driver, journey, staleFields, currentFields)).toEqual([0, 1]);
  });

  test.each([
    ['reassignment_requested', {}, { reassignment_request: REQUEST }],
    ['needs_driver', {}, { status: 'offered', driver_id: null }],
    ['no_driver_near_pickup', getPickupFields(50), { ...getPickupFields(50), status: 'offered', driver_id: null }],
    ['not_started', { ...getPickupFields(10), status: 'en_route_pickup' }, getPickupFields(10)],
  ])("the owners' %s push is dropped with %j", async (pushType, staleFields, currentFields) => {
    // Another file's run of sendDispatchAlerts can deliver a newer push about this journey.
    jest.replaceProperty(collections, 'sentPushes', firestore.collection(`sentPushes-${randomUUID()}`));
    const journey = await createAssignedJourney(owner, driver);
    await runTransaction(async (context) => enqueueOwnerPush(context, pushType, journey));

    expect(await countPushesInEachState(owner, journey, staleFields, currentFields)).toEqual([0, 1]);
  });

  test('needs_driver is dropped once the journey has been offered again', async () => {
    const journey = await createOfferedJourney(owner, [driver]);
    await driver.call('declineOffer', { offer_id: journey.offerIds[0] });
    const needsDriverJob = (await readJobs()).at(-1);
    await callOnJourney('offerJourney', journey, { driver_ids: [driver.id] });

    await deliverJob(needsDriverJob);

    expect(listPushes(owner)).toEqual([]);
  });

  test('an offer that another driver has accepted is dropped', async () => {
    const otherDriver = await createLocalUser(createTestDriver);
    const { offerIds } = await createOfferedJourney(owner, [otherDriver, driver]);
    await otherDriver.call('acceptOffer', { offer_id: offerIds[0] });

    await deliverLastJob();

    expect(gateway.pushes).toEqual([]);
  });

  test('an offer that has expired is dropped, and the others of its job are sent', async () => {
    const otherDriver = await createLocalUser(createTestDriver);
    const { offerIds } = await createOfferedJourney(owner, [otherDriver, driver]);
    await backdateOfferExpiry(offerIds[0]);

    await deliverLastJob();

    expect(gateway.pushes).toMatchObject([{ token: driver.token, data: { offer_id: offerIds[1] } }]);
  });

  test('the job and the push of an offer that was extended last until its new expiry', async () => {
    const [firstExpiryMs, newExpiryMs] = [Date.now() + 10 * MINUTE_MS, Date.now() + HOUR_MS];
    const journey = await createOfferedJourney(owner, [driver], { expires_at: firstExpiryMs });
    await callOnJourney('offerJourney', journey, { driver_ids: [driver.id], expires_at: newExpiryMs });

    await deliverLastJob();

    expect((await readJobs())[0].get('expires_at').toMillis()).toBeGreaterThan(newExpiryMs);
    expect(gateway.requests).toMatchObject([{ notifications: [{ expiration: Math.floor(newExpiryMs / 1000) }] }]);
  });

  test('an assignment names the route that the journey has now', async () => {
    const journey = await createAssignedJourney(owner, driver);
    await callOnJourney('updateJourney', journey, { journey_fields: { pickup_address: 'The Ritz, Piccadilly' } });

    await deliverJob((await readJobs())[0]);

    expect(listPushes(driver)).toMatchObject([
      { title: 'Journey assigned to you', message: expect.stringContaining('The Ritz') },
    ]);
  });
});

test.each(['ios', 'android'])('on %s, only the pushes about one journey replace each other', async (platform) => {
  driver = await createLocalUser(createTestDriver, platform);
  const journey = await createOfferedJourney(owner, [driver]);
  await deliverLastJob();
  await callOnJourney('assignJourney', journey, { driver_id: driver.id });
  await deliverLastJob();
  await createOfferedJourney(owner, [driver]);
  await deliverLastJob();

  const collapseIds = gateway.pushes.map(({ collapseId }) => collapseId);
  expect(collapseIds.map((collapseId) => collapseId === collapseIds[0])).toEqual([true, true, false]);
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
