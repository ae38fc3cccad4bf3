import { randomUUID } from 'node:crypto';

import { DAY_MS, getJourneySummary, HOUR_MS, MINUTE_MS } from '@landau/domain';

import {
  backdateOfferExpiry,
  createOfferedJourney,
  createTestDriver,
  createTestDrivers,
  createTestJourney,
  createTestOwner,
  readJourney,
  readRawDocument,
  runScheduledFunction,
} from '../support/backend';
import { createTrip, expectRefusal, queryByJourney, readOffer } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

function offerJourney(journey, drivers, request) {
  return owner.call('offerJourney', { journey_id: journey.id, driver_ids: drivers.map(({ id }) => id), ...request });
}

test('offerJourney returns a pending offer per driver, in the order of driver_ids', async () => {
  const drivers = await createTestDrivers(3);
  const journey = await createTestJourney(owner);

  const { version, offer_ids } = await offerJourney(journey, drivers);

  const offers = await Promise.all(offer_ids.map(readOffer));
  expect(offers).toMatchObject(drivers.map(({ id }) => ({ driver_id: id, state: 'pending' })));
  expect(await readJourney(journey.id)).toMatchObject({ status: 'offered', version: 2 });
  expect(version).toBe(2);
});

test("an offer holds the journey's summary, with Timestamps and without the passenger's name", async () => {
  const journey = await createOfferedJourney(owner, await createTestDrivers(1));

  const { journey_summary } = await readRawDocument(`offers/${journey.offerIds[0]}`);

  expect({ ...journey_summary, pickup_time: journey_summary.pickup_time.toMillis() }).toEqual(
    getJourneySummary(journey),
  );
  expect(journey_summary).not.toHaveProperty('passenger_name');
});

test.each([
  { leadTimeMs: 2 * HOUR_MS, lifetimeMs: 30 * MINUTE_MS },
  { leadTimeMs: 2 * DAY_MS, lifetimeMs: 12 * HOUR_MS },
])('an offer $leadTimeMs ms before its pickup lasts $lifetimeMs ms', async ({ leadTimeMs, lifetimeMs }) => {
  const journey = await createOfferedJourney(owner, await createTestDrivers(1), {
    pickup_time: Date.now() + leadTimeMs,
  });

  const offer = await readOffer(journey.offerIds[0]);

  expect(offer.expires_at).toBe(offer.created_at + lifetimeMs);
});

test('offerJourney uses an explicit expires_at', async () => {
  const expiresAtMs = Date.now() + 6 * DAY_MS;

  const { offerIds } = await createOfferedJourney(owner, await createTestDrivers(1), { expires_at: expiresAtMs });

  expect((await readOffer(offerIds[0])).expires_at).toBe(expiresAtMs);
});

test.each([-MINUTE_MS, 8 * DAY_MS])('offerJourney refuses an expires_at %d ms from now', async (offsetMs) => {
  const response = offerJourney(await createTestJourney(owner), [owner], { expires_at: Date.now() + offsetMs });

  await expectRefusal(response, 'invalid_request', { field: 'expires_at' });
});

test('a repeated offerJourney returns the same offers and version', async () => {
  const drivers = await createTestDrivers(2);
  const journey = await createOfferedJourney(owner, drivers);

  await expect(offerJourney(journey, drivers)).resolves.toEqual({
    version: 2,
    offer_ids: journey.offerIds,
    created_count: 0,
    extended_count: 0,
  });
});

test('a driver who is named twice gets one offer', async () => {
  const driver = await createTestDriver();

  const journey = await createOfferedJourney(owner, [driver, driver]);

  expect(await queryByJourney('offers', journey)).toMatchObject([{ id: journey.offerIds[0] }]);
  expect(journey.offerIds[1]).toBe(journey.offerIds[0]);
});

test('offering again after a decline makes a new offer', async () => {
  const driver = await createTestDriver();
  const journey = await createOfferedJourney(owner, [driver]);
  await driver.call('declineOffer', { offer_id: journey.offerIds[0] });

  const { offer_ids } = await offerJourney(journey, [driver]);

  expect((await readOffer(offer_ids[0])).state).toBe('pending');
  expect((await readOffer(journey.offerIds[0])).state).toBe('declined');
});

test('offering again after the expiry marks the old offer and makes a new one', async () => {
  const driver = await createTestDriver();
  const journey = await createOfferedJourney(owner, [driver]);
  await backdateOfferExpiry(journey.offerIds[0]);

  const { offer_ids } = await offerJourney(journey, [driver]);

  expect((await readOffer(offer_ids[0])).state).toBe('pending');
  expect((await readOffer(journey.offerIds[0])).state).toBe('expired');
});

test.each([
  ['is not authorised', () => createTestDriver({ authorised: false })],
  ['has no profile', () => ({ id: randomUUID() })],
])('offerJourney offers to nobody when one driver %s', async (_description, createInvalidDriver) => {
  const journey = await createTestJourney(owner);

  await expectRefusal(
    offerJourney(journey, [await createTestDriver(), await createInvalidDriver()]),
    'driver_not_authorised',
  );
  expect(await queryByJourney('offers', journey)).toEqual([]);
});

test('offerJourney refuses an assigned journey', async () => {
  const { driver, journey } = await createTrip(owner, 'assigned');

  await expectRefusal(offerJourney(journey, [driver]), 'status_not_allowed');
});

test('expireOffers marks only the offers that are past their expiry', async () => {
  const { offerIds } = await createOfferedJourney(owner, await createTestDrivers(2));
  await backdateOfferExpiry(offerIds[0]);

  await runScheduledFunction('expireOffers');

  expect(await Promise.all(offerIds.map(readOffer))).toMatchObject([{ state: 'expired' }, { state: 'pending' }]);
});

test('offerJourney refuses a version from before an edit', async () => {
  const [{ id, version }, recipient] = await Promise.all([createTestJourney(owner), createTestDriver()]);
  await owner.call('updateJourney', { journey_id: id, version, journey_fields: { fare_minor: 100 } });

  const response = owner.call('offerJourney', { journey_id: id, version, driver_ids: [recipient.id] });

  await expectRefusal(response, 'version_conflict', { status: 'draft' });
});
