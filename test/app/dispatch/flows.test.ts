// These flows run every query of an owner, whose shapes the index test then reads from the emulator.
import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillForm } from '../../screens/journey-form/form-actions';
import { findRow, pressButton, pressControl, typeText } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createTestDriver,
  createTestJourney,
  createTestOwner,
  queryDocuments,
  readJourney,
} from '../../support/backend';
import { confirmSheet, launchDispatch, launchOnJourney, selectDriver } from './fixtures';

let owner;
let driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
});

test('an offer is sent, extended and withdrawn', async () => {
  const journey = await createTestJourney(owner);
  await launchOnJourney(owner, journey);

  await pressButton('Offer');
  await selectDriver('checkbox', driver);
  await pressButton('Offer to 1 driver');
  await screen.findByText('Offered to 1 driver');

  await pressButton('Offer to more');
  await selectDriver('checkbox', driver);
  await pressButton(/^Time to answer/);
  await pressControl('radio', '2 h');
  await pressButton('Offer to 1 driver');
  await screen.findByText('1 open offer extended');

  await pressButton(`Withdraw the offer to ${driver.displayName}`);
  await pressButton('Yes, withdraw it');

  expect(await screen.findByLabelText(`${driver.displayName}, Withdrawn`)).toBeOnTheScreen();
});

test('an accepted journey is reassigned through a schedule conflict', async () => {
  const otherDriver = await createTestDriver();
  const [journey] = await Promise.all([
    createAcceptedJourney(owner, driver),
    createAcceptedJourney(owner, otherDriver),
  ]);
  await launchOnJourney(owner, journey);

  await pressButton('Reassign');
  await selectDriver('radio', otherDriver);
  await pressButton('Continue');
  await pressButton('Confirm');
  await confirmSheet(/^This overlaps/, 'Assign anyway');

  expect(await screen.findByText(`${driver.displayName} hasn’t acknowledged being taken off`)).toBeOnTheScreen();
  expect(await screen.findByLabelText(`${driver.displayName}, Taken off after accepting`)).toBeOnTheScreen();
  expect(await readJourney(journey.id)).toMatchObject({ driver_id: otherDriver.id });
});

test('a trip is on the live map while it runs, and in the list by its id after it is cancelled', async () => {
  const { id } = await createAcceptedJourney(owner, driver);
  const { version } = await advanceJourney(driver, id, 'en_route_pickup');
  const point = { id: randomUUID(), journey_id: id, lat: 51.5, lng: -0.14, accuracy_m: 5, recorded_at: Date.now() };
  await driver.call('ingestPoints', { points: [point] });
  await launchDispatch(owner);

  await pressButton('Live map');
  await screen.findByLabelText(new RegExp(`^${driver.displayName}: En route · Updated`));
  await owner.call('cancelJourney', { journey_id: id, version });
  await pressButton('Back');
  await typeText('Find a journey', id);

  expect(await findRow(/hasn’t acknowledged the cancellation$/)).toBeOnTheScreen();
});

test('after a lost response the journey screen shows the current state', async () => {
  const phone = await launchOnJourney(owner, await createTestJourney(owner));
  void phone.proxy.dropNextResponse('cancelJourney');

  await pressButton('Cancel journey');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/It may have gone through/)).toBeOnTheScreen();
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a new driver gets an authorised profile', async () => {
  const email = `${randomUUID()}@example.com`;
  await launchDispatch(owner);
  await pressButton('Drivers');

  await pressButton('Add driver');
  await fillForm({ Name: ' Ines Duarte ', 'E-mail address': ` ${email.toUpperCase()} ` });
  await pressButton('Save driver');

  await screen.findByRole('heading', { name: 'Drivers' });
  expect(await queryDocuments('profiles', { email })).toMatchObject([
    { display_name: 'Ines Duarte', role: 'driver', authorised: true },
  ]);
});
