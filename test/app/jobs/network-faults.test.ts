import { screen, waitFor } from '@testing-library/react-native';

import { findRow, launchSignedIn, openRow, pressButton } from '../../support/app';
import {
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  queryDocuments,
  readDocument,
  waitUntil,
} from '../../support/backend';

const OFFLINE_BANNER = /^Offline\. Last synced (yesterday )?at \d\d:\d\d$/;

let owner, driver, journey, phone;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  journey = await createOfferedJourney(owner, [driver]);
  phone = await launchSignedIn(driver);
  await findRow();
});

const sendAnotherOffer = () => createOfferedJourney(owner, [driver], { pickup_address: 'Holland Park' });

/** The server commits the accept, and the phone loses the response and then its connection. */
async function acceptAndLoseConnection() {
  const responseDropped = phone.proxy.dropNextResponse('acceptOffer');
  await openRow();
  await pressButton('Accept');
  await responseDropped;
  phone.proxy.setMode('refuse');
}

test('an accept whose response is lost ends under Assigned, and is applied once', async () => {
  await acceptAndLoseConnection();

  phone.proxy.setMode('forward');

  expect(await findRow(/It’s yours/)).toBeOnTheScreen();
  expect(await queryDocuments('statusEvents', { journey_id: journey.id, to_status: 'assigned' })).toHaveLength(1);
});

test('a decline whose response is lost ends as declined', async () => {
  const responseDropped = phone.proxy.dropNextResponse('declineOffer');
  await openRow();
  await pressButton('Decline');
  await screen.findByText('Decline this offer?');
  await pressButton('Decline');
  await responseDropped;

  expect(await screen.findByText('Offer declined')).toBeOnTheScreen();
});

test('after a kill, the app reports an accept that the server had committed', async () => {
  await acceptAndLoseConnection();
  await phone.killApp();
  phone.proxy.setMode('forward');

  phone.launchApp();

  expect(await screen.findByLabelText(/^It’s yours, The Savoy/)).toBeOnTheScreen();
});

test('after a kill, the app asks about an unsent accept without applying it', async () => {
  await openRow();
  phone.proxy.setMode('hang');
  await pressButton('Accept');
  await screen.findByRole('button', { name: 'Accept', busy: true });
  phone.proxy.setMode('refuse');
  await screen.findByText('Checking with dispatch…');
  await phone.killApp();
  phone.proxy.setMode('forward');

  phone.launchApp();

  // The second request follows the response to the first.
  await waitUntil(() => phone.proxy.getRequestCount('acceptOffer') >= 2);
  expect(await readDocument(`offers/${journey.offerIds[0]}`)).toMatchObject({ state: 'pending' });
});

test('a restart on Wi-Fi with no internet shows the stored lists first, and then the last sync time', async () => {
  await phone.killApp();
  phone.proxy.setMode('hang');

  phone.launchApp();

  expect(await findRow(/The Savoy/)).toBeOnTheScreen();
  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test.each([
  ['airplane mode', (isEnabled) => phone.setAirplaneMode(isEnabled)],
  ['an outage with no change of link', (isEnabled) => phone.proxy.setMode(isEnabled ? 'refuse' : 'forward')],
])('after %s, the list catches up and the banner goes', async (_name, setOutage) => {
  setOutage(true);
  await screen.findByText(OFFLINE_BANNER);
  await sendAnotherOffer();

  setOutage(false);

  expect(await findRow(/Holland Park/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByText(OFFLINE_BANNER).length).toBe(0));
});

test('an offer sent while the stream hung in the background shows on return', async () => {
  phone.lifecycle.setIsInForeground(false);
  phone.proxy.setMode('hang');
  await sendAnotherOffer();

  phone.proxy.setMode('forward');
  phone.lifecycle.setIsInForeground(true);

  expect(await findRow(/Holland Park/)).toBeOnTheScreen();
});
