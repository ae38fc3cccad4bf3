import { HOUR_MS } from '@landau/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../support/app';
import { createAcceptedJourney, queryDocuments, readJourney } from '../../support/backend';
import {
  launchOnJourney,
  openJourney,
  readTripEvents,
  startTrip,
  STATEMENTS,
  waitForServerStatus,
  waitForTextRemoval,
} from './trip-actions';

test('Start trip opens the declaration, whose Submit is disabled until all three boxes are ticked', async () => {
  await launchOnJourney();

  await pressButton('Start trip');
  await screen.findByRole('heading', { name: 'Fitness declaration' });

  for (const statement of STATEMENTS) {
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    await pressControl('checkbox', statement);
  }
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('submitting the declaration stores it and starts the trip', async () => {
  const { phone, journey, driver } = await launchOnJourney();

  await startTrip(phone);

  await waitForServerStatus(journey.id, 'en_route_pickup');
  expect(await queryDocuments('fitnessDeclarations', { journey_id: journey.id })).toMatchObject([
    { driver_id: driver.id, rested: true, unimpaired: true, fit: true },
  ]);
});

test('en route, the only stage on offer is "Arrived at pickup"', async () => {
  await launchOnJourney({ status: 'en_route_pickup' });

  expect(screen.getByRole('button', { name: 'Arrived at pickup' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /on board|Complete|not at the pickup/i })).not.toBeOnTheScreen();
});

test('Start trip is disabled with the earliest time when the pickup is over 90 minutes away', async () => {
  await launchOnJourney({ fields: { pickup_time: Date.now() + 2 * HOUR_MS } });

  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  expect(screen.getByText(/^You can start (tomorrow )?at \d\d:\d\d$/)).toBeOnTheScreen();
});

test('Start trip is disabled while another trip is running', async () => {
  const { owner, driver } = await launchOnJourney({ status: 'on_board' });
  await createAcceptedJourney(owner, driver, { pickup_address: 'Canary Wharf' });

  await pressButton('Back');
  await openJourney('Assigned', /Canary Wharf/);

  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  expect(screen.getByText('Complete your current trip first.')).toBeOnTheScreen();
});

test('a double tap moves one stage, whether its second half lands before or after the label changes', async () => {
  const { journey } = await launchOnJourney({ status: 'en_route_pickup' });
  const button = screen.getByRole('button', { name: 'Arrived at pickup' });

  fireEvent.press(button);
  fireEvent.press(button);
  fireEvent.press(await screen.findByLabelText('Passenger on board'));

  await waitForTextRemoval(/not sent yet/);
  expect(await readTripEvents(journey.id)).toMatchObject([
    { to_status: 'en_route_pickup' },
    { to_status: 'arrived_pickup' },
  ]);
});

test('a confirmed step back returns the journey to en route', async () => {
  const { journey } = await launchOnJourney({ status: 'arrived_pickup' });

  await pressButton('I’m not at the pickup yet');
  await pressButton('Go back to En route');

  expect(await screen.findByLabelText('Stage 2 of 5: En route')).toBeOnTheScreen();
  await waitForServerStatus(journey.id, 'en_route_pickup');
});

test('an unconfirmed step back changes nothing', async () => {
  const { journey } = await launchOnJourney({ status: 'arrived_pickup' });

  await pressButton('I’m not at the pickup yet');
  await pressButton('Stay at Arrived');

  expect(await screen.findByLabelText('Stage 3 of 5: Arrived')).toBeOnTheScreen();
  expect(await readJourney(journey.id)).toMatchObject({ version: journey.version });
});

test('a stage that cannot be stored shows an error and leaves the stepper unchanged', async () => {
  const { phone } = await launchOnJourney({ status: 'en_route_pickup' });
  const { setItem } = phone.storage;
  phone.storage.setItem = (key, value) =>
    key.endsWith('/stages') ? Promise.reject(new Error('Disk full')) : setItem(key, value);

  await pressButton('Arrived at pickup');

  expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Stage 2 of 5: En route')).toBeOnTheScreen();
});
