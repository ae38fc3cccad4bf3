import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ConnectionError } from '@/api-client/errors';

import { pressButton } from '../../support/screens';
import { fillForm, pastePosition } from './form-actions';
import { createJourney, launchOnNewForm } from './form-fixtures';

const savedAddresses = [
  { id: 'savoy', address: 'The Savoy, Strand', lat: 51.5104, lng: -0.1204, last_used_at: 1 },
  { id: 'terminal-5', address: 'Heathrow Terminal 5', lat: 51.4723, lng: -0.4887, last_used_at: 2 },
  { id: 'terminal-2', address: 'Heathrow Terminal 2', last_used_at: 3 },
];

const listSuggestionLabels = () => screen.queryAllByLabelText(/^Use /).map(({ props }) => props.accessibilityLabel);

async function selectSuggestion(label, text) {
  await fillForm({ [label]: text });
  await pressButton(/^Use /);
}

describe('suggestions', () => {
  test('match what is typed, the most recently used first', async () => {
    await launchOnNewForm({ savedAddresses });

    await fillForm({ 'Pickup address': 'term heath' });

    expect(listSuggestionLabels()).toEqual([
      'Use Heathrow Terminal 2',
      'Use Heathrow Terminal 5, with its map position',
    ]);
  });

  test('with the whole phrase precede more recent ones that only have its words', async () => {
    await launchOnNewForm({
      savedAddresses: [...savedAddresses, { id: 'cargo', address: 'Cargo Terminal, TW6 2GW', last_used_at: 4 }],
    });

    await fillForm({ 'Pickup address': 'terminal 2' });

    expect(listSuggestionLabels()).toEqual(['Use Heathrow Terminal 2', 'Use Cargo Terminal, TW6 2GW']);
  });

  test('come from the 500 most recent addresses', async () => {
    const recentAddresses = Array.from({ length: 498 }, (_, index) => ({
      id: String(index),
      address: `${index} Mill Lane`,
      last_used_at: 10 + index,
    }));
    await launchOnNewForm({ savedAddresses: [...savedAddresses, ...recentAddresses] });

    await fillForm({ 'Pickup address': 'Savoy', 'Destination address': 'Terminal 5' });

    expect(listSuggestionLabels()).toEqual(['Use Heathrow Terminal 5, with its map position']);
  });

  test('fill in the address and its coordinates when chosen, and then close', async () => {
    const { server } = await launchOnNewForm({ savedAddresses });

    await selectSuggestion('Pickup address', 'sav');

    expect(listSuggestionLabels()).toEqual([]);
    expect(await createJourney(server)).toMatchObject({
      pickup_address: 'The Savoy, Strand',
      pickup_lat: 51.5104,
      pickup_lng: -0.1204,
    });
  });

  test('fill in nothing unchosen, even for the exact text', async () => {
    const { server } = await launchOnNewForm({ savedAddresses });

    await fillForm({ 'Pickup address': 'The Savoy, Strand' });

    expect(await createJourney(server)).toMatchObject({ pickup_lat: null, pickup_lng: null });
  });

  test('without coordinates do not inherit those of the previous choice', async () => {
    const { server } = await launchOnNewForm({ savedAddresses });
    await selectSuggestion('Pickup address', 'terminal 5');

    await selectSuggestion('Pickup address', 'terminal 2');

    expect(await createJourney(server)).toMatchObject({ pickup_address: 'Heathrow Terminal 2', pickup_lat: null });
  });

  test('can be removed, also after a failed attempt', async () => {
    const { server } = await launchOnNewForm({ savedAddresses });
    server.callables.deleteSavedAddress
      .mockRejectedValueOnce(new ConnectionError('deleteSavedAddress: timeout'))
      .mockImplementation(async ({ address_id }) => server.deleteDocument(`savedAddresses/${address_id}`));
    await fillForm({ 'Pickup address': 'Heathrow' });
    await pressButton('Remove suggestion Heathrow Terminal 5');
    await pressButton('Remove');
    await screen.findByText(/try again/i);

    await pressButton('Remove');

    await waitFor(() => expect(listSuggestionLabels()).toEqual(['Use Heathrow Terminal 2']));
  });

  test('that cannot be loaded say so', async () => {
    const { server } = await launchOnNewForm();
    await pressButton('Back');
    await pressButton('Discard');
    server.setIsReachable(false);
    await pressButton('New journey');
    act(() => server.failListeners('savedAddresses', 'permission-denied'));

    await fillForm({ 'Pickup address': 'Heathrow' });

    expect(await screen.findByText(/Suggestions couldn’t be loaded/)).toBeOnTheScreen();
  });
});

test("with both positions, the duration has the operator's estimate as a hint", async () => {
  await launchOnNewForm({ savedAddresses, operator: { drive_minutes_per_10_km: 40 } });
  await selectSuggestion('Pickup address', 'savoy');
  expect(screen.queryByText(/estimated from the distance/)).toBeNull();

  await selectSuggestion('Destination address', 'terminal 5');

  expect(screen.getByText('About 65 minutes’ drive, estimated from the distance')).toBeOnTheScreen();
});

describe('a map position', () => {
  test('can be pasted with minutes and seconds', async () => {
    const { server } = await launchOnNewForm();

    await pastePosition('destination', `51°28'12.1"N 0°27'15.5"W`);

    expect(await screen.findByText('Map position set')).toBeOnTheScreen();
    expect(await createJourney(server)).toMatchObject({ pickup_lat: null, dest_lat: 51.47003, dest_lng: -0.45431 });
  });

  test.each([
    ['https://maps.app.goo.gl/AbC123', /doesn’t contain a position. Open it, touch and hold/],
    ['Heathrow', /latitude then longitude/],
  ])('%j is refused with what to do, and stays', async (text, expectedMessage) => {
    await launchOnNewForm();

    await pastePosition('pickup', text);

    expect(await screen.findByHintText(expectedMessage)).toHaveDisplayValue(text);
  });

  test('set before its address belongs to the first address entered, and to no later one', async () => {
    await launchOnNewForm();
    await fillForm({ 'Pickup address': '' });
    await pastePosition('pickup', '51.47, -0.4543');
    await fillForm({ 'Pickup address': 'Heathrow' });
    fireEvent(screen.getByLabelText('Pickup address'), 'blur');
    await screen.findByText('Map position set');

    await fillForm({ 'Pickup address': 'Gatwick' });

    expect(screen.getByText(/Map position cleared/)).toBeOnTheScreen();
  });

  test.each([
    ['Swap, destination', { dest_lat: 51.47, dest_lng: -0.4543 }],
    ['Both are right', { dest_lat: -0.4543, dest_lng: 51.47 }],
  ])('over 1,000 km from the other end is saved only after %j', async (buttonName, expectedFields) => {
    const { server } = await launchOnNewForm({ savedAddresses });
    await selectSuggestion('Pickup address', 'savoy');
    await pastePosition('destination', '-0.4543, 51.47');
    await pressButton('Create journey');
    await screen.findByText('Not saved yet. Check “Map positions”.');

    await pressButton(buttonName);

    await waitFor(() => expect(screen.queryByText(/Not saved yet|km apart/)).not.toBeOnTheScreen());
    expect(await createJourney(server)).toMatchObject(expectedFields);
  });
});
