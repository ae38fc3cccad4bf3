import { MINUTE_MS } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createFakeDevice,
  createRefusal,
  getOperatorTime,
  NOW_MS,
  pressButton,
  pressControl,
} from '../../support/screens';
import { fillForm } from './form-actions';
import { captureRequest, createJourney, launchOnNewForm } from './form-fixtures';

test("the form sends what was typed, with the time in the operator's zone", async () => {
  const { server } = await launchOnNewForm({
    adapters: { device: createFakeDevice({ timeZone: 'America/New_York' }) },
  });
  await fillForm({
    'Pickup date': '2027-07-01',
    'Flight number': 'ba 178',
    'Name on the sign': ' Ms Okafor',
    'Fare in GBP': '£1,250.00',
  });
  await pressControl('radio', 'MPV');

  expect(await createJourney(server)).toMatchObject({
    journey_type: 'transfer',
    pickup_time: Date.parse('2027-07-01T17:30Z'),
    pickup_lat: null,
    flight_number: 'BA178',
    sign_name: 'Ms Okafor',
    fare_minor: 125_000,
    vehicle_class: 'MPV',
  });
});

test('a new journey opens, with an id that can be typed as a command-line value', async () => {
  const { server } = await launchOnNewForm();

  const { journey_id } = await captureRequest(server.callables.createJourney, 'Create journey');

  expect(journey_id).toMatch(/^[0-9A-Z]{12}$/);
  expect(await screen.findByText(`Journey ID: ${journey_id}`)).toBeOnTheScreen();
});

test('a transfer needs a destination, and an hourly hire does not', async () => {
  const { server } = await launchOnNewForm();
  await fillForm({ 'Destination address': '' });
  await pressButton('Create journey');
  await screen.findByText('Enter the destination address.');

  await pressControl('radio', 'Hourly hire');

  await waitFor(() => expect(screen.queryByText('Enter the destination address.')).not.toBeOnTheScreen());
  expect(await createJourney(server)).toMatchObject({ journey_type: 'hourly', dest_address: '' });
});

test('an invalid value gets its message beside the field, and the footer names the field', async () => {
  await launchOnNewForm();
  await fillForm({ 'Fare in GBP': '1.250' });

  await pressButton('Create journey');

  await screen.findByText('Not saved yet. Check “Fare in GBP”.');
  expect(screen.getByHintText(/thousands or decimals/)).toHaveAccessibleName('Fare in GBP');
});

test.each([
  ['7946', 'invalid', /isn’t a full phone number/],
  ['(773) 555-0123', 'missing_prefix', /needs its leading 0, and a foreign one \+/],
  ['020 7946 0018 x214', 'has_extension', /relay can’t dial an extension/],
])('phone %j, refused as %s, is marked with the cause and stays', async (text, phone_error, expectedMessage) => {
  const { server } = await launchOnNewForm();
  server.callables.createJourney.mockRejectedValue(
    createRefusal('invalid_request', { field: 'passenger_phone', phone_error }),
  );
  await fillForm({ 'Passenger phone': text });

  await pressButton('Create journey');

  expect(await screen.findByHintText(expectedMessage)).toHaveDisplayValue(text);
});

test('the form shows the name that the driver will see', async () => {
  await launchOnNewForm();
  expect(screen.getByText('The driver will see “Amara”')).toBeOnTheScreen();

  await fillForm({ 'Passenger name': 'The Patel family' });

  expect(screen.getByText('The driver will see “The Patel family”')).toBeOnTheScreen();
});

describe('the pickup time', () => {
  test('that happens twice is saved only after the owner chooses which', async () => {
    const { server } = await launchOnNewForm();
    await fillForm({ 'Pickup date': '2027-10-31', 'Pickup time': '01:30' });
    await pressButton('Create journey');
    await screen.findByText('Choose the first or the second.');

    await pressControl('radio', /^The second/);

    expect(await createJourney(server)).toMatchObject({ pickup_time: Date.parse('2027-10-31T01:30Z') });
  });

  test('00:15, entered at 01:54, asks whether tomorrow was meant', async () => {
    jest.setSystemTime(Date.parse('2027-01-08T01:54Z'));
    const { server } = await launchOnNewForm();
    await fillForm({ 'Pickup time': '00:15' });
    await screen.findByText('00:15 today was 1 h 39 min ago.');

    await pressButton('Yes, tomorrow');

    expect(screen.getByLabelText('Pickup date')).toHaveDisplayValue('2027-01-09');
    expect(await createJourney(server)).toMatchObject({ pickup_time: Date.parse('2027-01-09T00:15Z') });
  });

  test('that passes while the form is open is saved only after the owner confirms it', async () => {
    const { server } = await launchOnNewForm();
    await fillForm({ 'Pickup time': '08:46' });
    jest.setSystemTime(NOW_MS + 2 * MINUTE_MS);
    await pressButton('Create journey');
    await screen.findByText('This time has passed. Choose which day you meant.');

    await pressButton('No, today');

    expect(await createJourney(server)).toMatchObject({ pickup_time: getOperatorTime(0, '08:46') });
  });
});

describe('leaving with unsaved input', () => {
  test('Keep editing keeps it', async () => {
    await launchOnNewForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Passenger name')).toHaveDisplayValue('Amara Okafor');
  });

  test('Discard closes the form without saving', async () => {
    const { server } = await launchOnNewForm();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Dispatch' })).toBeOnTheScreen();
    expect(server.callables.createJourney).not.toHaveBeenCalled();
  });
});
