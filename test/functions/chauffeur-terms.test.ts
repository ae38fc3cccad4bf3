import {
  createAcceptedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestJourney,
  createTestOwner,
  readJourney,
} from '../support/backend';
import {
  dispatchJourney,
  expectRefusal,
  queryByJourney,
  registerPushToken,
  waitForPush,
} from './support/call-fixtures';

const NO_DESTINATION = { dest_address: null, dest_lat: null, dest_lng: null };

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

const editJourney = (journey, journey_fields) => dispatchJourney(owner, 'updateJourney', journey, { journey_fields });

test('a journey created without the terms is a transfer with no flight and no sign', async () => {
  expect(await createTestJourney(owner)).toMatchObject({
    journey_type: 'transfer',
    flight_number: null,
    sign_name: null,
  });
});

test('an offer has the flight number in upper case without spaces', async () => {
  const journey = await createOfferedJourney(owner, [await createTestDriver()], { flight_number: ' ba 178' });

  expect(journey.flight_number).toBe('BA178');
  expect(await queryByJourney('offers', journey)).toMatchObject([{ journey_summary: { flight_number: 'BA178' } }]);
});

test('sign_name is in neither an offer nor its push, also after an edit replaces the offer', async () => {
  const driver = await createTestDriver();
  const token = await registerPushToken(driver);
  const journey = await createOfferedJourney(owner, [driver], { sign_name: 'Ms Lindqvist' });

  await editJourney(journey, { sign_name: 'Dr Lindqvist', fare_minor: 9000 });

  const offers = await queryByJourney('offers', journey);
  const pushes = await Promise.all(offers.map(({ id }) => waitForPush(token, { offer_id: id })));
  expect(offers).toHaveLength(2);
  expect(JSON.stringify([offers, pushes])).not.toContain('Lindqvist');
});

test("an edit of the terms is in the assigned driver's notice, and sign_name is not in its push", async () => {
  const driver = await createTestDriver();
  const journey = await createAcceptedJourney(owner, driver, { flight_number: 'BA178' });
  const token = await registerPushToken(driver);

  await editJourney(journey, { journey_type: 'hourly', flight_number: '', sign_name: 'Ms Lindqvist' });

  const [notice] = await queryByJourney('changeNotices', journey);
  expect(notice.changes).toEqual([
    { field: 'journey_type', old_value: 'transfer', new_value: 'hourly' },
    { field: 'flight_number', old_value: 'BA178', new_value: null },
    { field: 'sign_name', old_value: null, new_value: 'Ms Lindqvist' },
  ]);
  expect(JSON.stringify(await waitForPush(token, { journey_id: journey.id }))).not.toContain('Lindqvist');
});

test('createJourney refuses a transfer with no destination', async () => {
  await expectRefusal(createTestJourney(owner, NO_DESTINATION), 'invalid_request', { field: 'dest_address' });
});

test('updateJourney refuses to turn an hourly hire with no destination into a transfer', async () => {
  const journey = await createTestJourney(owner, { ...NO_DESTINATION, journey_type: 'hourly' });

  await expectRefusal(editJourney(journey, { journey_type: 'transfer' }), 'invalid_request', { field: 'dest_address' });
});

test('an edit that removes the destination of an hourly hire clears its coordinates', async () => {
  const journey = await createTestJourney(owner, { journey_type: 'hourly' });

  await editJourney(journey, { dest_address: null });

  expect(await readJourney(journey.id)).toMatchObject({ ...NO_DESTINATION, dest_address: '' });
});
