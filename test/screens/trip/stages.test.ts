import { HOUR_MS } from '@landau/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildJourney, pressButton } from '../../support/screens';
import { getSentStages, launchOnJourney, openJourney } from './stage-fixtures';

test('Start trip is disabled with the earliest time when the pickup is over 90 minutes away', async () => {
  await launchOnJourney({ fields: { pickup_time: Date.now() + 2 * HOUR_MS } });

  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  expect(screen.getByText('You can start at 09:30')).toBeOnTheScreen();
});

test('Start trip is disabled while another trip is running', async () => {
  const { phone } = await launchOnJourney({ status: 'on_board' });
  phone.server.setDocuments({ journeys: [buildJourney({ pickup_address: 'Canary Wharf' })] });

  await pressButton('Back');
  await openJourney(/Canary Wharf/);

  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  expect(screen.getByText('Complete your current trip first.')).toBeOnTheScreen();
});

test('a double tap moves one stage, whether its second half lands before or after the label changes', async () => {
  const { phone } = await launchOnJourney({ status: 'en_route_pickup' });
  await advanceTime(1000);
  const button = screen.getByRole('button', { name: 'Arrived at pickup' });

  fireEvent.press(button);
  fireEvent.press(button);
  fireEvent.press(await screen.findByLabelText('Passenger on board'));

  await advanceTime(1000);
  expect(getSentStages(phone)).toEqual(['arrived_pickup']);
});

describe('Complete', () => {
  test('ignores a tap 0.85 s after "Passenger on board"', async () => {
    const { phone } = await launchOnJourney({ status: 'arrived_pickup' });
    await pressButton('Passenger on board');

    await advanceTime(850);
    fireEvent.press(screen.getByRole('button', { name: 'Complete' }));

    await advanceTime(5000);
    expect(getSentStages(phone)).toEqual(['on_board']);
  });

  test.each([
    ['the driver', () => pressButton('Passenger on board')],
    ['dispatch', ({ updateJourney }) => updateJourney({ status: 'on_board' })],
  ])('is disabled for 2 s after %s marks the passenger on board', async (_name, markOnBoard) => {
    await markOnBoard(await launchOnJourney({ status: 'arrived_pickup' }));
    await screen.findByRole('button', { name: 'Complete' });

    await advanceTime(1800);
    expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();

    expect(await screen.findByRole('button', { name: 'Complete', disabled: false }, { timeout: 400 })).toBeEnabled();
  });

  test('is enabled at once on a journey that opens with its passenger on board', async () => {
    await launchOnJourney({ status: 'on_board' });

    expect(screen.getByRole('button', { name: 'Complete' })).toBeEnabled();
  });
});

test('a confirmed step back returns the journey to en route', async () => {
  const { phone } = await launchOnJourney({ status: 'arrived_pickup' });

  await pressButton('I’m not at the pickup yet');
  await pressButton('Go back to En route');

  expect(await screen.findByLabelText('Stage 2 of 5: En route')).toBeOnTheScreen();
  expect(getSentStages(phone)).toEqual(['en_route_pickup']);
});

test('an unconfirmed step back changes nothing', async () => {
  const { phone } = await launchOnJourney({ status: 'arrived_pickup' });

  await pressButton('I’m not at the pickup yet');
  await pressButton('Stay at Arrived');

  expect(await screen.findByLabelText('Stage 3 of 5: Arrived')).toBeOnTheScreen();
  expect(getSentStages(phone)).toEqual([]);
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
