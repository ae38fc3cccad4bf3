import {
  createOfferedJourney,
  createTestDriver,
  createTestDrivers,
  createTestJourney,
  createTestOwner,
  readDocument,
  readJourney,
} from '../support/backend';
import {
  buildPoint,
  createTrip,
  dispatchJourney,
  expectRefusal,
  queryByJourney,
  readOffer,
} from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

describe('assignJourney', () => {
  const assignJourney = (journey, driver) => dispatchJourney(owner, 'assignJourney', journey, { driver_id: driver.id });

  test('assigns an offered journey, withdraws every offer and writes a notice', async () => {
    const drivers = await createTestDrivers(2);
    const journey = await createOfferedJourney(owner, drivers);

    await expect(assignJourney(journey, drivers[0])).resolves.toEqual({ version: 3 });

    expect(await readJourney(journey.id)).toMatchObject({ status: 'assigned', driver_id: drivers[0].id });
    expect(await queryByJourney('offers', journey, { withdrawal_reason: 'assigned_directly' })).toMatchObject([
      { driver_id: drivers[0].id },
    ]);
    expect(await queryByJourney('offers', journey, { withdrawal_reason: 'journey_assigned' })).toMatchObject([
      { driver_id: drivers[1].id },
    ]);
    expect(await queryByJourney('changeNotices', journey)).toMatchObject([
      { notice_type: 'assigned', driver_id: drivers[0].id, changes: [] },
    ]);
  });

  test('refuses a repeat as a version conflict', async () => {
    const [journey, driver] = await Promise.all([createTestJourney(owner), createTestDriver()]);
    await assignJourney(journey, driver);

    await expectRefusal(assignJourney(journey, driver), 'version_conflict');
  });

  test('refuses a journey that has a driver', async () => {
    const { journey } = await createTrip(owner, 'assigned');

    await expectRefusal(assignJourney(journey, await createTestDriver()), 'status_not_allowed');
  });

  test('refuses a driver who is not authorised', async () => {
    const driver = await createTestDriver({ authorised: false });

    await expectRefusal(assignJourney(await createTestJourney(owner), driver), 'driver_not_authorised');
  });
});

describe('cancelJourney', () => {
  const cancelJourney = (journey) => dispatchJourney(owner, 'cancelJourney', journey);

  test('withdraws the pending offers', async () => {
    const journey = await createOfferedJourney(owner, await createTestDrivers(1));

    await cancelJourney(journey);

    expect(await readOffer(journey.offerIds[0])).toMatchObject({
      state: 'withdrawn',
      withdrawal_reason: 'journey_cancelled',
    });
  });

  test('ends a running trip, keeps its driver and writes a notice', async () => {
    const { driver, journey } = await createTrip(owner);
    await driver.call('ingestPoints', { points: [buildPoint(journey)] });
    await driver.call('requestReassignment', { journey_id: journey.id, reason: 'Flat tyre' });

    await cancelJourney(journey);

    expect(await readJourney(journey.id)).toMatchObject({
      status: 'cancelled',
      driver_id: driver.id,
      reassignment_request: null,
    });
    expect(await readDocument(`livePositions/${journey.id}`)).toBeNull();
    expect(await queryByJourney('changeNotices', journey, { notice_type: 'cancelled' })).toMatchObject([
      { driver_id: driver.id },
    ]);
  });

  test('refuses a repeat as a version conflict', async () => {
    const journey = await createTestJourney(owner);
    await cancelJourney(journey);

    await expectRefusal(cancelJourney(journey), 'version_conflict');
  });

  test('refuses a completed journey', async () => {
    await expectRefusal(cancelJourney((await createTrip(owner, 'completed')).journey), 'status_not_allowed');
  });
});

describe('deleteJourney', () => {
  test('deletes a draft and its phone number', async () => {
    const { id } = await createTestJourney(owner);

    await owner.call('deleteJourney', { journey_id: id });

    expect(await readJourney(id)).toBeNull();
    expect(await readDocument(`journeyContacts/${id}`)).toBeNull();
  });

  test('refuses a journey that has been offered', async () => {
    const { id } = await createOfferedJourney(owner, await createTestDrivers(1));

    await expectRefusal(owner.call('deleteJourney', { journey_id: id }), 'status_not_allowed');
  });
});
