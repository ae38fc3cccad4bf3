import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/app';
import {
  createAcceptedJourney,
  createTestDriver,
  createTestOwner,
  queryDocuments,
  readDocument,
} from '../../support/backend';
import { fillForm, launchDispatch, selectDriver } from './fixtures';

let owner;
let driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  await launchDispatch(owner);
  await pressButton('Drivers');
});

async function submitNewDriver(email) {
  await pressButton('Add driver');
  await fillForm({ Name: ' Ines Duarte ', 'E-mail address': email });
  await pressButton('Save driver');
}

test('a new driver gets an authorised profile', async () => {
  const email = `${randomUUID()}@example.com`;

  await submitNewDriver(` ${email.toUpperCase()} `);

  await screen.findByRole('heading', { name: 'Drivers' });
  expect(await queryDocuments('profiles', { email })).toMatchObject([
    { display_name: 'Ines Duarte', role: 'driver', authorised: true },
  ]);
});

test('an incomplete e-mail address is marked', async () => {
  await submitNewDriver('ines@example');

  expect(await screen.findByHintText(/Enter a full e-mail address/)).toHaveDisplayValue('ines@example');
});

test('an e-mail address that is in use is marked', async () => {
  await submitNewDriver(driver.email);

  expect(await screen.findByHintText(/already has this address/)).toHaveDisplayValue(driver.email);
});

test('a driver is renamed', async () => {
  await selectDriver('button', driver);

  await fillForm({ Name: 'Ines Carvalho' });
  await pressButton('Save name');

  await screen.findByText('Name saved');
  expect(await readDocument(`profiles/${driver.id}`)).toMatchObject({ display_name: 'Ines Carvalho' });
});

test('removing access first lists the journeys that the driver holds', async () => {
  await createAcceptedJourney(owner, driver, { pickup_address: 'Paddington Station' });
  await selectDriver('button', driver);

  await pressButton('Remove access');
  await screen.findByText('They still hold 1 journey');
  expect(screen.getByText(/^Paddington Station to Heathrow Terminal 5/)).toBeOnTheScreen();
  await pressButton('Yes, remove access');

  await screen.findByText('Access removed');
  expect(await readDocument(`profiles/${driver.id}`)).toMatchObject({ authorised: false });
});

test('access is restored', async () => {
  const formerDriver = await createTestDriver({ authorised: false });
  await selectDriver('button', formerDriver);

  await pressButton('Restore access');

  await screen.findByText('Access restored');
  expect(await readDocument(`profiles/${formerDriver.id}`)).toMatchObject({ authorised: true });
});

test('an owner cannot remove their own access', async () => {
  await selectDriver('button', owner);

  expect(await screen.findByRole('button', { name: 'Remove access' })).toBeDisabled();
  expect(screen.getByText('You can’t change your own access.')).toBeOnTheScreen();
});
