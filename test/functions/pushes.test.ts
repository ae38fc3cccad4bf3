import { randomUUID } from 'node:crypto';

import {
  advanceJourney,
  backdateOfferExpiry,
  createAcceptedJourney,
  createAssignedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  readPushes,
  runScheduledFunction,
  sendOperatorEvent,
  writeDocument,
} from '../support/backend';
import { dispatchJourney, queryPushJobs, registerPushToken, waitForPush } from './support/call-fixtures';

let owner, ownerToken, driver, token;
beforeAll(async () => {
  owner = await createTestOwner();
  ownerToken = await registerPushToken(owner);
});
beforeEach(async () => {
  driver = await createTestDriver();
  token = await registerPushToken(driver);
});

test("an offer is pushed with its fare, its time in the operator's zone and its route", async () => {
  const pickupTimeMs = Date.UTC(new Date().getUTCFullYear() + 1, 6, 1, 23, 30);

  const { offerIds } = await createOfferedJourney(owner, [driver], { pickup_time: pickupTimeMs });

  expect(await waitForPush(token, { type: 'offer' })).toMatchObject({
    title: 'New offer: £125.00',
    message: expect.stringMatching(/ 2 Jul, 00:30 · The Savoy to Heathrow Terminal 5$/),
    data: { type: 'offer', offer_id: offerIds[0] },
  });
});

test('an offer is not pushed to a driver who turned offer notifications off', async () => {
  const mutedDriver = await createTestDriver({ notify_offers: false });
  const mutedToken = await registerPushToken(mutedDriver);

  await createOfferedJourney(owner, [mutedDriver, driver]);

  // One request to the gateway carries the pushes for both offers.
  await waitForPush(token, { type: 'offer' });
  expect(await readPushes(mutedToken)).toEqual([]);
});

test.each([
  ['updateJourney', { journey_fields: { passenger_name: 'Amara Eze' } }, 'journey', 'Journey changed by dispatch'],
  ['reassignJourney', { driver_id: null }, 'journey_removed', 'Journey no longer yours'],
  ['cancelJourney', {}, 'journey_removed', 'Journey cancelled'],
])("%s is pushed whatever notify_offers says, without the passenger's name", async (name, request, type, title) => {
  await writeDocument(`profiles/${driver.id}`, { notify_offers: false });
  const journey = await createAcceptedJourney(owner, driver);

  await dispatchJourney(owner, name, journey, request);

  const push = await waitForPush(token, { type, journey_id: journey.id });
  expect(push.title).toBe(title);
  expect(JSON.stringify(push)).not.toContain('Amara');
});

test('an assignment is pushed', async () => {
  const journey = await createAssignedJourney(owner, driver);

  expect((await waitForPush(token, { type: 'journey', journey_id: journey.id })).title).toBe('Journey assigned to you');
});

test("a passenger's reply is pushed without its text", async () => {
  const { id } = await createAssignedJourney(owner, driver);
  await advanceJourney(driver, id, 'en_route_pickup');

  await sendOperatorEvent('message.received', { journey_id: id, message_id: randomUUID(), body: 'Amara here' });

  expect(JSON.stringify(await waitForPush(token, { type: 'message', journey_id: id }))).not.toContain('Amara');
});

describe('owners are pushed', () => {
  const waitForOwnerPush = (journey) => waitForPush(ownerToken, { type: 'dispatch', journey_id: journey.id });

  test('when a driver asks for reassignment', async () => {
    const journey = await createAssignedJourney(owner, driver);

    await driver.call('requestReassignment', { journey_id: journey.id, reason: 'Flat tyre' });

    expect((await waitForOwnerPush(journey)).title).toBe("A driver can't do a journey");
  });

  test('when the last pending offer is declined, and not before', async () => {
    const otherDriver = await createTestDriver();
    const journey = await createOfferedJourney(owner, [driver, otherDriver], { notes: randomUUID() });

    await driver.call('declineOffer', { offer_id: journey.offerIds[0] });
    expect(await queryPushJobs(journey, 'needs_driver')).toEqual([]);
    await otherDriver.call('declineOffer', { offer_id: journey.offerIds[1] });

    expect((await waitForOwnerPush(journey)).title).toBe('Journey needs a driver');
  });

  test('when the last pending offer expires', async () => {
    const journey = await createOfferedJourney(owner, [driver]);
    await backdateOfferExpiry(journey.offerIds[0]);

    await runScheduledFunction('expireOffers');

    expect((await waitForOwnerPush(journey)).title).toBe('Journey needs a driver');
  });
});
