import { screen, waitFor } from '@testing-library/react-native';

import { DEV_OPERATOR, DEV_RELAY_NUMBER } from '../../../dev/config';
import { getRuntime, pressButton, typeText, waitUntilOnline } from '../../support/app';
import { queryDocuments, sendOperatorEvent, waitUntil, writeDocuments } from '../../support/backend';
import { launchOnJourney, openJourney, waitForTextRemoval } from './trip-actions';

const { fetch: originalFetch } = globalThis;
afterEach(() => {
  globalThis.fetch = originalFetch;
});

async function sendMessage(text) {
  await typeText('Message to Amara', text);
  await pressButton('Send');
}

async function launchOnThread() {
  const scenario = await launchOnJourney({ status: 'en_route_pickup' });
  await pressButton('Message');
  await screen.findByText('No messages yet');
  return scenario;
}

test('before the trip starts, Call and Message are disabled with the reason', async () => {
  await launchOnJourney();

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
  expect(screen.getByText('Contact opens when you start the trip')).toBeOnTheScreen();
});

test('a completed journey has no Call or Message button', async () => {
  await launchOnJourney({ status: 'completed' });

  expect(screen.getByLabelText('Stage 5 of 5: Completed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Call|Message)$/ })).not.toBeOnTheScreen();
});

test('Call dials the relay number and its PIN', async () => {
  const { phone, driver, journey } = await launchOnJourney({ status: 'en_route_pickup' });
  const { pin } = await driver.call('getRelayNumber', { journey_id: journey.id });

  await pressButton('Call');

  await waitFor(() => expect(phone.linking.openUrl).toHaveBeenCalledWith(`tel:${DEV_RELAY_NUMBER},,${pin}`));
});

test('the thread shows a sent message once, followed by the reply', async () => {
  const { journey } = await launchOnThread();

  await sendMessage(' I am outside ');
  await waitUntil(async () => (await queryDocuments('messages', { journey_id: journey.id })).length === 1);
  await sendOperatorEvent('message.received', {
    journey_id: journey.id,
    message_id: `reply-${journey.id}`,
    body: 'Coming down',
  });

  await screen.findByLabelText(/^Amara: Coming down/);
  const bubbles = screen.getAllByLabelText(/^(You|Amara): /);
  expect(bubbles).toHaveLength(2);
  expect(bubbles[0]).toHaveAccessibleName(/^You: I am outside, \d\d:\d\d$/);
});

test('a message written offline stays as "Not sent" across a restart, and Retry sends it', async () => {
  const { phone, journey } = await launchOnThread();
  phone.setAirplaneMode(true);
  await sendMessage('I am outside');
  await screen.findByText('Not sent');
  await phone.killApp();
  phone.setAirplaneMode(false);
  phone.launchApp();
  await waitUntilOnline(phone);
  await openJourney();
  await screen.findByText('1 message not sent');
  await pressButton('Message');

  await pressButton('Retry: I am outside');

  await waitForTextRemoval(/Not sent|Sending/);
  expect(await queryDocuments('messages', { journey_id: journey.id })).toMatchObject([{ body: 'I am outside' }]);
});

test('typed text survives leaving the thread', async () => {
  await launchOnThread();
  await typeText('Message to Amara', 'Five minutes away');

  await pressButton('Back');
  await pressButton('Message');

  expect(await screen.findByLabelText('Message to Amara')).toHaveDisplayValue('Five minutes away');
});

test('a message over 500 characters cannot be sent, and says why', async () => {
  await launchOnThread();

  await typeText('Message to Amara', 'a'.repeat(501));

  expect(await screen.findByText('Use 500 characters or fewer. This has 501.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an open thread closes when the journey is cancelled', async () => {
  const { callAsOwner } = await launchOnThread();

  await callAsOwner('cancelJourney');

  expect(await screen.findByText('Messages are closed')).toBeOnTheScreen();
});

describe('when the operator has not configured passenger contact', () => {
  // The emulated functions always have a relay and a channel, so the refusal replaces the HTTP response.
  beforeEach(() => {
    const error = { status: 'FAILED_PRECONDITION', message: 'Not configured', details: { reason: 'not_configured' } };
    globalThis.fetch = async (url, options) =>
      /\/(getRelayNumber|sendPassengerMessage)$/.test(url)
        ? { status: 400, json: async () => ({ error }) }
        : originalFetch(url, options);
  });

  test('Call is replaced by "Call dispatch"', async () => {
    await launchOnJourney({ status: 'en_route_pickup' });

    await pressButton('Call');

    await screen.findByText(/hasn’t set this up/);
    expect(screen.queryByRole('button', { name: 'Call' })).not.toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Call dispatch' })).toHaveLength(2);
  });

  test('a refused message offers "Call dispatch"', async () => {
    const { phone } = await launchOnThread();

    await sendMessage('I am outside');
    await pressButton('Call dispatch');

    expect(phone.linking.openUrl).toHaveBeenCalledWith(`tel:${DEV_OPERATOR.dispatch_phone}`);
  });
});

test('a reply that arrives outside the thread gives a toast that opens it', async () => {
  const { journey, phone } = await launchOnJourney({ status: 'en_route_pickup' });
  // A finished check means that the thread's listener has its first snapshot.
  await getRuntime(phone).connection.restartCheck();

  await sendOperatorEvent('message.received', { journey_id: journey.id, message_id: journey.id, body: 'At door 4' });
  await pressButton('New message from your passenger. At door 4');

  expect(await screen.findByRole('heading', { name: 'Messages' })).toBeOnTheScreen();
});

test('a long thread shows its earlier messages on request', async () => {
  const { journey, driver } = await launchOnJourney({ status: 'en_route_pickup' });
  const thread = { journey_id: journey.id, driver_id: driver.id, sender: 'driver' };
  await writeDocuments(
    Array.from({ length: 31 }, (_, index) => [
      `messages/${journey.id}-${index}`,
      { ...thread, body: `Text ${index}`, sent_at: new Date(Date.now() + index) },
    ]),
  );
  await pressButton('Message');
  await screen.findByText('Text 30');
  expect(screen.queryByText('Text 0')).toBeNull();

  await pressButton('Show earlier messages');

  expect(screen.getByText('Text 0')).toBeOnTheScreen();
});
