import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { launchSignedIn, openRow, openTab, pressButton, typeText } from '../../support/app';
import {
  advanceJourney,
  createAssignedJourney,
  createTestDrivers,
  createTestOwner,
  sendOperatorEvent,
} from '../../support/backend';

test('the thread follows a reassigned journey, and shows a delivered message once, followed by the reply', async () => {
  const [owner, [previousDriver, driver]] = await Promise.all([createTestOwner(), createTestDrivers(2)]);
  const { id: journey_id, version } = await createAssignedJourney(owner, previousDriver);
  const sendReply = (body) => sendOperatorEvent('message.received', { journey_id, message_id: randomUUID(), body });
  await sendReply('Terminal 3, not 5');
  await owner.call('reassignJourney', { journey_id, version, driver_id: driver.id });
  await advanceJourney(driver, journey_id, 'en_route_pickup');
  await launchSignedIn(driver);
  await openTab('Assigned');
  await openRow();

  await pressButton('Message, 1 unread');
  await typeText('Message to Amara', 'On my way');
  await pressButton('Send');
  await screen.findByLabelText(/^You: On my way, .*\d\d:\d\d$/);
  await sendReply('Thank you');

  await screen.findByLabelText(/^Amara: Thank you/);
  expect(screen.getAllByLabelText(/^(You|Amara): /).map(({ props }) => props['aria-label'])).toEqual([
    expect.stringContaining('Amara: Terminal 3, not 5'),
    expect.stringContaining('You: On my way'),
    expect.stringContaining('Amara: Thank you'),
  ]);
});
