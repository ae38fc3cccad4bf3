import { HOUR_MS } from '@landau/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { findRow, launchSignedIn, openRow, openTab } from '../../support/app';
import {
  createAcceptedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  writeDocument,
} from '../../support/backend';
import { getOperatorTime } from './fixtures';

const OFFLINE_BANNER = /^Offline\. Last synced (yesterday )?at \d\d:\d\d$/;

let owner, driver, offeredJourney, assignedJourney, phone;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  offeredJourney = await createOfferedJourney(owner, [driver], { pickup_address: 'The Shard' });
  assignedJourney = await createAcceptedJourney(owner, driver, { pickup_time: getOperatorTime(2, '16:45') });
  phone = await launchSignedIn(driver);
  await findRow(/The Shard/);
});

test('a restart in airplane mode shows the stored lists and the last sync time', async () => {
  await phone.killApp();
  phone.setAirplaneMode(true);

  phone.launchApp();

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(await findRow(/The Shard/)).toBeOnTheScreen();
  await openTab('Assigned');
  expect(await findRow(/16:45/)).toBeOnTheScreen();
});

test('a restart on Wi-Fi with no internet shows the stored lists first, and then the banner', async () => {
  await phone.killApp();
  phone.proxy.setMode('hang');

  phone.launchApp();

  expect(await findRow(/The Shard/)).toBeOnTheScreen();
  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('the banner appears when the connection starts to hang in the open app', async () => {
  phone.proxy.setMode('hang');

  expect(await screen.findByText(OFFLINE_BANNER, {}, { timeout: 60_000 })).toBeOnTheScreen();
});

test('Accept and Decline are disabled offline, with the reason', async () => {
  phone.setAirplaneMode(true);

  await openRow(/The Shard/);

  expect(await screen.findByText('You need a connection to accept or decline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

test('on reconnect the list catches up and the banner goes', async () => {
  phone.setAirplaneMode(true);
  await screen.findByText(OFFLINE_BANNER);
  await createOfferedJourney(owner, [driver], { pickup_address: 'Holland Park' });

  phone.setAirplaneMode(false);

  expect(await findRow(/Holland Park/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
});

test('the list catches up when the server is reachable again with no change of link', async () => {
  phone.proxy.setMode('refuse');
  await screen.findByText(OFFLINE_BANNER);
  await createOfferedJourney(owner, [driver], { pickup_address: 'Holland Park' });

  phone.proxy.setMode('forward');

  expect(await findRow(/Holland Park/)).toBeOnTheScreen();
});

test('a pickup that moved during an hour in the background shows on return', async () => {
  await openTab('Assigned');
  phone.lifecycle.setIsInForeground(false);
  phone.proxy.setMode('hang');
  await owner.call('updateJourney', {
    journey_id: assignedJourney.id,
    version: assignedJourney.version,
    journey_fields: { pickup_time: getOperatorTime(2, '16:00') },
  });
  phone.device.advanceClock(HOUR_MS);

  phone.proxy.setMode('forward');
  phone.lifecycle.setIsInForeground(true);

  expect(await findRow(/16:00/)).toBeOnTheScreen();
});

test('pull to refresh checks the connection, and ends when the server has answered', async () => {
  const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);
  const initialCheckCount = phone.proxy.getRequestCount('getServerTime');

  act(() => getRefreshControl().props.onRefresh());

  expect(getRefreshControl().props.refreshing).toBe(true);
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  expect(phone.proxy.getRequestCount('getServerTime')).toBeGreaterThan(initialCheckCount);
});

describe('with errors that the app logs', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => console.error.mockRestore());

  test('a failed listener keeps its rows, says so, and recovers', async () => {
    const offerPath = `offers/${offeredJourney.offerIds[0]}`;
    await writeDocument(offerPath, { journey_summary: { fare_minor: 'malformed' } });
    await screen.findByText(/^This list may be out of date/);
    expect(await findRow(/£125.00/)).toBeOnTheScreen();

    await writeDocument(offerPath, { journey_summary: { fare_minor: 9_900 } });

    expect(await findRow(/£99.00/)).toBeOnTheScreen();
    expect(screen.queryByText(/^This list may be out of date/)).toBeNull();
  });

  test('a corrupt stored list is replaced from the server', async () => {
    await phone.killApp();
    await phone.storage.setItem(`landau/users/${driver.id}/offers`, '{"format_version":1,"val');

    phone.launchApp();

    expect(await findRow(/The Shard/)).toBeOnTheScreen();
  });
});
