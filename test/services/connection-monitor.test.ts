import { createConnectionMonitor } from '@/services/connection-monitor';

let dependencies, monitor;

beforeEach(() => {
  jest.useFakeTimers({ now: 1_000 });
  dependencies = {
    pingFunctions: jest.fn(async () => {}),
    pingFirestore: jest.fn(async () => {}),
    restartListeners: jest.fn(),
    isInForeground: jest.fn(() => true),
    getTime: () => Date.now(),
  };
  monitor = createConnectionMonitor(dependencies);
});

afterEach(() => jest.useRealTimers());

async function runCheck() {
  monitor.checkConnection();
  await jest.advanceTimersByTimeAsync(0);
}

test('a successful check sets the status and the last sync time', async () => {
  await runCheck();

  expect(monitor.store.getState()).toEqual({ status: 'online', lastSyncTimeMs: 1_000 });
});

test.each(['pingFunctions', 'pingFirestore'])(
  'a failed %s reports offline and keeps the last sync time',
  async (pingName) => {
    await runCheck();
    dependencies[pingName].mockRejectedValue(new Error('timeout'));

    await jest.advanceTimersByTimeAsync(20_000);

    expect(monitor.store.getState()).toEqual({ status: 'offline', lastSyncTimeMs: 1_000 });
  },
);

test('listeners restart once, when the server answers again', async () => {
  dependencies.pingFunctions.mockRejectedValue(new Error('timeout'));
  await runCheck();
  await jest.advanceTimersByTimeAsync(60_000);

  dependencies.pingFunctions.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(dependencies.restartListeners).toHaveBeenCalledTimes(1);
});

test('the late failure of a superseded check does not report offline', async () => {
  dependencies.pingFunctions.mockReturnValueOnce(new Promise((_resolve, reject) => setTimeout(reject, 10_000)));
  monitor.checkConnection();
  await monitor.reconnect();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(monitor.store.getState().status).toBe('online');
});

test('no periodic check runs in the background', async () => {
  await runCheck();
  dependencies.isInForeground.mockReturnValue(false);

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(dependencies.pingFunctions).toHaveBeenCalledTimes(1);
});

test('a stopped monitor leaves no timer', async () => {
  monitor.checkConnection();

  monitor.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
