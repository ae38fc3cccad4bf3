import { HOUR_MS, MINUTE_MS } from '@landau/domain';
import { act, screen } from '@testing-library/react-native';

import {
  buildOffer,
  createFakeDevice,
  findRow,
  launchOnData,
  NOW_MS,
  openRow,
  pressButton,
} from '../../support/screens';
import { launchOnOffer, serveAnswers } from './offer-fixtures';

describe('with the phone clock 10 minutes fast and 5 minutes left on an offer', () => {
  let phone;

  beforeEach(async () => {
    const device = createFakeDevice({ clockErrorMs: 10 * MINUTE_MS });
    phone = await launchOnData({ offers: [buildOffer({ expires_at: NOW_MS + 5 * MINUTE_MS })], adapters: { device } });
  });

  test('the offer shows 5 minutes and can be accepted', async () => {
    serveAnswers(phone.server);

    await openRow(/, 5 min left/);
    await pressButton('Accept');

    expect(await findRow(/It’s yours/)).toBeOnTheScreen();
  });

  test('the offer still shows 5 minutes after an offline restart', async () => {
    await phone.killApp();
    phone.setAirplaneMode(true);

    phone.launchApp();

    expect(await findRow(/, 5 min left/)).toBeOnTheScreen();
  });
});

test('an offer that expired while the phone was locked is unavailable at once on unlock', async () => {
  const { phone } = await launchOnOffer();
  phone.lifecycle.setIsInForeground(false);
  phone.server.setIsReachable(false);

  phone.device.advanceClock(HOUR_MS);
  act(() => phone.lifecycle.setIsInForeground(true));

  expect(screen.getByText('The time to answer ran out.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

describe('with the operator in London and the phone in New York', () => {
  async function showOfferAt(nowIso, pickupIso, regionalSettings) {
    jest.setSystemTime(Date.parse(nowIso));
    const device = createFakeDevice({ timeZone: 'America/New_York', ...regionalSettings });
    await launchOnOffer({ fields: { pickup_time: Date.parse(pickupIso) }, adapters: { device } });
  }

  test('a pickup after London’s midnight reads "Tomorrow, 00:30", with the zone named', async () => {
    await showOfferAt('2027-07-01T22:30Z', '2027-07-01T23:30Z');

    expect(screen.getByText('Tomorrow, 00:30')).toBeOnTheScreen();
    expect(screen.getByText('Times are in London time')).toBeOnTheScreen();
  });

  test('"Tomorrow" becomes "Today" at London’s midnight', async () => {
    await showOfferAt('2027-07-01T22:30Z', '2027-07-01T23:30Z');

    jest.setSystemTime(Date.parse('2027-07-01T23:00Z'));

    expect(await screen.findByText('Today, 00:30')).toBeOnTheScreen();
  });

  test('a time inside New York’s daylight-saving gap is not shifted', async () => {
    await showOfferAt('2027-03-10T12:00Z', '2027-03-14T02:30Z');

    expect(screen.getByText('Sun 14 Mar, 02:30')).toBeOnTheScreen();
  });

  test('times follow the phone’s 12 hour style', async () => {
    await showOfferAt('2027-07-01T22:30Z', '2027-07-01T23:30Z', { locale: 'en-US', uses24HourClock: false });

    expect(screen.getByText(/^Tomorrow, 12:30\sAM$/)).toBeOnTheScreen();
  });
});
