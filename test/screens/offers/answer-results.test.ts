import { HOUR_MS, SECOND_MS } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  buildOffer,
  createRefusal,
  findRow,
  getOperatorTime,
  openRow,
  pressButton,
  pressControl,
  typeText,
} from '../../support/screens';
import { launchOnOffer, openDeclineSheet } from './offer-fixtures';

const LOST_ANSWER_LABEL = 'Your answer didn’t arrive, The Savoy to Heathrow Terminal 5, Today, 10:25';

let phone, server, offer;

beforeEach(async () => {
  const otherOffer = buildOffer({ pickup_address: 'The Shard', pickup_time: getOperatorTime(2, '10:00') });
  ({ phone, server, offer } = await launchOnOffer({ otherOffers: [otherOffer] }));
});

/** The network returns after the answer's validity has ended. */
async function restoreNetworkLate() {
  const refusal = createRefusal('invalid_request', { field: 'valid_until' });
  server.callables.acceptOffer.mockRejectedValue(refusal);
  server.callables.declineOffer.mockRejectedValue(refusal);
  await advanceTime(20 * SECOND_MS);
  phone.setAirplaneMode(false);
}

describe('an accept with no response', () => {
  beforeEach(async () => {
    server.setIsReachable(false);
    await pressButton('Accept');
    await screen.findByText('Checking with dispatch…');
  });

  test('keeps checking, although the last snapshot says that the offer is open', async () => {
    await advanceTime(30 * SECOND_MS);

    expect(screen.getByText('Checking with dispatch…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  test('stays listed after its offer has expired', async () => {
    await pressButton('Back');

    phone.device.advanceClock(HOUR_MS);
    await advanceTime(2 * SECOND_MS);

    expect(await findRow()).toHaveAccessibleName(/The Savoy.*Checking…/);
  });

  test('ends on its own screen as still open, which leaves no result under Offers', async () => {
    await restoreNetworkLate();
    await screen.findByText('This offer is still open');
    await advanceTime(2 * SECOND_MS);

    await pressButton('Back');

    await findRow(/The Savoy/);
    expect(screen.queryByText('Your answer didn’t arrive')).toBeNull();
  });

  test('leaves its result under Offers when Back is pressed just as it appears', async () => {
    await restoreNetworkLate();
    await screen.findByText('This offer is still open');

    await pressButton('Back');

    expect(await screen.findByLabelText(`${LOST_ANSWER_LABEL}, This offer is still open`)).toBeOnTheScreen();
  });

  test('names its journey when it succeeds while another offer is open', async () => {
    await pressButton('Back');
    await openRow(/The Shard/);

    phone.setAirplaneMode(false);

    expect(await screen.findByLabelText('It’s yours. Today, 10:25 · The Savoy')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pickup: The Shard')).toBeOnTheScreen();
  });

  test('stays on its screen when it succeeds while the phone is locked', async () => {
    phone.lifecycle.setIsInForeground(false);

    phone.setAirplaneMode(false);

    expect(await screen.findByRole('button', { name: 'View journey' })).toBeOnTheScreen();
  });

  describe('that ends as still open after the driver has gone back', () => {
    beforeEach(async () => {
      await pressButton('Back');
      server.setDocuments({
        offers: [buildOffer({ pickup_address: 'Holland Park', pickup_time: getOperatorTime(3, '10:00') })],
      });
      await restoreNetworkLate();
      await screen.findByLabelText(`${LOST_ANSWER_LABEL}, This offer is still open`);
    });

    test('is shown again after a restart', async () => {
      await phone.killApp();
      phone.launchApp();

      expect(await screen.findByLabelText(`${LOST_ANSWER_LABEL}, This offer is still open`)).toBeOnTheScreen();
      expect(screen.getByLabelText('Offers, 3 offers, 1 result to read')).toBeOnTheScreen();
    });

    test('goes with "Got it"', async () => {
      await pressButton(/^Got it/);

      await waitFor(() => expect(screen.queryAllByText('Your answer didn’t arrive').length).toBe(0));
    });

    test('stops saying that the offer is open once it is taken', async () => {
      server.updateDocument(`offers/${offer.id}`, { state: 'withdrawn', withdrawal_reason: 'journey_assigned' });

      expect(await screen.findByLabelText(`${LOST_ANSWER_LABEL}, Offer no longer available`)).toBeOnTheScreen();
    });
  });
});

test('a decline that did not arrive keeps its typed reason across a restart', async () => {
  await openDeclineSheet();
  await pressControl('radio', 'Something else');
  await typeText('Your reason', 'Car is in for its MOT');
  server.setIsReachable(false);
  await pressButton('Decline');
  await screen.findByText('Checking with dispatch…');
  await phone.killApp();
  phone.launchApp();
  await restoreNetworkLate();

  await pressButton(`${LOST_ANSWER_LABEL}, This offer is still open`);
  await openDeclineSheet();

  expect(screen.getByLabelText('Your reason')).toHaveDisplayValue('Car is in for its MOT');
});
