import { createListenerRegistry } from '@/api-client/listener-registry';
import { createPendingOffersQuery } from '@/api-client/queries/offers';
import { createQueryClient } from '@/api-client/query-client';

import { advanceTime, installFakeTimers } from '../support/fake-timers';

const query = createPendingOffersQuery('driver');

let api, stopListener, abortController, queryClient, onStreamInterrupted, registry;

installFakeTimers();
beforeEach(() => {
  stopListener = jest.fn();
  api = { startListener: jest.fn(() => stopListener), resetFirestore: jest.fn() };
  abortController = new AbortController();
  queryClient = createQueryClient();
  onStreamInterrupted = jest.fn();
  registry = createListenerRegistry({ api, queryClient, signal: abortController.signal, onStreamInterrupted });
});

const getObserver = () => api.startListener.mock.lastCall[1];
const getResult = () => queryClient.getQueryData([query.key]);
const emitSnapshot = (data, flags) =>
  getObserver().onSnapshot({ data, isFromCache: false, isIncomplete: false, ...flags });
const denyListener = () => getObserver().onError(Object.assign(new Error(), { code: 'permission-denied' }));

test('subscribers share one listener, which stops with the last of them', () => {
  const [releaseFirst, releaseSecond] = [registry.retainListener(query), registry.retainListener(query)];

  releaseFirst();
  expect(stopListener).not.toHaveBeenCalled();
  releaseSecond();

  expect(api.startListener).toHaveBeenCalledTimes(1);
  expect(stopListener).toHaveBeenCalledTimes(1);
});

test("a snapshot from the SDK's cache does not replace stored data", () => {
  registry.setData(query, ['stored']);
  registry.retainListener(query);

  emitSnapshot([], { isFromCache: true });

  expect(getResult()).toEqual({ data: ['stored'] });
});

test('a fall back to the cache reports the interruption once', () => {
  registry.retainListener(query);
  emitSnapshot(['offer']);

  emitSnapshot(['offer'], { isFromCache: true });
  emitSnapshot(['offer'], { isFromCache: true });

  expect(onStreamInterrupted).toHaveBeenCalledTimes(1);
});

test('an incomplete snapshot delivers the valid documents, and marks the result', () => {
  registry.retainListener(query);

  emitSnapshot(['valid'], { isIncomplete: true });

  expect(getResult()).toEqual({ data: ['valid'], error: 'incomplete' });
});

test('a failed listener keeps its data, and recovers on a retry', async () => {
  registry.retainListener(query);
  emitSnapshot(['old']);

  denyListener();
  expect(getResult()).toEqual({ data: ['old'], error: 'denied' });
  await advanceTime(1000);
  emitSnapshot(['new']);

  expect(api.startListener).toHaveBeenCalledTimes(2);
  expect(getResult()).toEqual({ data: ['new'] });
});

test('a restart subscribes again on a new Firestore instance', () => {
  registry.retainListener(query);

  registry.restartListeners();

  expect(api.resetFirestore.mock.invocationCallOrder[0]).toBeLessThan(api.startListener.mock.invocationCallOrder[1]);
});

test('after the abort, a release leaves the data that another subscriber reads', () => {
  const releaseFirst = registry.retainListener(query);
  registry.retainListener(query);
  emitSnapshot(['offer']);

  abortController.abort();
  releaseFirst();

  expect(registry.getData(query)).toEqual(['offer']);
});

test('after the abort, nothing starts a listener', async () => {
  registry.retainListener(query);
  denyListener();

  abortController.abort();
  registry.retainListener(createPendingOffersQuery('other'));
  await advanceTime(60_000);

  expect(api.startListener).toHaveBeenCalledTimes(1);
});
