import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../../support/app';
import {
  backdateOfferExpiry,
  createOfferedJourney,
  createTestDriver,
  createTestJourney,
  createTestOwner,
  queryDocuments,
} from '../../support/backend';
import { launchOnJourney, selectDriver } from './fixtures';

let owner;
let driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
});

async function sendOffer(journey) {
  await pressButton('Send offer');
  await screen.findByRole('button', { name: 'Offer to more' });
  return queryDocuments('offers', { journey_id: journey.id, state: 'pending' });
}

test('an offer goes to the chosen driver with the chosen expiry', async () => {
  const journey = await createTestJourney(owner);
  await launchOnJourney(owner, journey);

  await pressButton('Offer');
  await selectDriver('checkbox', driver);
  await pressControl('radio', '10 min');
  const offers = await sendOffer(journey);

  expect(offers).toMatchObject([{ driver_id: driver.id }]);
  expect(Math.round((offers[0].expires_at - offers[0].created_at) / MINUTE_MS)).toBe(10);
});

test('Select all takes the authorised drivers that match the filter, whatever its accents and case', async () => {
  const surname = randomUUID();
  const drivers = await Promise.all(
    [true, true, false].map((authorised) => createTestDriver({ display_name: `Zoë ${surname}`, authorised })),
  );
  const journey = await createTestJourney(owner);
  await launchOnJourney(owner, journey);

  await pressButton('Offer');
  await typeText('Find a driver by name', `zoe ${surname} `);
  await screen.findAllByRole('checkbox', { name: /^Zoë/ });
  await pressButton('Select all');
  const offers = await sendOffer(journey);

  expect(offers.map((offer) => offer.driver_id).sort()).toEqual([drivers[0].id, drivers[1].id].sort());
});

test('a decline shows live with its reason, and the journey needs a driver', async () => {
  const journey = await createOfferedJourney(owner, [driver]);
  await launchOnJourney(owner, journey);
  await screen.findByLabelText(new RegExp(`^${driver.displayName}, Waiting`));

  await driver.call('declineOffer', { offer_id: journey.offerIds[0], reason: 'Too far away' });

  expect(await screen.findByLabelText(`${driver.displayName}, Declined: Too far away`)).toBeOnTheScreen();
  expect(screen.getByText('Needs a driver')).toBeOnTheScreen();
});

test('an acceptance shows live', async () => {
  const journey = await createOfferedJourney(owner, [driver]);
  await launchOnJourney(owner, journey);

  await driver.call('acceptOffer', { offer_id: journey.offerIds[0] });

  expect(await screen.findByLabelText(`${driver.displayName}, Accepted`)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Reassign' })).toBeEnabled();
});

test('Offer again sends a new offer after the first has expired', async () => {
  const journey = await createOfferedJourney(owner, [driver]);
  await backdateOfferExpiry(journey.offerIds[0]);
  await launchOnJourney(owner, journey);

  await pressButton('Offer again');
  await selectDriver('checkbox', driver);
  const offers = await sendOffer(journey);

  expect(offers).toHaveLength(1);
  expect(offers[0].id).not.toBe(journey.offerIds[0]);
});
