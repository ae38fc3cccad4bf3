import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { advanceTime, buildJourney, launchOnData, pressButton, typeText, USER_ID } from '../../support/screens';

export function buildMessage(overrides) {
  return {
    id: randomUUID(),
    journey_id: 'journey',
    driver_id: USER_ID,
    sender: 'passenger',
    body: 'Terminal 3, not 5',
    sent_at: Date.now(),
    ...overrides,
  };
}

/** Stores a `sendPassengerMessage` request as the function does. */
export function storeDriverMessage(server, { message_id, journey_id, body }) {
  server.setDocuments({
    messages: [buildMessage({ id: message_id, journey_id, body, sender: 'driver', delivery_status: 'pending' })],
  });
}

export async function openJourney(phone, journeyId = 'journey') {
  phone.push.emitNotificationPress({ type: 'journey', journey_id: journeyId });
  await advanceTime();
  await screen.findByRole('heading', { name: 'Journey' });
}

/** Opens the detail of a journey at `status`, whose id is `journey`. */
export async function launchOnJourney({ status = 'en_route_pickup', ...data } = {}) {
  const phone = await launchOnData({ journeys: [buildJourney({ id: 'journey', status })], ...data });
  const { server } = phone;
  server.callables.sendPassengerMessage.mockImplementation(async (request) => storeDriverMessage(server, request));
  await openJourney(phone);
  return { phone, server };
}

export async function launchOnThread(options) {
  const scenario = await launchOnJourney(options);
  await pressButton(/^Message/);
  await screen.findByLabelText('Message to Amara');
  return scenario;
}

export async function sendMessage(text) {
  await typeText('Message to Amara', text);
  await pressButton('Send');
}

export function updateJourney(server, changes) {
  const { version } = server.getDocument('journeys/journey');
  server.updateDocument('journeys/journey', { ...changes, version: version + 1 });
}

export async function restartApp(phone) {
  await phone.killApp();
  phone.launchApp();
  await screen.findByLabelText('Job lists');
}

export function getStoredValue(phone, name) {
  return JSON.parse(phone.storage.entries.get(`landau/users/${USER_ID}/${name}`)).value;
}
