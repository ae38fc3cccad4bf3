import {
  advanceJourney,
  createAcceptedJourney,
  createTestDriver,
  createTestOwner,
  readDocument,
  readJourney,
} from '../support/backend';
import { buildPoint, createTrip, dispatchJourney, expectRefusal, queryByJourney } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

function requestReassignment(driver, journey) {
  return driver.call('requestReassignment', { journey_id: journey.id, reason: 'Flat tyre' });
}

function reassignJourney(journey, driver, confirmation) {
  return dispatchJourney(owner, 'reassignJourney', journey, { driver_id: driver?.id ?? null, confirmation });
}

async function readNoticeTypes(journey, driver) {
  const notices = await queryByJourney('changeNotices', journey, { driver_id: driver.id });
  return notices.map((notice) => notice.notice_type).sort();
}

describe('requestReassignment', () => {
  test('flags the journey, which keeps its driver and version', async () => {
    const { driver, journey } = await createTrip(owner, 'assigned');

    await requestReassignment(driver, journey);

    expect(await readJourney(journey.id)).toMatchObject({
      driver_id: driver.id,
      version: journey.version,
      reassignment_request: { reason: 'Flat tyre', requested_at: expect.any(Number) },
    });
  });

  test('writes nothing when it is repeated', async () => {
    const { driver, journey } = await createTrip(owner, 'assigned');
    await requestReassignment(driver, journey);
    const flaggedJourney = await readJourney(journey.id);

    await requestReassignment(driver, journey);

    expect(await readJourney(journey.id)).toEqual(flaggedJourney);
  });

  test('stays open during the trip, and is cleared at completion', async () => {
    const { driver, journey } = await createTrip(owner, 'assigned');
    await requestReassignment(driver, journey);

    expect((await advanceJourney(driver, journey.id, 'on_board')).reassignment_request).not.toBeNull();
    expect((await advanceJourney(driver, journey.id, 'completed')).reassignment_request).toBeNull();
  });

  test('refuses another driver', async () => {
    const { journey } = await createTrip(owner, 'assigned');

    await expectRefusal(requestReassignment(await createTestDriver(), journey), 'not_assignee');
  });

  test('is refused once the passenger is on board', async () => {
    const { driver, journey } = await createTrip(owner, 'on_board');

    await expectRefusal(requestReassignment(driver, journey), 'status_not_allowed');
  });
});

describe('reassignJourney', () => {
  test('moves a journey, clears the request and notifies both drivers', async () => {
    const { driver, journey } = await createTrip(owner, 'assigned');
    const nextDriver = await createTestDriver();
    await requestReassignment(driver, journey);

    await expect(reassignJourney(journey, nextDriver)).resolves.toEqual({ version: journey.version + 1 });

    expect(await readJourney(journey.id)).toMatchObject({ driver_id: nextDriver.id, reassignment_request: null });
    expect(await readNoticeTypes(journey, driver)).toEqual(['assigned', 'removed']);
    expect(await readNoticeTypes(journey, nextDriver)).toEqual(['assigned']);
  });

  test('with no driver sets the status to offered', async () => {
    const { journey } = await createTrip(owner, 'assigned');

    await reassignJourney(journey, null);

    expect(await readJourney(journey.id)).toMatchObject({ status: 'offered', driver_id: null });
  });

  test.each(['en_route_pickup', 'arrived_pickup'])('from %s needs the typed confirmation', async (status) => {
    const { journey } = await createTrip(owner, status);
    const nextDriver = await createTestDriver();

    await expectRefusal(reassignJourney(journey, nextDriver, 'yes'), 'confirmation_required');
    await reassignJourney(journey, nextDriver, 'Reassign ');

    expect(await readJourney(journey.id)).toMatchObject({ status: 'assigned', driver_id: nextDriver.id });
  });

  test('to the same driver undoes the start of the trip', async () => {
    const { driver, journey } = await createTrip(owner);
    await driver.call('ingestPoints', { points: [buildPoint(journey)] });

    await reassignJourney(journey, driver, 'REASSIGN');

    expect(await readJourney(journey.id)).toMatchObject({ status: 'assigned', driver_id: driver.id });
    expect(await readDocument(`livePositions/${journey.id}`)).toBeNull();
    expect(await readNoticeTypes(journey, driver)).toEqual(['assigned', 'assigned']);
  });

  test('to the same driver dismisses a request, with one notice however often it is repeated', async () => {
    const driver = await createTestDriver();
    const journey = await createAcceptedJourney(owner, driver);
    await requestReassignment(driver, journey);

    await reassignJourney(journey, driver);
    await reassignJourney(journey, driver);

    expect(await readJourney(journey.id)).toMatchObject({ version: journey.version, reassignment_request: null });
    expect(await readNoticeTypes(journey, driver)).toEqual(['assigned']);
  });

  test.each([undefined, 'REASSIGN'])(
    'dismisses a request on a running trip, which keeps running, with confirmation %s',
    async (confirmation) => {
      const { driver, journey } = await createTrip(owner);
      await driver.call('ingestPoints', { points: [buildPoint(journey)] });
      await requestReassignment(driver, journey);

      await expect(reassignJourney(journey, driver, confirmation)).resolves.toEqual({ version: journey.version });

      expect(await readJourney(journey.id)).toMatchObject({ status: 'en_route_pickup', reassignment_request: null });
      expect(await readDocument(`livePositions/${journey.id}`)).not.toBeNull();
      expect(await queryByJourney('changeNotices', journey, { cause: 'request_declined' })).toHaveLength(1);
    },
  );

  test('dismisses a request without a new confirmation of the conflicts that the driver already has', async () => {
    const { driver, journey } = await createTrip(owner, 'assigned');
    await createAcceptedJourney(owner, driver);
    await requestReassignment(driver, journey);

    await expect(reassignJourney(journey, driver)).resolves.toEqual({ version: journey.version });
  });

  test('does not stop a running trip when a dismissal is repeated', async () => {
    const { driver, journey } = await createTrip(owner);
    await requestReassignment(driver, journey);
    await reassignJourney(journey, driver);

    await expectRefusal(reassignJourney(journey, driver), 'confirmation_required');
  });

  test('to the calling owner leaves only the former driver a notice to acknowledge', async () => {
    const drivingOwner = await createTestOwner();
    const driver = await createTestDriver();
    const journey = await createAcceptedJourney(owner, driver);

    await dispatchJourney(drivingOwner, 'reassignJourney', journey, { driver_id: drivingOwner.id });

    expect(await readNoticeTypes(journey, drivingOwner)).toEqual(['assigned']);
    const notices = await queryByJourney('changeNotices', journey);
    expect(notices.filter((notice) => notice.acknowledged_at === null)).toMatchObject([{ driver_id: driver.id }]);
  });

  test('refuses a repeat as a version conflict', async () => {
    const { journey } = await createTrip(owner, 'assigned');
    await reassignJourney(journey, null);

    await expectRefusal(reassignJourney(journey, null), 'version_conflict');
  });

  test('is refused once the passenger is on board', async () => {
    const { journey } = await createTrip(owner, 'on_board');

    await expectRefusal(reassignJourney(journey, await createTestDriver(), 'REASSIGN'), 'status_not_allowed');
  });

  test('refuses a driver who is not authorised before it asks for confirmation', async () => {
    const { journey } = await createTrip(owner);

    await expectRefusal(
      reassignJourney(journey, await createTestDriver({ authorised: false })),
      'driver_not_authorised',
    );
  });
});
