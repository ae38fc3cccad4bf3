import { screen } from '@testing-library/react-native';

import { buildJourney, buildOffer, pressButton } from '../../support/screens';
import { launchOnOffer, openDeclineSheet } from './offer-fixtures';

const FARE_CUT = { field: 'fare_minor', old_value: 12_500, new_value: 9_500 };

const buildWithdrawal = (offer, withdrawal_reason) => ({ ...offer, state: 'withdrawn', withdrawal_reason });

test('Offer detail shows the terms and the countdown', async () => {
  await launchOnOffer({ fields: { notes: 'Three large cases.', flight_number: 'BA178' } });

  for (const label of [
    'Pickup: The Savoy, Strand, London',
    'Destination: Heathrow Terminal 5, Longford',
    'Flight BA178',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  for (const text of ['£125.00', 'Today, 10:25', 'Three large cases.'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '30 min left' })).toBeOnTheScreen();
});

test.each([
  ['GB', 'About 21 mi'],
  ['DE', 'About 34 km'],
])('in %s the distance reads %j', async (country, expected) => {
  await launchOnOffer({ operator: { country } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('no distance is shown without both positions', async () => {
  await launchOnOffer({ fields: { dest_lat: null, dest_lng: null } });

  expect(screen.queryByText('Distance')).toBeNull();
});

test('a replacement shows what changed, old to new', async () => {
  await launchOnOffer({ fields: { fare_minor: 9_500, changes: [FARE_CUT] } });

  expect(screen.getByText('Dispatch changed this offer')).toBeOnTheScreen();
  expect(screen.getByText('£125.00 → £95.00')).toBeOnTheScreen();
});

describe('while the offer is open on screen', () => {
  let server, offer;

  beforeEach(async () => {
    ({ server, offer } = await launchOnOffer());
  });

  test.each([
    ['journey_assigned', 'The journey went to another driver.'],
    ['journey_cancelled', 'Dispatch cancelled this journey.'],
    [null, 'Dispatch withdrew this offer.'],
  ])('a withdrawal with the reason %s disables both buttons and says why', async (reason, expectedText) => {
    server.setDocuments({ offers: [buildWithdrawal(offer, reason)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Offer no longer available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  test('a withdrawal closes the decline sheet', async () => {
    await openDeclineSheet();

    server.setDocuments({ offers: [buildWithdrawal(offer, 'journey_assigned')] });

    await screen.findByText('Offer no longer available');
    expect(screen.queryByText('Decline this offer?')).toBeNull();
  });

  test("an assignment to this driver says that the journey is theirs, with the journey's terms", async () => {
    server.setDocuments({
      offers: [buildWithdrawal(offer, 'assigned_directly')],
      journeys: [buildJourney({ id: offer.journey_id, fare_minor: 9_000 })],
    });

    expect(await screen.findByText('It’s yours')).toBeOnTheScreen();
    expect(screen.getByText('£90.00')).toBeOnTheScreen();
  });

  describe('and is edited twice', () => {
    beforeEach(() => {
      const [secondOffer, liveOffer] = [11_000, 9_500].map((fare_minor) =>
        buildOffer({ journey_id: offer.journey_id, fare_minor }),
      );
      server.setDocuments({
        offers: [
          { ...buildWithdrawal(offer, 'replaced'), replaced_by: secondOffer.id },
          buildWithdrawal(secondOffer, 'replaced'),
          liveOffer,
        ],
      });
    });

    test('the terms on screen stay, and Accept is disabled', async () => {
      await screen.findByText('Dispatch changed the details and sent you a new offer.');

      expect(screen.getByText('£125.00')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    });

    test('"View the new offer" opens the live one', async () => {
      await pressButton('View the new offer');

      expect(await screen.findByText('£95.00')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
    });
  });
});
