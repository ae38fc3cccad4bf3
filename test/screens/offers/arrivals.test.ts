import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  buildOffer,
  findRow,
  getRuntime,
  launchOnData,
  openTab,
  pressButton,
} from '../../support/screens';
import { launchOnOffer } from './offer-fixtures';

const TOAST_LABEL = 'New offer: £320.00. Today, 10:25 · The Shard';

function sendOffer(server, fields) {
  server.setDocuments({ offers: [buildOffer({ fare_minor: 32_000, pickup_address: 'The Shard', ...fields })] });
}

describe('an offer that arrives in view on Offers', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchOnData();
    sendOffer(phone.server);
    await findRow();
    await advanceTime(1000);
  });

  test('is counted in the tab badges', () => {
    expect(screen.getByLabelText('Offers, 1 offer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Jobs, 1 offer')).toBeOnTheScreen();
  });

  test('gives a haptic and an announcement, and no toast', () => {
    expect(phone.haptics.playFeedback).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(TOAST_LABEL);
    expect(screen.queryByLabelText(TOAST_LABEL)).toBeNull();
  });

  test('is not announced again after the listeners restart', async () => {
    getRuntime(phone).listeners.restartListeners();
    await advanceTime(1000);

    expect(phone.haptics.playFeedback).toHaveBeenCalledTimes(1);
  });
});

describe('an offer that arrives while another is being read', () => {
  beforeEach(async () => {
    const { server } = await launchOnOffer({ fields: { fare_minor: 3_500 } });
    sendOffer(server);
  });

  test('has a toast that opens it', async () => {
    await pressButton(TOAST_LABEL);

    expect(await screen.findByText('£320.00')).toBeOnTheScreen();
  });

  test('has its toast above the footer', async () => {
    fireEvent(screen.getByRole('button', { name: 'Accept' }), 'layout', { nativeEvent: { layout: { height: 81 } } });

    await screen.findByLabelText(TOAST_LABEL);

    expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: 81 });
    expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ bottom: 0 });
  });

  test('ignores a tap in the first moment of its toast', async () => {
    fireEvent.press(await screen.findByLabelText(TOAST_LABEL));
    await advanceTime(500);

    expect(screen.getByText('£35.00')).toBeOnTheScreen();
  });
});

test('the toast of a replacement says what changed', async () => {
  const { server } = await launchOnData();

  sendOffer(server, { fare_minor: 9_500, changes: [{ field: 'fare_minor', old_value: 12_000, new_value: 9_500 }] });

  expect(
    await screen.findByLabelText(/^Offer changed: £95.00.*Fare changed from £120.00 to £95.00$/s),
  ).toBeOnTheScreen();
});

test('the toast of a replacement is shown although an offer in view follows at once', async () => {
  const { server } = await launchOnData();

  sendOffer(server, { fare_minor: 9_500, changes: [{ field: 'fare_minor', old_value: 12_000, new_value: 9_500 }] });
  await findRow();
  sendOffer(server);

  expect(await screen.findByLabelText(/^Offer changed: £95.00/)).toBeOnTheScreen();
});

test('offers that arrive together share a toast that opens Offers', async () => {
  const { server } = await launchOnData();
  await openTab('Settings');

  server.setDocuments({ offers: [buildOffer(), buildOffer({ pickup_address: 'The Shard' })] });
  await pressButton('2 new offers');

  expect(await findRow(/The Shard/)).toBeOnTheScreen();
});
