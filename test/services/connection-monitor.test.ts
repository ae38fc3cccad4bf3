import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@landau/domain';

import { advanceTime, installFakeTimers, NOW_MS } from '../support/fake-timers';
import { getRuntime, signInOnData } from '../support/phone';

const TIMEOUT = new Error('timeout');

let phone, api, getServerTime;

installFakeTimers();
beforeEach(async () => {
  phone = await signInOnData();
  ({ api } = phone.server);
  ({ getServerTime } = phone.server.callables);
  await advanceTime();
});

const getState = () => getRuntime(phone).connection.store.getState();

test('a successful check sets the status and the last sync time', () => {
  expect(getState()).toEqual({ status: 'online', lastSyncTimeMs: NOW_MS });
});

test.each(['getServerTime', 'pingFirestore'])(
  'a failed %s reports offline and keeps the last sync time',
  async (name) => {
    ({ getServerTime, ...api })[name].mockRejectedValue(TIMEOUT);

    await advanceTime(20 * SECOND_MS);

    expect(getState()).toEqual({ status: 'offline', lastSyncTimeMs: NOW_MS });
  },
);

test('a return to the foreground keeps a stream that answers', async () => {
  phone.returnToForeground();
  await advanceTime();

  expect(api.pingFirestore).toHaveBeenCalledTimes(2);
  expect(api.resetFirestore).not.toHaveBeenCalled();
});

test('a return to the foreground replaces a stalled stream, without reporting offline', async () => {
  const statuses = [];
  getRuntime(phone).connection.store.subscribe(({ status }) => statuses.push(status));
  api.pingFirestore.mockRejectedValueOnce(TIMEOUT);

  phone.returnToForeground();
  await advanceTime();

  expect(api.resetFirestore).toHaveBeenCalledTimes(1);
  expect(statuses).toEqual(['online']);
});

test('the listeners do not restart while the functions are unreachable', async () => {
  phone.server.setIsReachable(false);

  await advanceTime(5 * MINUTE_MS);

  expect(api.resetFirestore).not.toHaveBeenCalled();
});

test('the late failure of a superseded check does not report offline', async () => {
  getServerTime.mockReturnValueOnce(new Promise((_resolve, reject) => setTimeout(reject, 10 * SECOND_MS)));
  const { connection } = getRuntime(phone);
  connection.checkConnection();
  await connection.restartCheck();

  await advanceTime(10 * SECOND_MS);

  expect(getState().status).toBe('online');
});

test('no periodic check runs in the background', async () => {
  phone.lifecycle.setIsInForeground(false);

  await advanceTime(HOUR_MS);

  expect(getServerTime).toHaveBeenCalledTimes(1);
});

test('stopped services leave no timer', async () => {
  getRuntime(phone).stopServices();
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});
