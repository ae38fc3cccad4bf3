import { Webhook } from 'standardwebhooks';

import { createWebhookSender } from '../../../functions/src/adapters/webhooks';
import { startRecordingServer } from '../support/recording-server';

const SECRET = btoa('a secret for this test');
const EVENT = { id: 'event-1', type: 'message.sent', occurredAtMs: Date.UTC(2020, 0, 1), data: { body: 'Zürich 🚗' } };

test('an event of any age verifies as a Standard Webhook, and keeps its own time in the body', async () => {
  const { url, requests } = await startRecordingServer();

  await createWebhookSender({ url, secret: SECRET })(EVENT);

  const [{ body, headers }] = requests;
  expect(headers['webhook-id']).toBe('event-1');
  expect(new Webhook(SECRET).verify(body, headers)).toEqual({
    type: 'message.sent',
    timestamp: '2020-01-01T00:00:00.000Z',
    data: EVENT.data,
  });
});

test.each([302, 404, 500])('status %d is a failed delivery', async (statusCode) => {
  const { url } = await startRecordingServer([statusCode]);

  await expect(createWebhookSender({ url, secret: SECRET })(EVENT)).rejects.toThrow(`status ${statusCode}`);
});
