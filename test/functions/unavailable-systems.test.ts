import { randomUUID } from 'node:crypto';

import { DEV_WEBHOOK_SECRET } from '../../dev/config';
import { createWebhookSender } from '../../functions/src/adapters/webhooks';
import { buildStageRequest, createTestDriver, createTestOwner, readDocument, writeDocument } from '../support/backend';
import { buildPoint, createTrip, expectRefusal, queryByJourney } from './support/call-fixtures';
import { buildLocalHandlers, readSnapshot } from './support/local-handlers';
import { startRecordingServer } from './support/recording-server';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

describe('with no optional system configured', () => {
  const { call } = buildLocalHandlers({ sendPush: null, sendPassengerEvent: null, relayNumber: null });

  test.each(['setPushToken', 'getRelayNumber', 'sendPassengerMessage'])('%s is refused', async (name) => {
    const { driver, journey } = await createTrip(owner);
    const request = {
      journey_id: journey.id,
      message_id: randomUUID(),
      body: 'Hello',
      token: 'token',
      platform: 'ios',
    };

    await expectRefusal(call(driver, name, request), 'not_configured');
  });

  test('a push token can still be cleared', async () => {
    const driver = await createTestDriver({ push_token: randomUUID(), push_platform: 'ios' });

    await call(driver, 'setPushToken', { token: null });

    expect((await readDocument(`profiles/${driver.id}`)).push_token).toBeNull();
  });
});

describe('with a passenger channel that is down', () => {
  let channel, runTrigger;
  beforeEach(async () => {
    channel = await startRecordingServer([503]);
    ({ runTrigger } = buildChannelHandlers());
  });

  function buildChannelHandlers() {
    return buildLocalHandlers({
      sendPassengerEvent: createWebhookSender({ url: channel.url, secret: DEV_WEBHOOK_SECRET }),
    });
  }

  async function createOutboxJob() {
    const { journey } = await createTrip(owner, 'assigned');
    const [job] = await queryByJourney('passengerOutbox', journey);
    return `passengerOutbox/${job.id}`;
  }

  test("a driver's calls succeed without contacting it", async () => {
    const { driver, journey } = await createTrip(owner);
    const { call } = buildChannelHandlers();

    await call(driver, 'changeStage', buildStageRequest(journey, 'arrived_pickup'));
    await call(driver, 'ingestPoints', { points: [buildPoint(journey)] });
    await call(driver, 'sendPassengerMessage', { journey_id: journey.id, message_id: randomUUID(), body: 'Hello' });

    expect(channel.requests).toEqual([]);
  });

  test('the trigger fails, and its retry sends the same event under the same id', async () => {
    const snapshot = await readSnapshot(await createOutboxJob());

    await expect(runTrigger('deliverPassengerEvent', snapshot)).rejects.toThrow('status 503');
    await runTrigger('deliverPassengerEvent', snapshot);

    const [failedRequest, retriedRequest] = channel.requests;
    expect(retriedRequest).toMatchObject({
      body: failedRequest.body,
      headers: { 'webhook-id': failedRequest.headers['webhook-id'] },
    });
  });

  test('retries end when the event expires', async () => {
    const jobPath = await createOutboxJob();
    await writeDocument(jobPath, { expires_at: new Date() });

    await runTrigger('deliverPassengerEvent', await readSnapshot(jobPath));

    expect(channel.requests).toEqual([]);
  });

  test('a job that fails its schema is not retried', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const jobPath = await createOutboxJob();
    await writeDocument(jobPath, { event: { type: 'unknown' } });

    await expect(runTrigger('deliverPassengerEvent', await readSnapshot(jobPath))).resolves.toBeUndefined();
  });

  test('a delayed trigger does not send a position that has been replaced', async () => {
    const { driver, journey } = await createTrip(owner);
    await driver.call('ingestPoints', { points: [buildPoint(journey)] });
    const staleSnapshot = await readSnapshot(`livePositions/${journey.id}`);
    await driver.call('ingestPoints', { points: [buildPoint(journey)] });

    await runTrigger('deliverLivePosition', { after: staleSnapshot });

    expect(channel.requests).toEqual([]);
  });
});
