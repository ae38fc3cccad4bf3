import { MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { findRow, launchSignedIn, openRow, openTab, pressButton, pressControl } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  queryDocuments,
  readDocument,
  readJourney,
  waitUntil,
  writeDocument,
} from '../../support/backend';
import { getOperatorTime } from '../../support/documents';
import { buildPickup, PLACES } from '../../support/places';

let owner, driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
});

async function openOfferAfterHeathrowDrop(time, place, verdictPattern) {
  await createAcceptedJourney(owner, driver, { pickup_time: getOperatorTime(2, '07:00') });
  await createOfferedJourney(owner, [driver], { pickup_time: getOperatorTime(2, time), ...buildPickup(place) });
  await launchSignedIn(driver);
  await openRow(verdictPattern);
}

test('S1: a Gatwick pickup 30 minutes after a Heathrow drop is accepted only after its warning', async () => {
  await openOfferAfterHeathrowDrop('08:30', PLACES.gatwick, /You could be late for this pickup/);

  await pressButton('Accept');
  await screen.findByText('30 min for a drive of about 1 h');
  await pressButton('Accept anyway');

  expect(await findRow(/Gatwick.*It’s yours/)).toBeOnTheScreen();
});

test('S3: a Heathrow pickup 20 minutes after a Heathrow drop is accepted with one tap', async () => {
  await openOfferAfterHeathrowDrop('08:20', PLACES.heathrow, /Enough time to get there/);

  await pressButton('Accept');

  expect(await findRow(/08:20.*It’s yours/)).toBeOnTheScreen();
});

test('S5: the app and the server both find the conflict with a trip that has overrun', async () => {
  const boardingTimeMs = Date.now() - 85 * MINUTE_MS;
  const trip = await advanceJourney(
    driver,
    (await createAcceptedJourney(owner, driver, { pickup_time: boardingTimeMs })).id,
    'on_board',
  );
  await writeDocument(`journeys/${trip.id}`, { status_changed_at: new Date(boardingTimeMs) });
  const { offerIds } = await createOfferedJourney(owner, [driver], {
    pickup_time: Date.now() + 10 * MINUTE_MS,
    ...buildPickup(PLACES.heathrow),
  });

  await launchSignedIn(driver);

  expect(await findRow(/You could be late for this pickup/)).toBeOnTheScreen();
  await expect(driver.call('acceptOffer', { offer_id: offerIds[0] })).rejects.toMatchObject({
    details: { journey_ids: [trip.id] },
  });
});

test('a declined offer reaches dispatch with its reason, and is under Recently closed', async () => {
  const { offerIds } = await createOfferedJourney(owner, [driver]);
  await launchSignedIn(driver);
  await openRow();

  await pressButton('Decline');
  await pressControl('radio', 'Too far away');
  await pressButton('Decline');
  await pressButton('Recently closed');

  expect(await screen.findByText(/You declined this offer/)).toBeOnTheScreen();
  expect(await readDocument(`offers/${offerIds[0]}`)).toMatchObject({ decline_reason: 'Too far away' });
});

test('two edits show as one notice, and one "Got it" tells dispatch of both', async () => {
  const { id } = await createAcceptedJourney(owner, driver, { pickup_time: getOperatorTime(2, '07:30') });
  await launchSignedIn(driver);
  await openTab('Assigned');
  for (const time of ['10:00', '06:00']) {
    const { version } = await readJourney(id);
    await owner.call('updateJourney', {
      journey_id: id,
      version,
      journey_fields: { pickup_time: getOperatorTime(2, time) },
    });
  }
  await screen.findByText('07:30 → 06:00');

  await pressButton(/^Got it/);

  await waitUntil(
    async () => (await queryDocuments('changeNotices', { journey_id: id, acknowledged_at: null })).length === 0,
  );
});

test('a malformed offer is logged and left out of a list that stays live', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { offerIds } = await createOfferedJourney(owner, [driver]);
  await writeDocument(`offers/${offerIds[0]}`, { journey_summary: { fare_minor: 'malformed' } });
  await launchSignedIn(driver);

  await createOfferedJourney(owner, [driver], { pickup_address: 'The Shard' });

  expect(await findRow()).toHaveAccessibleName(/The Shard/);
  expect(screen.getByText(/^Something in this list could not be shown/)).toBeOnTheScreen();
  expect(logError).toHaveBeenCalledWith(`Document ${offerIds[0]} has invalid fields: journey_summary.fare_minor`);
  await writeDocument(`offers/${offerIds[0]}`, { journey_summary: { fare_minor: 9_900 } });
  expect(await findRow(/£99.00/)).toBeOnTheScreen();
  logError.mockRestore();
});
