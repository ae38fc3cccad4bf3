import { randomUUID } from 'node:crypto';

import { REQUEST_SCHEMAS } from '@landau/domain';
import { httpsCallable } from 'firebase/functions';

import {
  buildJourneyFields,
  createTestCaller,
  createTestConnection,
  createTestDriver,
  createTestOwner,
  readJourney,
} from '../support/backend';
import { dispatchJourney, expectRefusal } from './support/call-fixtures';

const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];
const DISPATCH_CALLABLES = [
  'createJourney',
  'updateJourney',
  'offerJourney',
  'assignJourney',
  'reassignJourney',
  'cancelJourney',
  'deleteJourney',
  'deleteSavedAddress',
  'createDriver',
  'updateDriver',
  'resetSignInLimits',
];
const RESTRICTED_CALLABLES = Object.keys(REQUEST_SCHEMAS).filter((name) => !PUBLIC_CALLABLES.includes(name));

let owner, driver, unauthorisedOwner;
beforeAll(async () => {
  [owner, driver, unauthorisedOwner] = await Promise.all([
    createTestOwner(),
    createTestDriver(),
    createTestOwner({ authorised: false }),
  ]);
});

// Each request is empty, so these tests also show that access is checked before the request.
test.each(RESTRICTED_CALLABLES)('%s refuses a signed-out user', async (name) => {
  await expectRefusal(httpsCallable(createTestConnection().functions, name)({}), 'unauthenticated');
});

test.each(RESTRICTED_CALLABLES)('%s refuses a user who is not authorised', async (name) => {
  await expectRefusal(unauthorisedOwner.call(name, {}), 'not_authorised');
});

test.each(DISPATCH_CALLABLES)('%s refuses a driver', async (name) => {
  await expectRefusal(driver.call(name, {}), 'not_owner');
});

test.each(Object.keys(REQUEST_SCHEMAS).filter((name) => name !== 'getServerTime'))(
  '%s names a missing field',
  async (name) => {
    const [firstField] = Object.keys(REQUEST_SCHEMAS[name].entries);

    await expectRefusal(owner.call(name, null), 'invalid_request', { field: firstField });
  },
);

test('a signed-in user with no profile is not authorised', async () => {
  await expectRefusal(createTestCaller(randomUUID())('getServerTime'), 'not_authorised');
});

test('a valid dispatch request from a driver writes nothing', async () => {
  const journeyId = randomUUID();

  const response = driver.call('createJourney', { journey_id: journeyId, journey_fields: buildJourneyFields() });

  await expectRefusal(response, 'not_owner');
  expect(await readJourney(journeyId)).toBeNull();
});

test.each([
  ['requestReassignment', { reason: 'Unwell' }],
  ['changeStage', { to_status: 'on_board', request_id: 'request', occurred_at: 0 }],
  ['getRelayNumber', {}],
  ['sendPassengerMessage', { message_id: randomUUID(), body: 'Hello' }],
  ['updateJourney', { journey_fields: {} }],
  ['offerJourney', { driver_ids: ['driver'] }],
  ['assignJourney', { driver_id: 'driver' }],
  ['reassignJourney', { driver_id: null }],
  ['cancelJourney', {}],
  ['deleteJourney', {}],
])('%s refuses an unknown journey', async (name, request) => {
  await expectRefusal(dispatchJourney(owner, name, { id: randomUUID(), version: 1 }, request), 'not_found');
});

test.each(['', 'journeys/other', '__reserved__', 'x'.repeat(129), 7])('the id %j is an invalid request', async (id) => {
  await expectRefusal(owner.call('deleteJourney', { journey_id: id }), 'invalid_request', { field: 'journey_id' });
});

test('getServerTime answers a null request with epoch milliseconds', async () => {
  const startMs = Date.now();

  const { server_time } = await driver.call('getServerTime', null);

  expect(server_time).toBeGreaterThanOrEqual(startMs);
  expect(server_time).toBeLessThanOrEqual(Date.now());
});
