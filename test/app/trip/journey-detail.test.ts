import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText } from '../../support/app';
import { readJourney } from '../../support/backend';
import { launchOnJourney } from './trip-actions';

const REQUEST_LABEL = 'I can’t do this one';
const REASON_LABEL = 'Why can’t you do it?';

test('the detail shows the fare, addresses, notes and only the first name of the passenger', async () => {
  await launchOnJourney({ fields: { notes: 'Two large cases' } });

  for (const text of [
    '£125.00',
    'The Savoy',
    'Heathrow Terminal 5',
    'Two large cases',
    'Amara',
    /^Pickup in 1 h 2\d min$/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Okafor/)).not.toBeOnTheScreen();
});

test('an edit shows as a notice until it is acknowledged', async () => {
  const { callAsOwner } = await launchOnJourney();
  const changeLabel = 'Fare changed from £125.00 to £140.00';

  await callAsOwner('updateJourney', { journey_fields: { fare_minor: 14_000 } });

  await screen.findByLabelText(changeLabel);
  await pressButton(/^Got it/);
  await waitFor(() => expect(screen.queryByLabelText(changeLabel)).not.toBeOnTheScreen());
});

test('a journey cancelled while open says so and loses its trip controls', async () => {
  const { callAsOwner } = await launchOnJourney({ status: 'en_route_pickup' });

  await callAsOwner('cancelJourney');
  await pressButton(/^Got it: Journey cancelled/);

  await screen.findByText(/^Dispatch cancelled this journey/);
  expect(screen.queryByRole('button', { name: /^(Arrived|Navigate|Message)/ })).not.toBeOnTheScreen();
});

test('a journey reassigned while open says so and hides its details', async () => {
  const { callAsOwner } = await launchOnJourney();

  await callAsOwner('reassignJourney', { driver_id: null });

  await screen.findByText('This journey is no longer yours');
  expect(screen.queryByText('Amara')).not.toBeOnTheScreen();
});

describe('asking for reassignment', () => {
  test('sends the reason, and the journey stays with the driver', async () => {
    const { journey, driver } = await launchOnJourney();

    await pressButton(REQUEST_LABEL);
    await typeText(REASON_LABEL, ' Flat tyre ');
    await pressButton('Send request');

    expect(await screen.findByText('Still yours until dispatch confirms')).toBeOnTheScreen();
    expect(await readJourney(journey.id)).toMatchObject({
      driver_id: driver.id,
      reassignment_request: { reason: 'Flat tyre' },
    });
  });

  test('requires a reason', async () => {
    await launchOnJourney();

    await pressButton(REQUEST_LABEL);
    await pressButton('Send request');

    expect(await screen.findByText('Give dispatch a reason.')).toBeOnTheScreen();
  });

  test('keeps the reason after a failed request', async () => {
    const { phone } = await launchOnJourney();
    await pressButton(REQUEST_LABEL);
    await typeText(REASON_LABEL, 'Flat tyre');
    phone.proxy.setMode('hang');

    await pressButton('Send request');
    phone.proxy.setMode('refuse');

    await screen.findByText(/couldn’t reach the server/);
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('Flat tyre');
  });

  test('is disabled offline, with the reason', async () => {
    const { phone } = await launchOnJourney();

    phone.setAirplaneMode(true);

    await screen.findByText('You need a connection to ask for reassignment');
    expect(screen.getByRole('button', { name: REQUEST_LABEL })).toBeDisabled();
  });

  test('is not offered once the passenger is on board', async () => {
    await launchOnJourney({ status: 'on_board' });

    expect(screen.queryByRole('button', { name: REQUEST_LABEL })).not.toBeOnTheScreen();
  });
});
