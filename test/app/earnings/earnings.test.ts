import { screen } from '@testing-library/react-native';

import { launchSignedIn, openTab, pressButton, pressControl } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createTestDriver,
  createTestOwner,
  sendOperatorEvent,
} from '../../support/backend';

// The index check reads the query shapes that the emulator has served, so this runs the list, the totals and the filter.
test('a completed journey is listed, totalled, and found under Paid once the back office pays it', async () => {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  const journey = await createAcceptedJourney(owner, driver, { fare_minor: 12_500 });
  await launchSignedIn(driver);
  await openTab('Earnings');
  await screen.findByLabelText('This week, £0.00, 0 journeys');

  await advanceJourney(driver, journey.id, 'completed');
  await screen.findByLabelText(/£125\.00, Pending$/);
  await screen.findByLabelText('This month, £125.00, 1 journey');
  await pressButton(/^Filter by payment status/);
  await pressControl('radio', 'Paid');
  await screen.findByText('No paid earnings');
  await sendOperatorEvent('earning.updated', { journey_id: journey.id, payment_status: 'paid' });
  await pressButton(/£125\.00, Paid$/);

  expect(await screen.findByText(/^Your operator marked this as paid/)).toBeOnTheScreen();
});
