import { createTestDriver, createTestOwner, readJourney } from '../support/backend';
import { createTrip, expectRefusal } from './support/call-fixtures';

let driver, journey;

beforeEach(async () => {
  ({ driver, journey } = await createTrip(await createTestOwner(), 'assigned'));
  await driver.call('requestReassignment', { journey_id: journey.id, reason: 'Flat tyre' });
});

test('a driver takes back a request, and the journey keeps its driver and version', async () => {
  await driver.call('withdrawReassignmentRequest', { journey_id: journey.id });

  expect(await readJourney(journey.id)).toMatchObject({
    reassignment_request: null,
    driver_id: driver.id,
    version: journey.version,
  });
});

test("another driver cannot take back the journey's request", async () => {
  const otherDriver = await createTestDriver();

  await expectRefusal(otherDriver.call('withdrawReassignmentRequest', { journey_id: journey.id }), 'not_assignee');
});
