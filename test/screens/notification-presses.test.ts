import { screen } from '@testing-library/react-native';

import { buildJourney, buildNotice, buildOffer, launchOnData, pressButton } from '../support/screens';

const NOTES = 'Meet at the river entrance';

async function relaunchFromNotification(phone, target) {
  await phone.killApp();
  phone.push.emitNotificationPress(target);
  phone.launchApp();
}

test('a press on the notification of a removed journey opens its notice', async () => {
  const journey = buildJourney();
  const phone = await launchOnData({ changeNotices: [buildNotice(journey, { notice_type: 'removed' })] });

  phone.push.emitNotificationPress({ type: 'journey_removed', journey_id: journey.id });

  expect(await screen.findByText('Journey no longer yours')).toBeOnTheScreen();
});

test('a press that launches the app opens an offer made while it was closed, above Jobs', async () => {
  const phone = await launchOnData();
  await phone.killApp();
  const offer = buildOffer({ notes: NOTES });
  phone.server.setDocuments({ offers: [offer] });

  await relaunchFromNotification(phone, { type: 'offer', offer_id: offer.id });

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test.each(['journey', 'reminder'])(
  'a press on a %s notification that launches the app offline opens the stored journey',
  async (type) => {
    const journey = buildJourney({ notes: NOTES });
    const phone = await launchOnData({ journeys: [journey] });
    phone.setAirplaneMode(true);

    await relaunchFromNotification(phone, { type, journey_id: journey.id });

    expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  },
);

test('a press on an offer that the rules deny shows none of its terms', async () => {
  const phone = await launchOnData();
  phone.server.setIsReachable(false);
  phone.push.emitNotificationPress({ type: 'offer', offer_id: 'foreign' });
  await screen.findByLabelText('Loading');

  phone.server.failListeners('offers/foreign', 'permission-denied');

  expect(await screen.findByText('Offer no longer available')).toBeOnTheScreen();
});
