import { screen } from '@testing-library/react-native';

import { findRow, launchSignedIn, openRow, pressButton } from '../../support/app';
import { createOfferedJourney, createTestDriver, createTestOwner, readJourney } from '../../support/backend';

let owner, driver, otherDriver, journey, phone;

beforeEach(async () => {
  [owner, driver, otherDriver] = await Promise.all([createTestOwner(), createTestDriver(), createTestDriver()]);
  journey = await createOfferedJourney(owner, [driver, otherDriver]);
  phone = await launchSignedIn(driver);
  await openRow();
});

test("check 2: an accepted offer appears under Assigned, and the owner's view shows the driver's name", async () => {
  await pressButton('Accept');

  expect(await findRow(/The Savoy to Heathrow Terminal 5.*It’s yours/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Assigned')).toBeSelected();

  await phone.killApp();
  (await launchSignedIn(owner)).push.emitNotificationPress({ type: 'dispatch', journey_id: journey.id });
  await screen.findByText('Reassign');
  expect(await screen.findAllByText(driver.displayName)).not.toHaveLength(0);
});

test('check 3: the second driver to accept sees "Offer no longer available"', async () => {
  // The hanging connection keeps the first accept from reaching this phone before its own tap.
  phone.proxy.setMode('hang');
  await otherDriver.call('acceptOffer', { offer_id: journey.offerIds[1] });

  await pressButton('Accept');
  phone.proxy.setMode('forward');

  expect(await screen.findByText('Offer no longer available')).toBeOnTheScreen();
  expect(await readJourney(journey.id)).toMatchObject({ driver_id: otherDriver.id });
});
