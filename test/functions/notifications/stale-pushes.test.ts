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
  writeDocument,
} from '../../support/backend';
import {
  callOnJourney,
  createLocalUser,
  deliverJob,
  deliverLastJob,
  listPushes,
  listTitles,
  readJobs,
  startLocalOutbox,
} from './local-outbox';

let gateway, owner, driver;

beforeEach(async () => {
  ({ gateway, owner, driver } = await startLocalOutbox());
});
afterEach(() => jest.restoreAllMocks());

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
