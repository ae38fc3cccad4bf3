import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillForm, openEditForm, openNewForm } from '../../screens/journey-form/form-actions';
import { findRow, launchSignedIn, pressButton } from '../../support/app';
import {
  createTestDriver,
  createTestJourney,
  createTestOwner,
  queryDocuments,
  readJourney,
} from '../../support/backend';

const BOOKING = {
  'Pickup date': `${new Date().getFullYear() + 1}-07-01`,
  'Duration in minutes': '60',
  'Passenger name': 'Amara Okafor',
  'Passenger phone': '020 7946 0018',
  'Fare in GBP': '85',
};

let owner;
let phone;

beforeEach(async () => {
  owner = await createTestOwner();
  phone = await launchSignedIn(owner);
});

async function submitForm(buttonName) {
  await pressButton(buttonName);
  const idText = await screen.findByText(/^Journey ID: /);
  return readJourney(idText.props.children.replace('Journey ID: ', ''));
}

async function submitWithLostResponse(callableName, buttonName) {
  void phone.proxy.dropNextResponse(callableName);
  await pressButton(buttonName);
  await screen.findByText(/couldn’t confirm that this was saved/);
}

test('after a Heathrow drop booked from suggestions, a driver is warned about Gatwick and not Heathrow', async () => {
  // Other tests' journeys save addresses too.
  const tag = randomUUID().slice(0, 8);
  const buildEndpoint = (endpoint, name, lat, lng) => ({
    [`${endpoint}_address`]: `${name}, ${tag}`,
    [`${endpoint}_lat`]: lat,
    [`${endpoint}_lng`]: lng,
  });
  const [driver] = await Promise.all([
    createTestDriver(),
    createTestJourney(owner, {
      ...buildEndpoint('pickup', 'The Savoy', 51.5104, -0.1204),
      ...buildEndpoint('dest', 'Heathrow Terminal 5', 51.4723, -0.4887),
    }),
    createTestJourney(owner, buildEndpoint('pickup', 'Gatwick North Terminal', 51.161, -0.177)),
  ]);

  async function bookAndOffer(time, pickupText, destinationText) {
    await openNewForm();
    await fillForm({ ...BOOKING, 'Pickup time': time, 'Pickup address': `${pickupText} ${tag}` });
    await pressButton(/^Use /);
    await fillForm({ 'Destination address': `${destinationText} ${tag}` });
    await pressButton(/^Use /);
    const { id } = await submitForm('Create journey');
    await pressButton('Back');
    return (await owner.call('offerJourney', { journey_id: id, driver_ids: [driver.id] })).offer_ids[0];
  }
  await driver.call('acceptOffer', { offer_id: await bookAndOffer('07:00', 'savoy', 'heath') });
  await bookAndOffer('08:30', 'gatw', 'savoy');
  await bookAndOffer('08:30', 'heath', 'savoy');
  await phone.killApp();

  await launchSignedIn(driver);

  expect(await findRow(/Gatwick.*You could be late for this pickup/)).toBeOnTheScreen();
  expect(await findRow(/Heathrow.*Enough time to get there/)).toBeOnTheScreen();
});

describe('a repeat of createJourney after a lost response', () => {
  const queryCreatedJourneys = () => queryDocuments('journeys', { created_by: owner.id });

  beforeEach(async () => {
    await openNewForm();
    await fillForm({ ...BOOKING, 'Pickup time': '09:30', 'Pickup address': 'Soho', 'Destination address': 'Kew' });
    await submitWithLostResponse('createJourney', 'Create journey');
    await fillForm({ 'Fare in GBP': '85,50' });
  });

  test('makes one journey, with what was edited in between', async () => {
    await submitForm('Create journey');

    expect(await queryCreatedJourneys()).toMatchObject([{ fare_minor: 8550 }]);
  });

  test("keeps another owner's edit too", async () => {
    const [{ id, version }] = await queryCreatedJourneys();
    await owner.call('updateJourney', { journey_id: id, version, journey_fields: { notes: 'Child seat' } });

    expect(await submitForm('Create journey')).toMatchObject({ fare_minor: 8550, notes: 'Child seat' });
  });
});

test('a value changed back after a lost response of updateJourney is saved', async () => {
  await openEditForm(phone, await createTestJourney(owner));
  await fillForm({ 'Fare in GBP': '140' });
  await submitWithLostResponse('updateJourney', 'Save changes');

  await fillForm({ 'Fare in GBP': '125' });
  await pressButton('Save changes');
  await screen.findByText('£140.00 (was £125.00)');

  expect(await submitForm('Save my changes')).toMatchObject({ fare_minor: 12_500 });
});
