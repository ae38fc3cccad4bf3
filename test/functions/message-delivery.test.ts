import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@landau/domain';

import { advanceJourney, createTestDriver, createTestOwner, readDocument, writeDocuments } from '../support/backend';
import { createTrip, dispatchJourney } from './support/call-fixtures';
import { buildLocalHandlers, readSnapshot } from './support/local-handlers';

let owner, driver, journey, sendPassengerEvent;
beforeAll(async () => {
  owner = await createTestOwner();
});
beforeEach(async () => {
  ({ driver, journey } = await createTrip(owner));
  sendPassengerEvent = jest.fn();
});

/** The job is stored outside `passengerOutbox`, where the emulator's own trigger would deliver it at once. */
async function createPendingMessage({ sentAtMs = Date.now(), fields = { delivery_status: 'pending' } } = {}) {
  const id = randomUUID();
  const body = 'I am outside';
  const sentAt = new Date(sentAtMs);
  const message = { journey_id: journey.id, driver_id: driver.id, sender: 'driver', body, sent_at: sentAt, ...fields };
  const job = {
    journey_id: journey.id,
    event: { type: 'message.sent', message_id: id, body },
    occurred_at: sentAt,
    expires_at: new Date(sentAtMs + DAY_MS),
  };
  await writeDocuments([
    [`messages/${id}`, message],
    [`untriggeredJobs/${id}`, job],
  ]);
  const snapshot = await readSnapshot(`untriggeredJobs/${id}`);

  return {
    runDelivery: () => buildLocalHandlers({ sendPassengerEvent }).runTrigger('deliverPassengerEvent', snapshot),
    readStatus: async () => (await readDocument(`messages/${id}`)).delivery_status,
  };
}

const cancelJourney = () => dispatchJourney(owner, 'cancelJourney', journey);
const completeJourney = () => advanceJourney(driver, journey.id, 'completed');
const reassignJourney = (driver_id) =>
  dispatchJourney(owner, 'reassignJourney', journey, { driver_id, confirmation: 'REASSIGN' });

async function startWithNextDriver() {
  const nextDriver = await createTestDriver();
  await reassignJourney(nextDriver.id);
  await advanceJourney(nextDriver, journey.id, 'en_route_pickup');
}

test('a message stays pending while the channel is down, and a retry delivers it', async () => {
  const { runDelivery, readStatus } = await createPendingMessage();
  sendPassengerEvent.mockRejectedValueOnce(new Error('status 503'));

  await expect(runDelivery()).rejects.toThrow('status 503');
  expect(await readStatus()).toBe('pending');
  await runDelivery();

  expect(await readStatus()).toBe('delivered');
});

test.each([
  ['a cancellation', cancelJourney],
  ["the next driver's start", startWithNextDriver],
  ['an undone start', () => reassignJourney(driver.id)],
  ["the driver's loss of access", () => owner.call('updateDriver', { driver_id: driver.id, authorised: false })],
])('a message is dropped after %s', async (_description, endContact) => {
  const { runDelivery, readStatus } = await createPendingMessage();
  await endContact();

  await runDelivery();

  expect(sendPassengerEvent).not.toHaveBeenCalled();
  expect(await readStatus()).toBe('dropped');
});

test('after Complete, a message is delivered only while it is under 5 minutes old', async () => {
  const recentMessage = await createPendingMessage();
  const staleMessage = await createPendingMessage({ sentAtMs: Date.now() - 5 * MINUTE_MS });
  await completeJourney();

  await recentMessage.runDelivery();
  await staleMessage.runDelivery();

  expect(sendPassengerEvent).toHaveBeenCalledTimes(1);
  expect([await recentMessage.readStatus(), await staleMessage.readStatus()]).toEqual(['delivered', 'dropped']);
});

test('a message whose job has expired is dropped', async () => {
  const { runDelivery, readStatus } = await createPendingMessage({ sentAtMs: Date.now() - DAY_MS });

  await runDelivery();

  expect(sendPassengerEvent).not.toHaveBeenCalled();
  expect(await readStatus()).toBe('dropped');
});

test('a repeated trigger after a cancellation leaves a delivered message delivered', async () => {
  const { runDelivery, readStatus } = await createPendingMessage();
  await runDelivery();
  await cancelJourney();

  await runDelivery();

  expect(sendPassengerEvent).toHaveBeenCalledTimes(1);
  expect(await readStatus()).toBe('delivered');
});

test('a message with no delivery_status is delivered', async () => {
  const { runDelivery, readStatus } = await createPendingMessage({ fields: {} });

  await runDelivery();

  expect(await readStatus()).toBe('delivered');
});
