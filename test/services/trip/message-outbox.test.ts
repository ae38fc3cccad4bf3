import { setImmediate } from 'node:timers/promises';

import { ConnectionError } from '@/api-client/errors';
import { createMessageOutbox } from '@/services/trip/message-outbox';

import { buildJourney } from '../../support/documents';
import { createMemoryStorage } from '../../support/fake-platform';

function createOutbox(storage, call) {
  const context = {
    userId: 'driver-1',
    storage,
    clock: { getTime: () => 1000 },
    callFunction: call,
    signal: new AbortController().signal,
  };
  return createMessageOutbox(context, { store: { getState: () => ({ status: 'online' }) } });
}

const sendHangingRequest = () => new Promise(() => {});

test('a retry repeats the id of the failed request', async () => {
  const call = jest.fn().mockRejectedValueOnce(new ConnectionError('Response lost'));
  const outbox = createOutbox(createMemoryStorage(), call);
  await outbox.addMessage(buildJourney(), 'I am outside');
  await setImmediate();

  await outbox.retryMessage(outbox.store.getState()[0]);

  expect(call.mock.calls[1]).toEqual(call.mock.calls[0]);
  expect(outbox.store.getState()).toMatchObject([{ status: 'sent' }]);
});

test('a message that was in flight at a restart has an unknown outcome, and is not sent again', async () => {
  const storage = createMemoryStorage();
  await createOutbox(storage, sendHangingRequest).addMessage(buildJourney(), 'I am outside');
  const call = jest.fn();
  const outbox = createOutbox(storage, call);

  await outbox.store.loadState();

  expect(outbox.store.getState()).toMatchObject([{ body: 'I am outside', status: 'failed', isOutcomeUnknown: true }]);
  expect(call).not.toHaveBeenCalled();
});

test('a failed read does not overwrite the stored messages', async () => {
  const storage = createMemoryStorage();
  await createOutbox(storage, sendHangingRequest).addMessage(buildJourney(), 'First');
  const outbox = createOutbox(storage, sendHangingRequest);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('getItem failed'));
  await expect(outbox.store.loadState()).rejects.toThrow('getItem failed');

  await outbox.addMessage(buildJourney(), 'Second');

  expect(outbox.store.getState()).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});
