import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile, createRefusal, pressButton, typeText } from '../../support/screens';
import { buildAssignedJourney, DRIVERS, findHeading, launchDispatch, selectDriver } from './dispatch-fixtures';

async function openDrivers(data) {
  const { server } = await launchDispatch(data);
  server.callables.createDriver.mockResolvedValue({ driver_id: 'ines' });
  server.callables.updateDriver.mockImplementation(({ driver_id, ...changes }) =>
    server.updateDocument(`profiles/${driver_id}`, changes),
  );
  await pressButton('Drivers');
  return server;
}

async function submitNewDriver(email) {
  await pressButton('Add driver');
  await typeText('Name', ' Ines Duarte ');
  await typeText('E-mail address', email);
  await pressButton('Save driver');
}

test('the search finds names that are typed without their accents and hyphens', async () => {
  const namesBySearchText = { Lukasz: 'Łukasz', Soren: 'Søren', Yilmaz: 'Yılmaz', 'Anne Marie': 'Anne-Marie' };
  await openDrivers({
    profiles: Object.values(namesBySearchText).map((display_name) => buildProfile({ display_name })),
  });

  for (const [searchText, name] of Object.entries(namesBySearchText)) {
    await typeText('Find a driver', searchText);
    expect(screen.getByLabelText(/@example\.com$/)).toHaveAccessibleName(new RegExp(`^${name}, `));
  }
});

test('a double tap adds a driver with one request', async () => {
  const server = await openDrivers();

  await submitNewDriver('ines@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Save driver' }));

  await findHeading('Drivers');
  expect(server.callables.createDriver.mock.calls).toEqual([
    [{ display_name: 'Ines Duarte', email: 'ines@example.com' }],
  ]);
});

test('an incomplete e-mail address is marked', async () => {
  await openDrivers();

  await submitNewDriver('ines@example');

  expect(await screen.findByHintText(/Enter a full e-mail address/)).toHaveDisplayValue('ines@example');
});

test('an e-mail address that is in use is marked', async () => {
  const server = await openDrivers();
  server.callables.createDriver.mockRejectedValue(createRefusal('email_in_use'));

  await submitNewDriver('sofia@example.com');

  expect(await screen.findByHintText(/already has this address/)).toHaveDisplayValue('sofia@example.com');
});

test('a driver’s address is fixed, and the screen says how to correct a mistyped one', async () => {
  await openDrivers();

  await selectDriver('button', DRIVERS.daniel);

  expect(await screen.findByText(/^Wrong address\? Remove access, then add the driver again/)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('daniel@example.com')).toBeNull();
});

test('a driver’s sign-in limits are reset from their screen', async () => {
  const server = await openDrivers();
  server.callables.resetSignInLimits.mockResolvedValue();
  await selectDriver('button', DRIVERS.daniel);

  await pressButton('Reset sign-in limits');

  await screen.findByText(/^Limits reset/);
  expect(server.callables.resetSignInLimits.mock.calls).toEqual([[{ driver_id: 'daniel' }]]);
});

test('a driver is renamed', async () => {
  const server = await openDrivers();
  await selectDriver('button', DRIVERS.daniel);

  await typeText('Name', 'Dan Mensah');
  await pressButton('Save name');

  await screen.findByText('Name saved');
  expect(server.getDocument('profiles/daniel')).toMatchObject({ display_name: 'Dan Mensah' });
});

test('removing access first lists the journeys that the driver holds', async () => {
  const server = await openDrivers({
    journeys: [
      buildAssignedJourney({ pickup_address: 'Paddington Station' }),
      buildAssignedJourney({ driver_id: 'sofia' }),
    ],
  });
  await selectDriver('button', DRIVERS.daniel);

  await pressButton('Remove access');
  await screen.findByText('They still hold 1 journey');
  expect(screen.getByText(/^Paddington Station to Heathrow Terminal 5/)).toBeOnTheScreen();
  await pressButton('Yes, remove access');

  await screen.findByText('Access removed');
  expect(server.getDocument('profiles/daniel')).toMatchObject({ authorised: false });
});

test('access is restored', async () => {
  const server = await openDrivers();
  await selectDriver('button', DRIVERS.former);

  await pressButton('Restore access');

  await screen.findByText('Access restored');
  expect(server.getDocument('profiles/former')).toMatchObject({ authorised: true });
});

test('an owner cannot remove their own access', async () => {
  await openDrivers();

  await pressButton(/^Eleanor Hart/);

  expect(await screen.findByRole('button', { name: 'Remove access' })).toBeDisabled();
  expect(screen.getByText('You can’t change your own access.')).toBeOnTheScreen();
});
