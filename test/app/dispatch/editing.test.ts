import { HOUR_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/app';
import { createAcceptedJourney, createTestDriver, createTestOwner, readJourney } from '../../support/backend';
import { fillForm, launchOnJourney } from './fixtures';

let owner;
let driver;
let journey;
let phone;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  journey = await createAcceptedJourney(owner, driver, {
    pickup_address: 'Heathrow',
    pickup_lat: 51.47,
    pickup_lng: -0.4543,
  });
  phone = await launchOnJourney(owner, journey);
  await pressButton('Edit');
});

async function saveJourney(buttonName = 'Save changes') {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Edit' });
  return readJourney(journey.id);
}

test('an address changed without its coordinates clears them', async () => {
  await fillForm({ 'Pickup address': 'Gatwick' });

  expect(screen.getByLabelText('Pickup coordinates')).toHaveDisplayValue('');
  expect(await saveJourney()).toMatchObject({
    pickup_address: 'Gatwick',
    pickup_lat: null,
    pickup_lng: null,
    dest_lat: journey.dest_lat,
  });
});

test('coordinates entered again with a corrected address are kept', async () => {
  await fillForm({ 'Pickup address': 'Heathrow Terminal 2', 'Pickup coordinates': '51.47 -0.4543' });

  expect(await saveJourney()).toMatchObject({ pickup_lat: 51.47, pickup_lng: -0.4543 });
});

test('a concurrent edit is shown, and both edits are kept', async () => {
  await fillForm({ Notes: 'Child seat' });
  await owner.call('updateJourney', {
    journey_id: journey.id,
    version: journey.version,
    journey_fields: { fare_minor: 14_000 },
  });

  await pressButton('Save changes');

  expect(await screen.findByText('£140.00 (was £125.00)')).toBeOnTheScreen();
  expect(await saveJourney('Save my changes')).toMatchObject({ notes: 'Child seat', fare_minor: 14_000 });
});

test('a value changed back after a lost response is saved', async () => {
  void phone.proxy.dropNextResponse('updateJourney');
  await fillForm({ 'Fare in GBP': '140' });
  await pressButton('Save changes');
  await screen.findByText(/couldn’t confirm that this was saved/);

  await fillForm({ 'Fare in GBP': '125' });
  await pressButton('Save changes');
  await screen.findByText('£140.00 (was £125.00)');

  expect(await saveJourney('Save my changes')).toMatchObject({ fare_minor: 12_500 });
});

test("a duration that conflicts with the driver's next journey is saved after confirmation", async () => {
  await createAcceptedJourney(owner, driver, { pickup_time: journey.pickup_time + 3 * HOUR_MS });
  await fillForm({ 'Duration in minutes': '170' });

  await pressButton('Save changes');

  expect(await saveJourney('Save anyway')).toMatchObject({ duration_minutes: 170 });
});

test('a journey cancelled meanwhile cannot be saved, and the input stays', async () => {
  await fillForm({ Notes: 'Child seat' });

  await owner.call('cancelJourney', { journey_id: journey.id, version: journey.version });

  await screen.findByText(/so it can’t be edited/);
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Child seat');
});
