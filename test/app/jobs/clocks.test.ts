import { HOUR_MS, MINUTE_MS } from '@landau/domain';
import { act, screen } from '@testing-library/react-native';

import { createFakeDevice, findRow, launchSignedIn, openRow, pressButton } from '../../support/app';
import { createOfferedJourney, createTestDriver, createTestOwner } from '../../support/backend';
import { writeOffer } from './fixtures';

let driver;

beforeEach(async () => {
  driver = await createTestDriver();
});

describe('with the phone clock 10 minutes fast and 5 minutes left on an offer', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSignedIn(driver, { device: createFakeDevice({ clockErrorMs: 10 * MINUTE_MS }) });
    await createOfferedJourney(await createTestOwner(), [driver], { expires_at: Date.now() + 5.4 * MINUTE_MS });
  });

  test('the offer shows 5 minutes and can be accepted', async () => {
    await openRow(/, 5 min left/);
    await pressButton('Accept');

    expect(await findRow(/Assigned/)).toBeOnTheScreen();
  });

  test('the offer still shows 5 minutes after an offline restart', async () => {
    await findRow();
    await phone.killApp();
    phone.setAirplaneMode(true);

    phone.launchApp();

    expect(await findRow(/, 5 min left/)).toBeOnTheScreen();
  });
});

test('an offer that expired while the phone was locked is unavailable at once on unlock', async () => {
  await writeOffer(driver, { expires_at: Date.now() + 2 * MINUTE_MS });
  const phone = await launchSignedIn(driver);
  await openRow();
  phone.lifecycle.setIsInForeground(false);
  phone.proxy.setMode('hang');

  phone.device.advanceClock(3 * MINUTE_MS);
  act(() => phone.lifecycle.setIsInForeground(true));

  expect(screen.getByText('Offer no longer available')).toBeOnTheScreen();
  expect(screen.getByText('The time to answer ran out.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('an offer leaves the list when it expires, with no message from the server', async () => {
  await writeOffer(driver, { expires_at: Date.now() + 2 * MINUTE_MS });
  const phone = await launchSignedIn(driver);
  await findRow();
  phone.proxy.setMode('hang');

  phone.device.advanceClock(2 * MINUTE_MS);

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});

describe('with the operator in London and the phone in New York', () => {
  /** The phone goes offline first, so that it cannot correct its clock from the server. */
  async function showOfferAt(nowIso, pickupIso, regionalSettings) {
    await writeOffer(driver, { pickup_time: Date.parse(pickupIso), expires_at: Date.parse('2100-01-01T00:00Z') });
    const phone = await launchSignedIn(driver, {
      device: createFakeDevice({ timeZone: 'America/New_York', ...regionalSettings }),
    });
    await findRow();
    phone.setAirplaneMode(true);
    phone.device.advanceClock(Date.parse(nowIso) - Date.now());
    return phone;
  }

  test('a pickup after London’s midnight reads "Tomorrow, 00:30", with the zone named', async () => {
    await showOfferAt('2027-07-01T22:30Z', '2027-07-01T23:30Z');

    expect(await screen.findByText('Tomorrow, 00:30')).toBeOnTheScreen();
    expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
  });

  test('"Tomorrow" becomes "Today" at London’s midnight', async () => {
    const phone = await showOfferAt('2027-07-01T22:30Z', '2027-07-01T23:30Z');
    await screen.findByText('Tomorrow, 00:30');

    phone.device.advanceClock(HOUR_MS / 2);

    expect(await screen.findByText('Today, 00:30')).toBeOnTheScreen();
  });

  test('a time inside New York’s daylight-saving gap is not shifted', async () => {
    await showOfferAt('2027-03-10T12:00Z', '2027-03-14T02:30Z');

    expect(await screen.findByText('Sun 14 Mar, 02:30')).toBeOnTheScreen();
  });

  test('times follow the phone’s 12 hour style', async () => {
    await showOfferAt('2027-07-01T22:30Z', '2027-07-01T23:30Z', { locale: 'en-US', uses24HourClock: false });

    expect(await screen.findByText(/^Tomorrow, 12:30\sAM$/)).toBeOnTheScreen();
  });
});
