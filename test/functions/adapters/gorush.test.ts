import { createGorushSender } from '../../../functions/src/adapters/gorush';
import { startLocalGateway } from '../notifications/local-gateway';
import { startRecordingServer } from '../support/recording-server';

const PUSH = {
  token: 'ios-token',
  platform: 'ios',
  title: 'New offer: £125.00',
  body: 'The Savoy to Heathrow',
  target: { type: 'offer', offer_id: 'offer-1' },
  collapseId: 'journey-1',
  expiresAtMs: 4_000_000_000_500,
};
const ANDROID_PUSH = { ...PUSH, token: 'android-token', platform: 'android' };

let gateway;
beforeEach(async () => {
  gateway = await startLocalGateway();
});

test('a request is JSON with the bearer token', async () => {
  await gateway.sendPush([PUSH]);

  expect(gateway.requests).toMatchObject([
    { path: '/api/push', headers: { authorization: 'Bearer secret', 'content-type': 'application/json' } },
  ]);
});

test('an iOS notification has platform 1, the bundle id as its topic, and its expiration in seconds', async () => {
  await gateway.sendPush([PUSH]);

  expect(gateway.requests[0].notifications).toEqual([
    {
      notif_id: '0',
      tokens: ['ios-token'],
      platform: 1,
      title: PUSH.title,
      message: PUSH.body,
      data: PUSH.target,
      priority: 'high',
      topic: 'com.example.app',
      collapse_id: expect.any(String),
      expiration: 4_000_000_000,
      sound: 'default',
    },
  ]);
});

test('the longest journey ids have distinct collapse ids that APNs accepts', async () => {
  const pushes = ['a', 'b'].map((suffix) => ({ ...PUSH, collapseId: suffix.padStart(128, 'x') }));

  await gateway.sendPush(pushes);

  expect(new Set(gateway.pushes.map(({ collapseId }) => collapseId)).size).toBe(2);
});

test.each([
  ['offers', PUSH.target],
  ['journeys', { type: 'reminder', journey_id: 'journey-1' }],
])('an Android notification on the channel %s is data-only, and has no topic', async (channelId, target) => {
  await gateway.sendPush([{ ...ANDROID_PUSH, target }]);

  expect(gateway.requests[0].notifications).toEqual([
    {
      notif_id: '0',
      tokens: ['android-token'],
      platform: 2,
      priority: 'high',
      data: { ...target, title: PUSH.title, message: PUSH.body, channelId, tag: 'journey-1' },
      android: { priority: 'high', ttl: expect.stringMatching(/^\d+s$/) },
    },
  ]);
});

test('a request carries at most 100 notifications', async () => {
  await gateway.sendPush(Array(101).fill(PUSH));

  expect(gateway.requests.map(({ notifications }) => notifications.length).sort()).toEqual([1, 100]);
});

test.each([
  ['ios', 'unavailable', false],
  ['ios', 'unregistered', true],
  ['android', 'unavailable', false],
  ['android', 'unregistered', true],
])(
  'on %s, the failure "%s" in a 200 reply is reported for its own push',
  async (platform, failure, isTokenUnregistered) => {
    gateway.failuresByToken.set('second', failure);

    const failures = await gateway.sendPush(
      ['first', 'second', 'third'].map((token) => ({ ...PUSH, platform, token })),
    );

    expect(failures).toMatchObject([{ token: 'second', isTokenUnregistered }]);
  },
);

test('a push that gorush drops because its platform is disabled is a failure', async () => {
  gateway.disabledPlatforms.add('android');

  expect(await gateway.sendPush([PUSH, ANDROID_PUSH])).toEqual([
    { token: 'android-token', error: 'gorush has android.enabled set to false', isTokenUnregistered: false },
  ]);
});

test.each([
  ['an error status', 502, /status 502/],
  ["a 200 reply that is not gorush's", 200, /JSON/],
])('%s is a failure', async (_description, statusCode, errorPattern) => {
  const { url } = await startRecordingServer([statusCode]);

  const failures = await createGorushSender({ url, token: 'secret', iosBundleId: 'com.example.app' })([PUSH]);

  expect(failures).toEqual([
    { token: PUSH.token, error: expect.stringMatching(errorPattern), isTokenUnregistered: false },
  ]);
});
