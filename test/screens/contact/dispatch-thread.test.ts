import { screen } from '@testing-library/react-native';

import { buildJourney, buildProfile, launchOnData, NOW_MS, pressButton } from '../../support/screens';
import { buildMessage } from './contact-fixtures';

/** Opens a completed journey as the owners' push for a passenger's message does. */
async function launchOnDispatchJourney(messages) {
  const phone = await launchOnData({
    profile: { role: 'owner' },
    profiles: [buildProfile({ id: 'driver', display_name: 'Anita Rao' })],
    journeys: [buildJourney({ id: 'journey', driver_id: 'driver', status: 'completed' })],
    messages,
  });
  phone.push.emitNotificationPress({ type: 'dispatch', journey_id: 'journey' });
  await screen.findByText('Amara Okafor');
  return phone;
}

test('a journey has no Messages card until its first message', async () => {
  const { server } = await launchOnDispatchJourney([]);
  expect(screen.queryByText('Messages')).not.toBeOnTheScreen();

  server.setDocuments({ messages: [buildMessage({ body: 'I left my bag' })] });

  expect(await screen.findByLabelText('Passenger: I left my bag, 09:00')).toBeOnTheScreen();
});

test("a driver's message has their name, and says when it was dropped", async () => {
  await launchOnDispatchJourney([
    buildMessage({ sender: 'driver', driver_id: 'driver', body: 'I am outside', delivery_status: 'dropped' }),
  ]);

  expect(await screen.findByLabelText('Anita Rao: I am outside, 09:00 · May not have arrived')).toBeOnTheScreen();
});

test('a long thread shows its earlier messages on request', async () => {
  await launchOnDispatchJourney(
    Array.from({ length: 6 }, (_, index) => buildMessage({ body: `Text ${index}`, sent_at: NOW_MS + index })),
  );
  await screen.findByText('Text 5');
  expect(screen.queryByText('Text 0')).not.toBeOnTheScreen();

  await pressButton('Show earlier messages');

  expect(screen.getByText('Text 0')).toBeOnTheScreen();
});
