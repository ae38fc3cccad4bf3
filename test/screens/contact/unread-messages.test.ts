import { MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { advanceTime, buildJourney, NOW_MS, pressButton } from '../../support/screens';
import {
  buildMessage,
  getStoredValue,
  launchOnJourney,
  launchOnThread,
  openJourney,
  restartApp,
  updateJourney,
} from './contact-fixtures';

const findButton = (name) => screen.findByRole('button', { name });

test('a message written before Start is counted on Message from Start on', async () => {
  const messages = [buildMessage({ driver_id: null }), buildMessage({ sender: 'driver', driver_id: 'other' })];
  const { server } = await launchOnJourney({ status: 'assigned', messages });
  expect(await findButton('Message')).toBeDisabled();

  updateJourney(server, { status: 'en_route_pickup' });

  expect(await findButton('Message, 1 unread')).toBeEnabled();
});

test('a reply that arrives outside the thread gives a toast that opens it', async () => {
  const { server } = await launchOnJourney();

  server.setDocuments({ messages: [buildMessage({ body: 'At door 4' })] });
  await pressButton('New message from Amara. At door 4');

  expect(await screen.findByLabelText(/^Amara: At door 4/)).toBeOnTheScreen();
});

test('a reply stays off the name sign, which faces the public, and is counted', async () => {
  const { server } = await launchOnJourney();
  updateJourney(server, { sign_name: 'Ms Okafor' });
  await pressButton('Name sign');
  await screen.findByRole('heading', { name: 'Ms Okafor' });

  server.setDocuments({ messages: [buildMessage({ body: 'At door 4' })] });
  await advanceTime(1000);

  expect(screen.queryByText('At door 4')).not.toBeOnTheScreen();
  await pressButton('Close');
  expect(await findButton('Message, 1 unread')).toBeOnTheScreen();
});

test('a reply that arrives in the open thread gives no toast and no count', async () => {
  const { server } = await launchOnThread();

  server.setDocuments({ messages: [buildMessage()] });
  await screen.findByLabelText(/^Amara: Terminal 3/);
  await pressButton('Back');

  expect(await findButton('Message')).toBeOnTheScreen();
  expect(screen.queryByText('New message from Amara')).not.toBeOnTheScreen();
});

test('a reply stays unread when the thread is open and the app is in the background', async () => {
  const { phone, server } = await launchOnThread();
  phone.lifecycle.setIsInForeground(false);
  server.setDocuments({ messages: [buildMessage()] });
  await screen.findByLabelText(/^Amara: Terminal 3/);
  await advanceTime();

  await restartApp(phone);
  phone.lifecycle.setIsInForeground(true);
  await openJourney(phone);

  expect(await findButton('Message, 1 unread')).toBeOnTheScreen();
});

test('a delayed reply is unread although it is older than one that was read', async () => {
  const { server } = await launchOnThread({ messages: [buildMessage()] });
  await pressButton('Back');

  server.setDocuments({ messages: [buildMessage({ sent_at: NOW_MS - MINUTE_MS })] });

  expect(await findButton('Message, 1 unread')).toBeOnTheScreen();
});

test.each([
  ['online', false],
  ['offline', true],
])('the count and the thread survive a restart %s', async (_description, isOffline) => {
  const { phone, server } = await launchOnThread({ messages: [buildMessage()] });
  await pressButton('Back');
  server.setDocuments({ messages: [buildMessage({ body: 'At door 4' }), buildMessage({ body: 'Red coat' })] });
  await findButton('Message, 2 unread');

  phone.setAirplaneMode(isOffline);
  await restartApp(phone);
  await openJourney(phone);
  await pressButton('Message, 2 unread');

  expect(await screen.findByLabelText(/^Amara: At door 4/)).toBeOnTheScreen();
});

describe('on the next trip', () => {
  async function startNextTrip(messages) {
    const { phone, server } = await launchOnThread({ messages: [buildMessage()] });
    updateJourney(server, { status: 'completed' });
    server.setDocuments({ journeys: [buildJourney({ id: 'next', status: 'en_route_pickup' })], messages });
    return phone;
  }

  test("the stored thread and read ids replace the previous trip's", async () => {
    const phone = await startNextTrip([buildMessage({ id: 'next-message', journey_id: 'next' })]);
    await openJourney(phone, 'next');

    await pressButton('Message, 1 unread');
    await advanceTime();

    expect(getStoredValue(phone, 'trip/read-message-ids')).toEqual(['next-message']);
    expect(getStoredValue(phone, 'screen-data').messages).toMatchObject([{ id: 'next-message' }]);
  });

  test("the previous trip's stored thread is not shown offline", async () => {
    const phone = await startNextTrip([]);
    phone.setAirplaneMode(true);
    await openJourney(phone, 'next');

    await pressButton('Message');

    expect(await screen.findByText('It will load when you are back online.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Amara: /)).not.toBeOnTheScreen();
  });
});
