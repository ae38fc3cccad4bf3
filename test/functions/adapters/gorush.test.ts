import { createGorushSender } from '../../../functions/src/adapters/gorush';
import { startRecordingServer } from '../support/recording-server';

const PUSH = {
  token: 'device-token',
  platform: 'ios',
  title: 'New offer: £125.00',
  body: 'The Savoy to Heathrow',
  target: { type: 'offer', offer_id: 'offer-1' },
  collapseId: 'job-1',
  expiresAtMs: 4_000_000_000_500,
};

async function sendPushes(pushes, statusCodes) {
  const gateway = await startRecordingServer(statusCodes);
  await createGorushSender({ url: `${gateway.url}/api/push`, token: 'secret', iosBundleId: 'com.example.app' })(pushes);
  return gateway.requests.map((request) => ({ ...request, ...JSON.parse(request.body) }));
}

test('a request is JSON with the bearer token', async () => {
  expect(await sendPushes([PUSH])).toMatchObject([
    { path: '/api/push', headers: { authorization: 'Bearer secret', 'content-type': 'application/json' } },
  ]);
});

test('an iOS notification has platform 1, the bundle id as its topic, and its expiration in seconds', async () => {
  const [{ notifications }] = await sendPushes([PUSH]);

  expect(notifications).toEqual([
    {
      tokens: ['device-token'],
      platform: 1,
      title: PUSH.title,
      message: PUSH.body,
      data: PUSH.target,
      priority: 'high',
      topic: 'com.example.app',
      collapse_id: 'job-1',
      expiration: 4_000_000_000,
      sound: 'default',
    },
  ]);
});

test.each([
  ['offers', PUSH.target],
  ['journeys', { type: 'reminder', journey_id: 'journey-1' }],
])('an Android notification on the channel %s has platform 2 and no topic', async (channelId, target) => {
  const [{ notifications }] = await sendPushes([{ ...PUSH, platform: 'android', target }]);

  expect(notifications[0]).toMatchObject({
    platform: 2,
    data: target,
    android: { ttl: expect.stringMatching(/^\d+s$/), notification: { channel_id: channelId } },
  });
  expect(notifications[0]).not.toHaveProperty('topic');
});

test('a request carries at most 100 notifications', async () => {
  const requests = await sendPushes(Array(101).fill(PUSH));

  expect(requests.map(({ notifications }) => notifications.length)).toEqual([100, 1]);
});

test('an error status from the gateway rejects', async () => {
  await expect(sendPushes([PUSH], [502])).rejects.toThrow('status 502');
});
