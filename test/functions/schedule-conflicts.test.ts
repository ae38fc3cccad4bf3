import { DAY_MS, getEndTime, MINUTE_MS } from '@landau/domain';

import { createAssignedJourney, createOfferedJourney, createTestJourney, createTestOwner } from '../support/backend';
import { buildPickup, PLACES } from '../support/places';
import { createTrip, dispatchJourney, expectRefusal } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

/** Each one prepares a call that gives `driver` a journey at `pickup_time`, and returns a function that sends it. */
const CALL_FACTORIES = {
  async acceptOffer(driver, pickup_time) {
    const { offerIds } = await createOfferedJourney(owner, [driver], { pickup_time });
    return (request) => driver.call('acceptOffer', { offer_id: offerIds[0], ...request });
  },
  async assignJourney(driver, pickup_time) {
    const journey = await createTestJourney(owner, { pickup_time });
    return (request) => dispatchJourney(owner, 'assignJourney', journey, { driver_id: driver.id, ...request });
  },
  async reassignJourney(driver, pickup_time) {
    const { journey } = await createTrip(owner, 'assigned', { pickup_time });
    return (request) => dispatchJourney(owner, 'reassignJourney', journey, { driver_id: driver.id, ...request });
  },
  async updateJourney(driver, pickup_time) {
    const journey = await createAssignedJourney(owner, driver, { pickup_time: pickup_time + DAY_MS });
    return (request) =>
      dispatchJourney(owner, 'updateJourney', journey, { journey_fields: { pickup_time }, ...request });
  },
};

describe.each(Object.entries(CALL_FACTORIES))('%s', (_name, prepareCall) => {
  test('needs confirmation of a journey that ends 64 minutes earlier, 50 minutes away', async () => {
    const { driver, journey } = await createTrip(owner, 'assigned');
    const sendCall = await prepareCall(driver, getEndTime(journey) + 64 * MINUTE_MS);

    await expectRefusal(sendCall(), 'schedule_conflict', { journey_ids: [journey.id] });
    await expect(sendCall({ confirmed_conflict_ids: [journey.id] })).resolves.toBeDefined();
  });

  test('needs no confirmation of a journey that ends 65 minutes earlier, 50 minutes away', async () => {
    const { driver, journey } = await createTrip(owner, 'assigned');
    const sendCall = await prepareCall(driver, getEndTime(journey) + 65 * MINUTE_MS);

    await expect(sendCall()).resolves.toBeDefined();
  });
});

test('confirming one of two conflicts is refused with both ids', async () => {
  const { driver, journey } = await createTrip(owner);
  const laterJourney = await createAssignedJourney(owner, driver, { pickup_time: getEndTime(journey) });
  const sendCall = await CALL_FACTORIES.acceptOffer(driver, journey.pickup_time);

  const response = sendCall({ confirmed_conflict_ids: [journey.id] });

  await expectRefusal(response, 'schedule_conflict', { journey_ids: [journey.id, laterJourney.id] });
});

test('a cancelled journey is no conflict', async () => {
  const { driver, journey } = await createTrip(owner, 'assigned');
  await dispatchJourney(owner, 'cancelJourney', journey);
  const sendCall = await CALL_FACTORIES.acceptOffer(driver, journey.pickup_time);

  await expect(sendCall()).resolves.toBeDefined();
});

test('an edit that keeps the times needs no confirmation of an existing conflict', async () => {
  const { driver, journey } = await createTrip(owner, 'assigned');
  await createAssignedJourney(owner, driver);

  const response = dispatchJourney(owner, 'updateJourney', journey, { journey_fields: { notes: 'Child seat' } });

  await expect(response).resolves.toEqual({ version: journey.version + 1 });
});

test.each([
  ['its address', buildPickup(PLACES.manchester)],
  ['its coordinates alone', { pickup_lat: PLACES.manchester.lat, pickup_lng: PLACES.manchester.lng }],
])('S10: moving a pickup to Manchester by %s needs confirmation', async (_name, journey_fields) => {
  const { driver, journey } = await createTrip(owner, 'assigned');
  const nextJourney = await createAssignedJourney(owner, driver, { pickup_time: getEndTime(journey) + 75 * MINUTE_MS });

  const response = dispatchJourney(owner, 'updateJourney', nextJourney, { journey_fields });

  await expectRefusal(response, 'schedule_conflict', { journey_ids: [journey.id] });
});
