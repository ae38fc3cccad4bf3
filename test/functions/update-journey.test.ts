import { DAY_MS, HOUR_MS, MINUTE_MS } from '@landau/domain';

import {
  createAssignedJourney,
  createOfferedJourney,
  createTestDrivers,
  createTestJourney,
  createTestOwner,
  readDocument,
  readJourney,
  readRawDocument,
} from '../support/backend';
import { createTrip, dispatchJourney, expectRefusal, queryByJourney, readOffer } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

function editJourney(journey, journey_fields) {
  return dispatchJourney(owner, 'updateJourney', journey, { journey_fields });
}

function readEditNotices(journey) {
  return queryByJourney('changeNotices', journey, { notice_type: 'edited' });
}

test('an edit of an assigned journey writes a notice with the old and new values', async () => {
  const { driver, journey } = await createTrip(owner, 'assigned', { fare_minor: 8500 });

  await expect(editJourney(journey, { fare_minor: 9000 })).resolves.toEqual({ version: journey.version + 1 });

  expect(await readEditNotices(journey)).toMatchObject([
    {
      driver_id: driver.id,
      changes: [{ field: 'fare_minor', old_value: 8500, new_value: 9000 }],
      journey_summary: { fare_minor: 9000 },
      acknowledged_at: null,
    },
  ]);
});

test('a notice stores a changed pickup time as Timestamps', async () => {
  const { journey } = await createTrip(owner, 'assigned');
  await editJourney(journey, { pickup_time: journey.pickup_time + HOUR_MS });
  const [notice] = await readEditNotices(journey);

  const [change] = (await readRawDocument(`changeNotices/${notice.id}`)).changes;

  expect(change.old_value.toMillis()).toBe(journey.pickup_time);
  expect(change.new_value.toMillis()).toBe(journey.pickup_time + HOUR_MS);
});

test('an edit of the phone number raises the version and writes no notice', async () => {
  const { journey } = await createTrip(owner, 'assigned');

  await expect(editJourney(journey, { passenger_phone: '020 7946 0555' })).resolves.toEqual({ version: 3 });

  expect((await readDocument(`journeyContacts/${journey.id}`)).passenger_phone).toBe('+442079460555');
  expect(await readEditNotices(journey)).toEqual([]);
  expect(await readJourney(journey.id)).not.toHaveProperty('passenger_phone');
});

test('an edit that changes no value writes nothing', async () => {
  const { journey } = await createTrip(owner, 'assigned');

  await editJourney(journey, { pickup_address: journey.pickup_address, passenger_phone: '020 7946 0018' });

  expect(await readJourney(journey.id)).toEqual(journey);
});

test('an address edited without its coordinates clears them', async () => {
  const journey = await createTestJourney(owner);

  await editJourney(journey, { pickup_address: 'Gatwick North Terminal' });

  expect(await readJourney(journey.id)).toMatchObject({
    pickup_lat: null,
    pickup_lng: null,
    dest_lat: journey.dest_lat,
  });
});

test('an edit of the terms replaces each open offer, and leaves a declined one', async () => {
  const [driver, decliningDriver] = await createTestDrivers(2);
  const journey = await createOfferedJourney(owner, [driver, decliningDriver], {
    expires_at: Date.now() + 10 * MINUTE_MS,
  });
  await decliningDriver.call('declineOffer', { offer_id: journey.offerIds[1] });

  await editJourney(journey, { fare_minor: 9000 });

  const pendingOffers = await queryByJourney('offers', journey, { state: 'pending' });
  expect(pendingOffers).toMatchObject([{ driver_id: driver.id, journey_summary: { fare_minor: 9000 } }]);
  expect(pendingOffers[0].expires_at).toBe((await readOffer(journey.offerIds[0])).expires_at);
  expect(await readOffer(journey.offerIds[0])).toMatchObject({
    state: 'withdrawn',
    withdrawal_reason: 'replaced',
    replaced_by: pendingOffers[0].id,
    journey_summary: { fare_minor: journey.fare_minor },
  });
});

test('an edit outside the terms keeps the offers', async () => {
  const journey = await createOfferedJourney(owner, await createTestDrivers(1));

  await editJourney(journey, { passenger_name: 'Lena Fischer' });

  expect(await queryByJourney('offers', journey)).toMatchObject([{ id: journey.offerIds[0], state: 'pending' }]);
});

test.each([
  ['vehicle_class', 'Minibus'],
  ['passenger_phone', '123'],
  ['pickup_address', null],
  ['driver_id', 'driver'],
])('updateJourney refuses %s %j', async (field, value) => {
  await expectRefusal(editJourney(await createTestJourney(owner), { [field]: value }), 'invalid_request', { field });
});

test('a repeated updateJourney is a version conflict', async () => {
  const journey = await createTestJourney(owner);
  await editJourney(journey, { passengers: 3 });

  await expectRefusal(editJourney(journey, { passengers: 3 }), 'version_conflict');
});

test('updateJourney refuses a completed journey', async () => {
  const { journey } = await createTrip(owner, 'completed');

  await expectRefusal(editJourney(journey, { fare_minor: 1 }), 'status_not_allowed');
});

test('a started trip postponed by three weeks keeps its stage, and conflicts only at its new time', async () => {
  const { driver, journey } = await createTrip(owner, 'en_route_pickup');
  const edit = { pickup_time: journey.pickup_time + 21 * DAY_MS };
  await createAssignedJourney(owner, driver, { pickup_time: journey.pickup_time + DAY_MS });
  const { id } = await createAssignedJourney(owner, driver, edit);

  await expectRefusal(editJourney(journey, edit), 'schedule_conflict', { journey_ids: [id] });
  await dispatchJourney(owner, 'updateJourney', journey, { journey_fields: edit, confirmed_conflict_ids: [id] });

  expect(await readJourney(journey.id)).toMatchObject({ ...edit, status: 'en_route_pickup' });
});
