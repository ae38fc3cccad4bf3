import { MINUTE_MS } from '@landau/domain';

import { firestore } from '../../../functions/src/database/collections';
import {
  backdateOfferExpiry,
  createAssignedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  runScheduledFunction,
} from '../../support/backend';
import { readOffer, registerPushToken, waitForPush } from '../support/call-fixtures';

const invalidDocuments = [];
let owner, driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
});
// Other test files list these collections.
afterEach(() => Promise.all(invalidDocuments.splice(0).map((reference) => reference.delete())));
afterAll(() => firestore.terminate());

/** Creates a document that has only the `fields` by which a query selects it. */
async function createInvalidDocument(collectionPath, fields) {
  const reference = await firestore.collection(collectionPath).add(fields);
  invalidDocuments.push(reference);
}

async function createImminentJourneys() {
  const pickupTimeMs = Date.now() + 10 * MINUTE_MS;
  await createInvalidDocument('journeys', { status: 'assigned', pickup_time: new Date(pickupTimeMs - 1) });
  return createAssignedJourney(owner, driver, { pickup_time: pickupTimeMs });
}

test('an invalid offer does not stop the expiry of another offer of its journey', async () => {
  const { id, offerIds } = await createOfferedJourney(owner, [driver]);
  await createInvalidDocument('offers', { journey_id: id, state: 'pending', expires_at: new Date(0) });
  await backdateOfferExpiry(offerIds[0]);

  await runScheduledFunction('expireOffers');

  expect((await readOffer(offerIds[0])).state).toBe('expired');
});

test("an invalid journey does not stop another journey's reminder", async () => {
  const token = await registerPushToken(driver);
  const journey = await createImminentJourneys();

  await runScheduledFunction('sendReminders');

  expect((await waitForPush(token, { type: 'reminder', journey_id: journey.id })).title).toBe('Pickup coming up');
});

test("an invalid journey and an invalid owner's profile do not stop another owner's alert", async () => {
  const token = await registerPushToken(owner);
  await createInvalidDocument('profiles', { role: 'owner', authorised: false });
  const journey = await createImminentJourneys();

  await runScheduledFunction('sendDispatchAlerts');

  const push = await waitForPush(token, { journey_id: journey.id }, "Driver hasn't started this trip");
  expect(push.data.type).toBe('dispatch');
});
