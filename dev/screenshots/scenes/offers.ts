import { openTab, pressButton, setOffline, waitForText } from '../../preview/page-actions';
import { createDraft, type JourneyVersion } from '../../seed/journey-actions';
import { ROUTES } from '../../seed/routes';
import { openRow } from '../page-layout';
import type { SceneContext } from '../scene-capture';

const ACCEPT_URL_PATTERN = '**/acceptOffer';
const OFFER_SCENES = {
  'offer-hire': 'Hourly hire',
  'offer-long-shift': '7 Church Row to Stansted Airport',
  'offer-replacement': '£95.00',
};

export async function captureOffers({ page, captureScene }: SceneContext): Promise<void> {
  await waitForText(page, 'You could be late');
  await captureScene('offers');

  await captureScene('offers-end', { scrollPosition: 'end' });

  for (const [sceneName, labelPart] of Object.entries(OFFER_SCENES)) {
    await openRow(page, labelPart);
    await captureScene(sceneName);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^Sort by/);
  await captureScene('offers-sort-sheet');
  await pressButton(page, 'Close');

  await openRow(page, 'Heathrow Terminal 5 to 12 Brook Street');
  await captureScene('offer-conflict');

  await pressButton(page, 'Decline');
  await page.getByRole('radio', { name: 'Too close to another journey' }).click();
  await captureScene('offer-decline-sheet');
  await pressButton(page, 'Keep offer');

  await pressButton(page, 'Accept');
  await captureScene('offer-conflict-sheet');
  await pressButton(page, 'Go back');

  await setOffline(page, true);
  await captureScene('offer-offline');
  await pressButton(page, 'Back');
  await captureScene('offers-offline');
  await setOffline(page, false);

  await openRow(page, 'Flight AA100');
  await pressButton(page, 'Accept');
  await captureScene('offers-accepted', { hasToast: true });
}

async function sendOffer({ owner, driver, getTimeTomorrow }: SceneContext): Promise<JourneyVersion> {
  const { journey_id } = await createDraft(owner, {
    ...ROUTES.gatwickToSavoy,
    pickup_time: getTimeTomorrow(480),
    passenger_name: 'Freya Sinclair',
    notes: 'Flight from Edinburgh. One suit carrier.',
  });
  const { version } = await owner.callFunction('offerJourney', { journey_id, driver_ids: [driver.userId] });
  return { journey_id, version };
}

export async function captureOfferOutcomes(context: SceneContext): Promise<void> {
  const { page, owner, captureScene } = context;
  await openTab(page, 'Offers');
  const takenJourney = await sendOffer(context);
  await captureScene('offers-arrival');

  await openRow(page, 'Gatwick North Terminal to The Savoy');
  await owner.callFunction('assignJourney', { ...takenJourney, driver_id: owner.userId });
  await waitForText(page, 'went to another driver');
  await captureScene('offer-taken');
  await pressButton(page, 'Back');

  const editedJourney = await sendOffer(context);
  await openRow(page, 'Gatwick North Terminal to The Savoy');
  await owner.callFunction('updateJourney', { ...editedJourney, journey_fields: { fare_minor: 17_500 } });
  await waitForText(page, 'View the new offer');
  await captureScene('offer-replaced');

  await pressButton(page, 'View the new offer');
  await page.route(ACCEPT_URL_PATTERN, (route) => route.abort());
  await pressButton(page, 'Accept');
  await waitForText(page, 'Checking with dispatch');
  await captureScene('offer-checking');

  await pressButton(page, 'Back');
  await page.unroute(ACCEPT_URL_PATTERN);
  await waitForText(page, 'Got it');
  await pressButton(page, 'Recently closed');
  await waitForText(page, 'went to another driver');
  await captureScene('offers-result-and-recently-closed');
}
