import { randomUUID } from 'node:crypto';

import { HOUR_MS, JourneySchema, MINUTE_MS, SECOND_MS } from '@landau/domain';
import * as v from 'valibot';

import { advanceJourney, createTestDriver, createTestOwner, readDocument, writeDocument } from '../support/backend';
import { buildPoint, createTrip, dispatchJourney, expectRefusal, queryByJourney } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

let driver, journey;
beforeEach(async () => {
  ({ driver, journey } = await createTrip(owner));
});

const ingestPoints = (points, user = driver) => user.call('ingestPoints', { points });
const readLivePosition = () => readDocument(`livePositions/${journey.id}`);

test('a full batch is stored, and its newest point becomes the live position', async () => {
  const points = Array.from({ length: 50 }, (_, index) =>
    buildPoint(journey, { recorded_at: journey.updated_at + 50 - index }),
  );

  await expect(ingestPoints(points)).resolves.toEqual({
    stored_count: 50,
    duplicate_count: 0,
    rejected_count: 0,
    ended_journey_ids: [],
  });

  expect(await queryByJourney('locationPoints', journey, { driver_id: driver.id })).toHaveLength(50);
  expect(await readLivePosition()).toEqual({
    ...points[0],
    id: journey.id,
    driver_id: driver.id,
    tracking_started_at: null,
  });
});

test('a batch of 51 points is refused', async () => {
  await expectRefusal(ingestPoints(Array(51).fill(buildPoint(journey))), 'invalid_request', { field: 'points' });
});

test('an empty batch succeeds', async () => {
  await expect(ingestPoints([])).resolves.toMatchObject({ stored_count: 0, rejected_count: 0 });
});

test('a duplicate id is ignored, within a batch and across batches', async () => {
  const point = buildPoint(journey);

  await expect(ingestPoints([point, point])).resolves.toMatchObject({ stored_count: 1, duplicate_count: 1 });
  await expect(ingestPoints([{ ...point, lat: 10 }])).resolves.toMatchObject({ stored_count: 0, duplicate_count: 1 });

  expect((await readDocument(`locationPoints/${point.id}`)).lat).toBe(point.lat);
});

test('malformed points are rejected without failing the batch', async () => {
  const malformedFields = [{ id: 'a/b' }, { lat: 91 }, { lng: '0' }, { accuracy_m: 101 }, { recorded_at: 1e18 }];
  const malformedPoints = [null, 'point', ...malformedFields.map((fields) => buildPoint(journey, fields))];

  const response = ingestPoints([...malformedPoints, buildPoint(journey, { speed_mps: null })]);

  await expect(response).resolves.toMatchObject({ stored_count: 1, rejected_count: 7 });
});

test("points from before the trip, or over 60 s ahead of the server's clock, are rejected", async () => {
  const offsetsMs = [-HOUR_MS, 59 * SECOND_MS, 5 * MINUTE_MS];

  const response = ingestPoints(
    offsetsMs.map((offsetMs) => buildPoint(journey, { recorded_at: Date.now() + offsetMs })),
  );

  await expect(response).resolves.toMatchObject({ stored_count: 1, rejected_count: 2 });
});

test("points for another driver's trip or an unknown journey are rejected, and those journeys reported as ended", async () => {
  const unknownJourney = { id: randomUUID() };

  const response = ingestPoints([buildPoint(journey), buildPoint(unknownJourney)], await createTestDriver());

  await expect(response).resolves.toMatchObject({
    rejected_count: 2,
    ended_journey_ids: [journey.id, unknownJourney.id],
  });
});

test('after completion, a late point of the trip is stored and a later one is rejected', async () => {
  const latePoint = buildPoint(journey);
  await advanceJourney(driver, journey.id, 'completed');

  const response = await ingestPoints([latePoint, buildPoint(journey)]);

  expect(response).toMatchObject({ stored_count: 1, rejected_count: 1, ended_journey_ids: [journey.id] });
  expect(await queryByJourney('locationPoints', journey)).toMatchObject([{ id: latePoint.id }]);
  expect(await readLivePosition()).toBeNull();
});

test("a previous driver's late point is stored, and does not become the live position", async () => {
  const latePoint = buildPoint(journey);
  const nextDriver = await createTestDriver();
  await dispatchJourney(owner, 'reassignJourney', journey, { driver_id: nextDriver.id, confirmation: 'REASSIGN' });
  await advanceJourney(nextDriver, journey.id, 'en_route_pickup');

  await expect(ingestPoints([latePoint])).resolves.toMatchObject({ stored_count: 1, ended_journey_ids: [journey.id] });
  expect(await readLivePosition()).toBeNull();
});

test('the live position only moves forward in time', async () => {
  const newerPoint = buildPoint(journey);
  await ingestPoints([newerPoint]);

  await ingestPoints([buildPoint(journey, { recorded_at: newerPoint.recorded_at - 1 })]);

  expect((await readLivePosition()).recorded_at).toBe(newerPoint.recorded_at);
});

test('an imported running trip, with none of the server-only fields, takes points and can be completed', async () => {
  const { id: _id, ...fields } = v.parse(JourneySchema, journey);
  const importedJourney = { id: randomUUID() };
  await writeDocument(`journeys/${importedJourney.id}`, { ...fields, pickup_time: new Date(), updated_at: new Date() });

  await expect(ingestPoints([buildPoint(importedJourney)])).resolves.toMatchObject({ stored_count: 1 });
  await expect(advanceJourney(driver, importedJourney.id, 'completed')).resolves.toMatchObject({ status: 'completed' });
});

test('a phone that another has taken over from is told to stop, and does not move the live position', async () => {
  const sendPoint = (lat, delayMs, tracking_started_at) =>
    driver.call('ingestPoints', {
      points: [buildPoint(journey, { lat, recorded_at: journey.updated_at + delayMs })],
      tracking_started_at,
    });
  await sendPoint(51, 10, journey.updated_at + 5);

  const response = await sendPoint(52, 20, journey.updated_at);

  expect(response.ended_journey_ids).toEqual([journey.id]);
  expect(await readLivePosition()).toMatchObject({ lat: 51 });
});
