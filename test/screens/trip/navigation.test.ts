import { parseCoordinates } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/screens';
import { launchOnJourney } from './stage-fixtures';

async function openPickupInWaze(phone) {
  await pressButton('Navigate to pickup');
  await pressButton('Waze');
  return phone.linking.openUrl.mock.lastCall[0];
}

test.each(['51.4700, -0.4543', '(51.47,-0.4543)', '51.47 -0.4543'])(
  'coordinates typed as %s open the same point',
  async (text) => {
    const { lat, lng } = parseCoordinates(text);
    const { phone } = await launchOnJourney({ fields: { pickup_lat: lat, pickup_lng: lng } });

    expect(await openPickupInWaze(phone)).toBe('waze://?ll=51.470000,-0.454300&navigate=yes');
  },
);

test('without coordinates, Navigate passes the whole address', async () => {
  const { phone } = await launchOnJourney({
    fields: { pickup_address: 'Café & Bar #3, Zürich', pickup_lat: null, pickup_lng: null },
  });

  expect(screen.getByText('Café & Bar #3')).toBeOnTheScreen();
  expect(await openPickupInWaze(phone)).toBe('waze://?q=Caf%C3%A9%20%26%20Bar%20%233%2C%20Z%C3%BCrich&navigate=yes');
});

test('after dispatch edits only the address, Navigate goes to the new address', async () => {
  const { phone, updateJourney } = await launchOnJourney({ fields: { pickup_address: 'Heathrow' } });

  updateJourney({ pickup_address: 'Gatwick', pickup_lat: null, pickup_lng: null });
  await screen.findByLabelText('Pickup: Gatwick');

  expect(await openPickupInWaze(phone)).toBe('waze://?q=Gatwick&navigate=yes');
});

test('an app that fails to open leaves the sheet open with an error', async () => {
  const { phone } = await launchOnJourney();
  phone.linking.openUrl.mockRejectedValue(new Error('No handler'));

  await openPickupInWaze(phone);

  expect(await screen.findByText('That app didn’t open. Try another one.')).toBeOnTheScreen();
});
