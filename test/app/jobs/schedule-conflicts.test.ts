import { DAY_MS, MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { findRow, getRowLabels, getRuntime, launchSignedIn, openRow, pressButton } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  readJourney,
} from '../../support/backend';
import { getOperatorTime } from './fixtures';

const CONFLICT_TEXT = 'Only 20 min before your 16:00 pickup';

let owner, driver, offeredJourney;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  offeredJourney = await createOfferedJourney(owner, [driver], {
    pickup_time: getOperatorTime(3, '14:30'),
    duration_minutes: 70,
  });
});

function bookJourneyAt(time) {
  return createAcceptedJourney(owner, driver, {
    pickup_time: getOperatorTime(3, time),
    pickup_address: 'Canary Wharf',
  });
}

test('the row of a conflicting offer names the conflict', async () => {
  await bookJourneyAt('16:00');

  await launchSignedIn(driver);

  expect(await findRow(new RegExp(CONFLICT_TEXT))).toBeOnTheScreen();
});

test('Offer detail shows the offer between that day’s journeys', async () => {
  await bookJourneyAt('11:15');
  await bookJourneyAt('16:00');
  await createAcceptedJourney(owner, driver, { pickup_time: offeredJourney.pickup_time + DAY_MS });
  await launchSignedIn(driver);

  await openRow(new RegExp(CONFLICT_TEXT));

  const times = (await screen.findAllByText(/^\d\d:\d\d–\d\d:\d\d$/)).map((element) => element.props.children);
  expect(times).toEqual(['11:15–12:15', '14:30–15:40', '16:00–17:00']);
  expect(screen.getByText(CONFLICT_TEXT)).toBeOnTheScreen();
});

test('an offer exactly 30 minutes before another journey is accepted with one tap', async () => {
  await createAcceptedJourney(owner, driver, { pickup_time: offeredJourney.pickup_time + 100 * MINUTE_MS });
  await launchSignedIn(driver);
  await openRow();

  await pressButton('Accept');

  expect(await findRow(/14:30.*Assigned/)).toBeOnTheScreen();
});

test('Accept on a conflicting offer asks for confirmation before it sends anything', async () => {
  await bookJourneyAt('16:00');
  const phone = await launchSignedIn(driver);
  await openRow(new RegExp(CONFLICT_TEXT));

  await pressButton('Accept');

  expect(await screen.findByText('Can you do both?')).toBeOnTheScreen();
  expect(phone.proxy.getRequestCount('acceptOffer')).toBe(0);
});

test('after a confirmed accept, both assigned journeys name the conflict', async () => {
  await bookJourneyAt('16:00');
  await launchSignedIn(driver);
  await openRow(new RegExp(CONFLICT_TEXT));

  await pressButton('Accept');
  await pressButton('Accept anyway');

  await findRow(/The Savoy.*Assigned/);
  expect(getRowLabels()).toEqual([
    expect.stringContaining(CONFLICT_TEXT),
    expect.stringContaining('Only 20 min after you finish your 14:30 pickup'),
  ]);
});

test('a conflict that only the server knows of also asks for confirmation', async () => {
  const phone = await launchSignedIn(driver);
  await openRow();
  phone.proxy.setMode('hang');
  await bookJourneyAt('15:00');

  await pressButton('Accept');
  phone.proxy.setMode('forward');

  expect(await screen.findByText('Can you do both?')).toBeOnTheScreen();
  expect(await screen.findByText('Overlaps your 15:00 pickup')).toBeOnTheScreen();
  expect(await readJourney(offeredJourney.id)).toMatchObject({ status: 'offered' });
});

test('a conflict with a journey whose completion is still queued can be confirmed', async () => {
  const { id, version } = await advanceJourney(driver, (await createAcceptedJourney(owner, driver)).id, 'on_board');
  await createOfferedJourney(owner, [driver], { pickup_address: 'The Shard' });
  const phone = await launchSignedIn(driver);
  phone.setAirplaneMode(true);
  await getRuntime(phone).trip.changeStage(await readJourney(id), 'completed');
  // The edit pauses the stage queue, so the server keeps the journey on board.
  await owner.call('updateJourney', { journey_id: id, version, journey_fields: { notes: 'Child seat' } });
  phone.setAirplaneMode(false);
  await openRow(/The Shard/);

  await pressButton('Accept');
  await pressButton('Accept anyway');

  expect(await findRow(/The Shard.*Assigned/)).toBeOnTheScreen();
});
