import {
  buildStageRequest,
  createAssignedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestDrivers,
  createTestOwner,
  queryDocuments,
  readJourney,
} from '../support/backend';
import { collectOutcomes, createTrip, queryByJourney } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

test('of ten simultaneous accepts, one gets the journey and nine are told that it is unavailable', async () => {
  const drivers = await createTestDrivers(10);
  const journey = await createOfferedJourney(owner, drivers);

  const outcomes = await collectOutcomes(
    drivers.map((driver, index) => driver.call('acceptOffer', { offer_id: journey.offerIds[index] })),
  );

  expect(outcomes.toSorted()).toEqual([...Array(9).fill('offer_unavailable'), 'success']);
  expect((await readJourney(journey.id)).driver_id).toBe(drivers[outcomes.indexOf('success')].id);
  expect(await queryByJourney('statusEvents', journey, { to_status: 'assigned' })).toHaveLength(1);
});

test('of two simultaneous accepts of conflicting journeys by one driver, one is refused', async () => {
  const driver = await createTestDriver();
  const journeys = [await createOfferedJourney(owner, [driver]), await createOfferedJourney(owner, [driver])];

  const outcomes = await collectOutcomes(
    journeys.map(({ offerIds }) => driver.call('acceptOffer', { offer_id: offerIds[0] })),
  );

  expect(outcomes.sort()).toEqual(['schedule_conflict', 'success']);
  expect(await queryDocuments('journeys', { driver_id: driver.id })).toHaveLength(1);
});

test('of two simultaneous trip starts by one driver, one is refused', async () => {
  const driver = await createTestDriver();
  const journeys = [await createAssignedJourney(owner, driver), await createAssignedJourney(owner, driver)];

  const outcomes = await collectOutcomes(
    journeys.map((journey) => driver.call('changeStage', buildStageRequest(journey, 'en_route_pickup'))),
  );

  expect(outcomes.sort()).toEqual(['active_trip_exists', 'success']);
  expect(await queryDocuments('journeys', { driver_id: driver.id, status: 'en_route_pickup' })).toHaveLength(1);
});

test('a stage change that arrives twice at once succeeds twice and is applied once', async () => {
  const { driver, journey } = await createTrip(owner);
  const request = buildStageRequest(journey, 'arrived_pickup');

  const responses = await Promise.all([driver.call('changeStage', request), driver.call('changeStage', request)]);

  expect(responses).toEqual(Array(2).fill({ version: journey.version + 1 }));
  expect(await queryByJourney('statusEvents', journey, { to_status: 'arrived_pickup' })).toHaveLength(1);
});

test('of simultaneous completions by the driver and an owner, one is applied', async () => {
  const { driver, journey } = await createTrip(owner, 'on_board');

  const outcomes = await collectOutcomes(
    [driver, owner].map((user) => user.call('changeStage', buildStageRequest(journey, 'completed'))),
  );

  expect(outcomes.sort()).toEqual(['success', 'version_conflict']);
  expect(await queryByJourney('statusEvents', journey, { to_status: 'completed' })).toHaveLength(1);
});
