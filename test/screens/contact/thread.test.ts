import { DAY_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { DEV_OPERATOR } from '../../../dev/config';
import { createRefusal, NOW_MS, pressButton, typeText } from '../../support/screens';
import { buildMessage, launchOnThread, sendMessage, updateJourney } from './contact-fixtures';

test('a message reads "Sending…" until the passenger channel has accepted it', async () => {
  const { server } = await launchOnThread();
  await sendMessage(' I am outside ');
  await screen.findByLabelText('You: I am outside, Sending…');
  const [{ message_id }] = server.callables.sendPassengerMessage.mock.lastCall;

  server.updateDocument(`messages/${message_id}`, { delivery_status: 'delivered' });

  expect(await screen.findByLabelText('You: I am outside, 09:00')).toBeOnTheScreen();
  expect(screen.getAllByText('I am outside')).toHaveLength(1);
});

test.each([
  [
    'a message that the server dropped',
    { sender: 'driver', delivery_status: 'dropped' },
    'You: Hi, 09:00 · May not have arrived',
  ],
  ["a previous driver's message", { sender: 'driver', driver_id: 'other' }, 'Previous driver: Hi, 09:00'],
  ['a reply to a previous driver', { driver_id: 'other' }, 'Amara: Hi, 09:00'],
  ['a reply of an earlier day', { sent_at: NOW_MS - DAY_MS }, 'Amara: Hi, Yesterday, 09:00'],
])('the thread labels %s', async (_description, fields, expectedLabel) => {
  await launchOnThread({ messages: [buildMessage({ body: 'Hi', ...fields })] });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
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

test('an open thread becomes read-only when the journey is cancelled', async () => {
  const { server } = await launchOnThread({ messages: [buildMessage()] });

  updateJourney(server, { status: 'cancelled' });

  expect(await screen.findByText('Messages are closed')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Amara: Terminal 3/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message to Amara')).not.toBeOnTheScreen();
});

test('with no passenger channel configured, a refused message offers "Call dispatch"', async () => {
  const { phone, server } = await launchOnThread();
  server.callables.sendPassengerMessage.mockRejectedValue(createRefusal('not_configured'));

  await sendMessage('I am outside');
  await pressButton('Call dispatch');

  expect(phone.linking.openUrl).toHaveBeenCalledWith(`tel:${DEV_OPERATOR.dispatch_phone}`);
});

test('a long thread shows its earlier messages on request', async () => {
  const messages = Array.from({ length: 31 }, (_, index) =>
    buildMessage({ sender: 'driver', body: `Text ${index}`, sent_at: NOW_MS + index }),
  );
  await launchOnThread({ messages });
  await screen.findByText('Text 30');
  expect(screen.queryByText('Text 0')).not.toBeOnTheScreen();

  await pressButton('Show earlier messages');

  expect(screen.getByText('Text 0')).toBeOnTheScreen();
});

test('a thread with an unreadable message shows the others, and a warning', async () => {
  await launchOnThread({ messages: [buildMessage(), buildMessage({ sender: 'unknown' })] });

  expect(await screen.findByText('Some messages may be missing')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Amara: Terminal 3/)).toBeOnTheScreen();
});
