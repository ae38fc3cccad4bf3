import { screen, waitFor } from '@testing-library/react-native';

import { ConnectionError } from '@/api-client/errors';

import { advanceTime, NOW_MS, pressButton, USER_ID } from '../../support/screens';
import {
  getStoredValue,
  launchOnJourney,
  launchOnThread,
  openJourney,
  restartApp,
  sendMessage,
  storeDriverMessage,
  updateJourney,
} from './contact-fixtures';

async function launchWithFailedMessage(options) {
  const scenario = await launchOnThread(options);
  scenario.phone.setAirplaneMode(true);
  await sendMessage('I am outside');
  await screen.findByText('Not sent');
  return scenario;
}

async function launchWithLostResponse() {
  const { phone, server } = await launchOnThread();
  server.callables.sendPassengerMessage.mockImplementation(async (request) => {
    phone.setAirplaneMode(true);
    storeDriverMessage(server, request);
    throw new ConnectionError('Response lost');
  });
  await sendMessage('I am outside');
  await screen.findByText('May not have arrived');
  return { phone, server };
}

function waitForEmptyOutbox(phone) {
  return waitFor(() => expect(getStoredValue(phone, 'trip/messages')).toEqual([]));
}

describe('during the trip', () => {
  test('a message written offline stays as "Not sent" across a restart, and Retry sends it', async () => {
    const { phone, server } = await launchWithFailedMessage();
    phone.setAirplaneMode(false);
    await restartApp(phone);
    await openJourney(phone);
    await screen.findByText('1 message not sent');
    await pressButton('Message');

    await pressButton('Retry: I am outside');

    await waitForEmptyOutbox(phone);
    expect(server.callables.sendPassengerMessage.mock.calls).toMatchObject([[{ body: 'I am outside' }]]);
  });

  test('Discard removes a failed message', async () => {
    const { phone } = await launchWithFailedMessage();

    await pressButton('Discard: I am outside');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    await waitForEmptyOutbox(phone);
  });
});

describe('after the trip has ended', () => {
  test.each([
    ['completed', { status: 'completed' }],
    ['cancelled', { status: 'cancelled' }],
    ['reassigned', { status: 'assigned', driver_id: 'other' }],
  ])('Jobs lists the failed message of a %s journey across a restart, until Discard', async (_description, changes) => {
    const { phone, server } = await launchWithFailedMessage();
    updateJourney(server, changes);
    phone.setAirplaneMode(false);
    await restartApp(phone);

    await pressButton('1 message not sent');
    await screen.findByText('Today, 09:00 · The Savoy to Heathrow Terminal 5');
    await pressButton('Discard: I am outside');

    await waitForEmptyOutbox(phone);
    expect(screen.queryByText('1 message not sent')).not.toBeOnTheScreen();
    expect(server.callables.sendPassengerMessage).not.toHaveBeenCalled();
  });

  test('a trip that was completed offline counts as ended', async () => {
    await launchWithFailedMessage({ status: 'on_board' });
    await pressButton('Back');

    await pressButton('Complete');
    await screen.findByText('Journey completed');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: '1 message not sent' })).toBeOnTheScreen();
  });

  test('the open thread offers Discard and no Retry', async () => {
    const { phone, server } = await launchWithFailedMessage();

    updateJourney(server, { status: 'cancelled' });
    phone.setAirplaneMode(false);

    await screen.findByText('Messages are closed');
    expect(screen.getByRole('button', { name: 'Discard: I am outside' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
  });

  test('the open thread of a reassigned journey still counts its failed message', async () => {
    const { phone, server } = await launchWithFailedMessage();

    updateJourney(server, { status: 'assigned', driver_id: 'other' });
    phone.setAirplaneMode(false);

    expect(await screen.findByRole('button', { name: '1 message not sent' })).toBeOnTheScreen();
  });

  test('a failed message that was stored with no route is listed', async () => {
    const { phone } = await launchOnJourney({ status: 'completed' });
    const value = [{ id: 'message', journey_id: 'journey', body: 'I am outside', sent_at: NOW_MS, status: 'failed' }];
    await phone.storage.setItem(`landau/users/${USER_ID}/trip/messages`, JSON.stringify({ format_version: 1, value }));

    await restartApp(phone);
    await pressButton('1 message not sent');

    expect(await screen.findByText('I am outside')).toBeOnTheScreen();
  });

  test('a message whose response was lost is not reported as unsent', async () => {
    const { phone, server } = await launchWithLostResponse();
    await phone.killApp();
    updateJourney(server, { status: 'completed' });

    phone.setAirplaneMode(false);
    await restartApp(phone);

    await waitForEmptyOutbox(phone);
  });

  test('a message whose response was lost is not reported as unsent when the rules deny its thread', async () => {
    const { phone, server } = await launchWithLostResponse();
    updateJourney(server, { status: 'assigned', driver_id: 'other' });
    server.failListeners('messages', 'permission-denied');

    phone.setAirplaneMode(false);

    expect(await screen.findByRole('button', { name: '1 message may not have arrived' })).toBeOnTheScreen();
  });

  test('a confirmed message leaves the outbox when the rules deny its thread', async () => {
    const { phone, server } = await launchOnThread();
    server.callables.sendPassengerMessage.mockResolvedValue(null);
    await sendMessage('I am outside');
    await advanceTime();
    expect(getStoredValue(phone, 'trip/messages')).toMatchObject([{ status: 'sent' }]);

    updateJourney(server, { status: 'assigned', driver_id: 'other' });
    server.failListeners('messages', 'permission-denied');

    await waitForEmptyOutbox(phone);
  });
});
