import { randomUUID } from 'node:crypto';

import { buildJourneyFields, createTestJourney, createTestOwner, readDocument, readJourney } from '../support/backend';
import { expectRefusal } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

function buildRequest(fieldOverrides) {
  return { journey_id: randomUUID(), journey_fields: buildJourneyFields(fieldOverrides) };
}

test('createJourney stores a draft at version 1, without the phone number', async () => {
  const request = buildRequest();
  const { passenger_phone, ...details } = request.journey_fields;

  await expect(owner.call('createJourney', request)).resolves.toEqual({ version: 1 });

  const journey = await readJourney(request.journey_id);
  expect(journey).toMatchObject({
    ...details,
    status: 'draft',
    version: 1,
    created_by: owner.id,
    driver_id: null,
    reassignment_request: null,
  });
  expect(JSON.stringify(journey)).not.toContain(passenger_phone);
});

test('createJourney accepts a journey with no notes and no coordinates', async () => {
  const coordinates = { pickup_lat: null, pickup_lng: null, dest_lat: null, dest_lng: null };

  const journey = await createTestJourney(owner, { ...coordinates, notes: null });

  expect(journey).toMatchObject({ ...coordinates, notes: '' });
});

test("createJourney stores a national number of the operator's country in E.164", async () => {
  const journey = await createTestJourney(owner, { passenger_phone: '020 7946 0018' });

  expect((await readDocument(`journeyContacts/${journey.id}`)).passenger_phone).toBe('+442079460018');
});

test.each([
  ['07911 12345', 'invalid'],
  ['(773) 555-0123', 'missing_prefix'],
  ['020 7946 0018 x214', 'has_extension'],
])('createJourney refuses the phone number %j as %s', async (passenger_phone, phone_error) => {
  const response = owner.call('createJourney', buildRequest({ passenger_phone }));

  await expectRefusal(response, 'invalid_request', { field: 'passenger_phone', phone_error });
});

test.each([
  ['passenger_phone', '7946 0018'],
  ['pickup_address', '  '],
  ['pickup_time', 0],
  ['pickup_time', '2027-07-01T10:00:00Z'],
  ['pickup_lat', 91],
  ['dest_lng', null],
  ['duration_minutes', 4],
  ['passengers', 100],
  ['fare_minor', 85.5],
  ['currency', 'EUR'],
  ['vehicle_class', 'Minibus'],
  ['status', 'completed'],
])('createJourney refuses %s %j and writes nothing', async (field, value) => {
  const request = buildRequest({ [field]: value });

  await expectRefusal(owner.call('createJourney', request), 'invalid_request', { field });
  expect(await readJourney(request.journey_id)).toBeNull();
});

test('a repeated createJourney succeeds and writes nothing', async () => {
  const request = buildRequest();
  await owner.call('createJourney', request);
  const journey = await readJourney(request.journey_id);

  await expect(owner.call('createJourney', request)).resolves.toEqual({ version: 1 });
  expect(await readJourney(journey.id)).toEqual(journey);
});

test('a repeated createJourney keeps a later edit', async () => {
  const request = buildRequest();
  await owner.call('createJourney', request);
  await owner.call('updateJourney', { ...request, version: 1, journey_fields: { passengers: 4 } });

  await expect(owner.call('createJourney', request)).resolves.toEqual({ version: 2 });
  expect((await readJourney(request.journey_id)).passengers).toBe(4);
});

test('createJourney refuses different fields under the id of a new draft', async () => {
  const { id } = await createTestJourney(owner);

  const response = owner.call('createJourney', { ...buildRequest({ fare_minor: 1 }), journey_id: id });

  await expectRefusal(response, 'invalid_request', { field: 'journey_id' });
});
