import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getRuntime, pressButton, pressControl } from '../../support/app';
import { queryDocuments, readDocument } from '../../support/backend';
import {
  emitFixes,
  launchOnJourney,
  waitForPointLatitudes,
  waitForServerStatus,
  waitForTextRemoval,
} from '../trip/trip-actions';

afterEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));

test('check 4: Start trip opens the declaration, whose Submit needs all three boxes', async () => {
  const { journey, driver } = await launchOnJourney();

  await pressButton('Start trip');
  await screen.findByRole('heading', { name: 'Fitness declaration' });
  for (const statement of ['I am rested', 'I am not impaired by alcohol or drugs', 'I am fit to drive']) {
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    await pressControl('checkbox', statement);
  }
  await pressButton('Submit');

  await waitForServerStatus(journey.id, 'en_route_pickup');
  expect(await queryDocuments('fitnessDeclarations', { journey_id: journey.id })).toMatchObject([
    { driver_id: driver.id, rested: true, unimpaired: true, fit: true },
  ]);
});

test('check 5: en route, the only stage on offer is "Arrived at pickup"', async () => {
  await launchOnJourney({ status: 'en_route_pickup' });

  expect(screen.getByRole('button', { name: 'Arrived at pickup' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /on board|Complete|not at the pickup/i })).not.toBeOnTheScreen();
});

test('check 6: the points of airplane mode upload in order, and the counts match', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.setAirplaneMode(true);
  // As many points as two minutes give at one every 2 s.
  const latitudes = await emitFixes(phone, 60);
  await screen.findByText('60 unsent');

  phone.setAirplaneMode(false);

  await waitForTextRemoval(/unsent/);
  await waitForPointLatitudes(journey.id, latitudes);
  expect(phone.proxy.getRequestCount('ingestPoints')).toBe(2);
});

test('check 7: Complete stops tracking, records no later point and creates a pending earning', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'on_board' });
  // Offline, the queue shows what was recorded. The stub lets fixes arrive after the stop, as they can on a phone.
  phone.setAirplaneMode(true);
  const stopUpdates = jest.spyOn(phone.location, 'stopUpdates').mockResolvedValue();
  const latitudes = await emitFixes(phone, 3);

  await pressButton('Complete');
  await waitFor(() => expect(stopUpdates).toHaveBeenCalled());
  await emitFixes(phone, 3);

  expect(getRuntime(phone).trip.store.getState().unsentPointCount).toBe(3);
  phone.setAirplaneMode(false);
  await waitForPointLatitudes(journey.id, latitudes);
  expect(await readDocument(`earnings/${journey.id}`)).toMatchObject({
    payment_status: 'pending',
    amount_minor: 12_500,
  });
});

test('check 12: with reduced motion, the next stage fades in and does not slide', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await launchOnJourney({ status: 'en_route_pickup' });

  await pressButton('Arrived at pickup');

  await waitFor(() => {
    const { opacity, transform } = getAnimatedStyle(screen.getAllByTestId('stage-fill')[2]);
    expect({ opacity, transform }).toEqual({ opacity: 1, transform: undefined });
  });
});
