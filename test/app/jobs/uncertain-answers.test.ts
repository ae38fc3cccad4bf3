import { MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { findRow, getRuntime, launchSignedIn, openRow, openTab, pressButton } from '../../support/app';
import {
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  queryDocuments,
  readDocument,
  waitUntil,
} from '../../support/backend';

const CHECKING_TEXT = 'Checking with dispatch…';

let driver, otherDriver, journey, phone;

beforeEach(async () => {
  [driver, otherDriver] = await Promise.all([createTestDriver(), createTestDriver()]);
  journey = await createOfferedJourney(await createTestOwner(), [driver, otherDriver]);
  phone = await launchSignedIn(driver);
  await openRow();
});

/** The server commits the accept, and the phone loses the response and then its connection. */
async function acceptAndLoseConnection() {
  const responseDropped = phone.proxy.dropNextResponse('acceptOffer');
  await pressButton('Accept');
  await responseDropped;
  phone.proxy.setMode('refuse');
}

test('an accept whose response is lost ends under Assigned, and is applied once', async () => {
  await acceptAndLoseConnection();

  phone.proxy.setMode('forward');

  expect(await findRow(/Assigned/)).toBeOnTheScreen();
  expect(await queryDocuments('statusEvents', { journey_id: journey.id, to_status: 'assigned' })).toHaveLength(1);
});

test('a decline whose response is lost ends as declined', async () => {
  const responseDropped = phone.proxy.dropNextResponse('declineOffer');
  await pressButton('Decline');
  await screen.findByText('Decline this offer?');
  await pressButton('Decline');
  await responseDropped;

  expect(await screen.findByText('Offer declined')).toBeOnTheScreen();
});

test('an accept that times out says that it is checking, and not that it failed', async () => {
  phone.proxy.setMode('hang');

  await pressButton('Accept');

  expect(await screen.findByText(CHECKING_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(/couldn’t|no longer available|still open/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

test('the screen keeps checking for as long as the connection hangs, although the last snapshot says open', async () => {
  phone.proxy.setMode('hang');
  await pressButton('Accept');
  await screen.findByText(CHECKING_TEXT);
  const attemptListener = jest.fn();
  getRuntime(phone).offerAnswers.store.subscribe(attemptListener);

  phone.device.advanceClock(MINUTE_MS);
  await waitUntil(() => attemptListener.mock.calls.length >= 2);

  expect(screen.getByText(CHECKING_TEXT)).toBeOnTheScreen();
});

test('an accept that never reached the server ends as still open, and is not applied later', async () => {
  phone.proxy.setMode('refuse');
  await pressButton('Accept');
  await screen.findByText(CHECKING_TEXT);
  const [answer] = getRuntime(phone).offerAnswers.store.getState().pendingAnswers;

  await waitUntil(() => phone.services.clock.getTime() > answer.valid_until);
  phone.proxy.setMode('forward');

  expect(await screen.findByText('This offer is still open')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Accept', disabled: false })).toBeOnTheScreen();
  expect(await readDocument(`offers/${journey.offerIds[0]}`)).toMatchObject({ state: 'pending' });
});

test('an unsent accept ends as unavailable when another driver took the journey meanwhile', async () => {
  phone.proxy.setMode('refuse');
  await pressButton('Accept');
  await otherDriver.call('acceptOffer', { offer_id: journey.offerIds[1] });

  phone.proxy.setMode('forward');

  expect(await screen.findByText('Offer no longer available')).toBeOnTheScreen();
});

test('an offer that is being checked stays listed after its expiry', async () => {
  phone.proxy.setMode('refuse');
  await pressButton('Accept');
  await pressButton('Back');

  phone.device.advanceClock(60 * MINUTE_MS);
  phone.lifecycle.setIsInForeground(true);

  await screen.findByText(/^Offline/);
  expect(await findRow(/Checking…/)).toBeOnTheScreen();
});

test('after a kill, the app reports an accept that the server had committed', async () => {
  await acceptAndLoseConnection();
  await phone.killApp();
  phone.proxy.setMode('forward');

  phone.launchApp();

  expect(await screen.findByText('It’s yours')).toBeOnTheScreen();
  await openTab('Assigned');
  expect(await findRow(/Assigned/)).toBeOnTheScreen();
});

test('after a kill, the app reports an unsent accept as still open, and does not apply it', async () => {
  phone.proxy.setMode('refuse');
  await pressButton('Accept');
  await screen.findByText(CHECKING_TEXT);
  await phone.killApp();
  phone.proxy.setMode('forward');

  phone.launchApp();

  expect(await screen.findByText(/the offer is still open/)).toBeOnTheScreen();
  expect(await readDocument(`offers/${journey.offerIds[0]}`)).toMatchObject({ state: 'pending' });
});
