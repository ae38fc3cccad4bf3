import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS, STAGES } from '@landau/domain';

import { FUNCTIONS_URL } from '../../dev/config';
import {
  advanceJourney,
  createAcceptedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestDrivers,
  createTestOwner,
  readDocument,
  sendOperatorEvent,
} from '../support/backend';
import {
  buildPoint,
  createTrip,
  dispatchJourney,
  queryByJourney,
  waitForPassengerEvents,
} from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

describe('receiveOperatorEvent', () => {
  test.each([
    ['a wrong signature', { secret: btoa('another secret') }],
    ['an old signature', { signedAtMs: Date.now() - HOUR_MS }],
  ])('answers 401 to %s', async (_description, options) => {
    expect((await sendOperatorEvent('relay.requested', { pin: '1' }, options)).status).toBe(401);
  });

  test('answers 401 to a request with no signature and no body', async () => {
    expect((await fetch(`${FUNCTIONS_URL}/receiveOperatorEvent`, { method: 'POST' })).status).toBe(401);
  });

  test.each([
    ['type', 'journey.deleted', {}],
    ['data.payment_status', 'earning.updated', { journey_id: 'journey', payment_status: 'refunded' }],
    ['data.body', 'message.received', { journey_id: 'journey', message_id: 'message', body: 'x'.repeat(501) }],
    ['data.pin', 'relay.requested', { pin: 'a/b' }],
  ])('answers 400 and names a malformed %s', async (field, type, data) => {
    expect(await sendOperatorEvent(type, data)).toEqual({
      status: 400,
      body: { error: expect.stringContaining(`${field}:`) },
    });
  });

  test('answers 400 to an event that is dated far in the future', async () => {
    const response = await sendOperatorEvent(
      'relay.requested',
      { pin: '1' },
      { occurredAtMs: Date.now() + 2 * DAY_MS },
    );

    expect(response.status).toBe(400);
  });

  test.each([
    ['earning.updated', { journey_id: randomUUID(), payment_status: 'paid' }],
    ['message.received', { journey_id: randomUUID(), message_id: randomUUID(), body: 'Hello' }],
    ['relay.requested', { pin: '1' }],
  ])('answers 404 to %s for an unknown journey or PIN', async (type, data) => {
    expect((await sendOperatorEvent(type, data)).status).toBe(404);
  });
});

describe('earning.updated', () => {
  function setPaymentStatus(journey, payment_status, occurredAtMs) {
    return sendOperatorEvent('earning.updated', { journey_id: journey.id, payment_status }, { occurredAtMs });
  }

  test('applies each newer event', async () => {
    const { journey } = await createTrip(owner, 'completed');

    await setPaymentStatus(journey, 'paid', Date.now() - MINUTE_MS);
    await setPaymentStatus(journey, 'disputed', Date.now());

    expect((await readDocument(`earnings/${journey.id}`)).payment_status).toBe('disputed');
  });

  test('acknowledges and ignores a repeated event and an older one', async () => {
    const { journey } = await createTrip(owner, 'completed');
    const paidAtMs = Date.now();
    await setPaymentStatus(journey, 'paid', paidAtMs);
    const earning = await readDocument(`earnings/${journey.id}`);

    expect((await setPaymentStatus(journey, 'paid', paidAtMs)).status).toBe(200);
    expect((await setPaymentStatus(journey, 'approved', paidAtMs - HOUR_MS)).status).toBe(200);

    expect(await readDocument(`earnings/${journey.id}`)).toEqual({ ...earning, payment_status: 'paid' });
  });
});

describe('the passenger channel', () => {
  async function waitForStatusChanges(journey, eventCount) {
    const events = await waitForPassengerEvents(journey, 'journey.status_changed', eventCount);
    return events.map(({ data }) => data).sort((first, second) => first.version - second.version);
  }

  test('receives each status from the first assignment on', async () => {
    const driver = await createTestDriver();
    const journey = await createAcceptedJourney(owner, driver);

    await advanceJourney(driver, journey.id, 'completed');

    expect(await waitForStatusChanges(journey, 5)).toEqual(
      STAGES.map((status, index) => ({
        journey_id: journey.id,
        status,
        driver_name: driver.displayName,
        version: 3 + index,
        passenger_phone: '+442079460018',
      })),
    );
  });

  test('is told of a change of driver, of no driver, and of a cancellation after that', async () => {
    const { driver, journey } = await createTrip(owner, 'assigned');
    const nextDriver = await createTestDriver();

    await dispatchJourney(owner, 'reassignJourney', journey, { driver_id: nextDriver.id });
    await dispatchJourney(owner, 'reassignJourney', journey, { driver_id: null, version: 3 });
    await dispatchJourney(owner, 'cancelJourney', journey, { version: 4 });

    expect(await waitForStatusChanges(journey, 4)).toMatchObject([
      { status: 'assigned', driver_name: driver.displayName },
      { status: 'assigned', driver_name: nextDriver.displayName },
      { status: 'offered', driver_name: null },
      { status: 'cancelled', driver_name: null },
    ]);
  });

  test('is not told of a journey that never had a driver', async () => {
    const journey = await createOfferedJourney(owner, await createTestDrivers(1));

    await dispatchJourney(owner, 'cancelJourney', journey);

    expect(await queryByJourney('passengerOutbox', journey)).toEqual([]);
  });

  test("receives only a batch's newest position, with an ISO 8601 time", async () => {
    const { driver, journey } = await createTrip(owner);
    const newestPoint = buildPoint(journey, { lat: 51.6, lng: -0.2 });

    await driver.call('ingestPoints', {
      points: [buildPoint(journey, { recorded_at: journey.updated_at }), newestPoint],
    });

    const events = await waitForPassengerEvents(journey, 'journey.location_updated');
    expect(events.map(({ data }) => data)).toEqual([
      {
        journey_id: journey.id,
        lat: 51.6,
        lng: -0.2,
        recorded_at: new Date(newestPoint.recorded_at).toISOString(),
        passenger_phone: '+442079460018',
      },
    ]);
  });
});
