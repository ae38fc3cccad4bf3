import { screen } from '@testing-library/react-native';

import { findRow, launchSignedIn, openTab, pressButton } from '../../support/app';
import { createAcceptedJourney, createOfferedJourney, createTestDriver, createTestOwner } from '../../support/backend';

const NOTES = 'Meet at the river entrance';

let owner;
let driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
});

function launchFromNotification(phone, target) {
  phone.push.emitNotificationPress(target);
  phone.launchApp();
}

test.each(['journey', 'reminder'])('a press on a %s notification opens the journey', async (type) => {
  const journey = await createAcceptedJourney(owner, driver, { notes: NOTES });
  const phone = await launchSignedIn(driver);

  phone.push.emitNotificationPress({ type, journey_id: journey.id });

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

test('a press on the notification of a removed journey opens Assigned', async () => {
  const phone = await launchSignedIn(driver);
  await openTab('Settings');

  phone.push.emitNotificationPress({ type: 'journey_removed', journey_id: 'removed-journey' });

  expect(await screen.findByText('No assigned journeys')).toBeOnTheScreen();
});

test('a press that launches the app opens an offer made while it was closed, above Jobs', async () => {
  const phone = await launchSignedIn(driver);
  await phone.killApp();
  const { offerIds } = await createOfferedJourney(owner, [driver], { notes: NOTES });

  launchFromNotification(phone, { type: 'offer', offer_id: offerIds[0] });

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('a press on a reminder that launches the app offline opens the stored journey', async () => {
  const journey = await createAcceptedJourney(owner, driver, { notes: NOTES });
  const phone = await launchSignedIn(driver);
  await openTab('Assigned');
  await findRow();
  await phone.killApp();
  phone.setAirplaneMode(true);

  launchFromNotification(phone, { type: 'reminder', journey_id: journey.id });

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

test("a press on another driver's offer shows none of its terms", async () => {
  const { offerIds } = await createOfferedJourney(owner, [await createTestDriver()], { notes: NOTES });
  const phone = await launchSignedIn(driver);

  phone.push.emitNotificationPress({ type: 'offer', offer_id: offerIds[0] });

  expect(await screen.findByText('Offer no longer available')).toBeOnTheScreen();
  expect(screen.queryByText(NOTES)).toBeNull();
});
