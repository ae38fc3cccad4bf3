import { HOUR_MS, MINUTE_MS } from '@landau/domain';

import { startMetro } from '../../dev/backend/metro';
import { getRows, openTab, pressButton, waitForText } from '../../dev/preview/page-actions';
import { launchBrowser, LOAD_TIMEOUT_MS, openPreview, signIn } from '../../dev/preview/preview-browser';
import { createOfferedJourney, createTestDriver, createTestOwner, readDocument, readJourney } from '../support/backend';

jest.setTimeout(LOAD_TIMEOUT_MS + MINUTE_MS);

let metro;
let browser;

beforeAll(async () => {
  metro = await startMetro();
  browser = await launchBrowser();
});

afterAll(() => Promise.all([browser?.close(), metro?.stop()]));

test('a new driver signs in to the preview, accepts one offer and declines another', async () => {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  const page = await openPreview(browser);
  await signIn(page, driver.email);
  await waitForText(page, 'No offers right now');

  const firstJourney = await createOfferedJourney(owner, [driver]);
  const firstRow = getRows(page, 'The Savoy to Heathrow Terminal 5');
  await firstRow.click();
  await pressButton(page, 'Accept');
  await page.getByRole('tab', { name: 'Assigned', selected: true }).waitFor();

  expect(await firstRow.getAttribute('aria-label')).toContain('£125.00, It’s yours');
  expect(await readJourney(firstJourney.id)).toMatchObject({ status: 'assigned', driver_id: driver.id });

  const secondJourney = await createOfferedJourney(owner, [driver], {
    pickup_time: firstJourney.pickup_time + 4 * HOUR_MS,
    pickup_address: 'Richmond Green, Richmond',
  });
  await openTab(page, 'Offers');
  await getRows(page, 'Richmond Green to Heathrow Terminal 5').click();
  await pressButton(page, 'Decline');
  await page.getByRole('radio', { name: 'Too far away' }).click();
  await pressButton(page, 'Decline');
  await waitForText(page, 'No offers right now');

  const declinedOffer = await readDocument(`offers/${secondJourney.offerIds[0]}`);
  expect(declinedOffer).toMatchObject({ state: 'declined', decline_reason: 'Too far away' });
  expect(await page.pageErrors()).toEqual([]);
});
