import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildOffer,
  createRefusal,
  findRow,
  getOperatorTime,
  launchOnData,
  openRow,
  pressButton,
  pressControl,
  typeText,
} from '../../support/screens';
import { launchOnOffer, openDeclineSheet, serveAnswers } from './offer-fixtures';

describe('accepting', () => {
  test('the last offer opens Assigned at its journey, with no toast', async () => {
    const { phone } = await launchOnOffer();

    await pressButton('Accept');

    expect(await findRow(/The Savoy.*It’s yours/)).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.queryByLabelText(/^It’s yours/)).toBeNull();
    expect(phone.haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  test('eleven offers with no conflict take 22 taps', async () => {
    const offers = Array.from({ length: 11 }, (_, index) =>
      buildOffer({ pickup_address: `Pier ${index}`, pickup_time: getOperatorTime(index + 1, '10:00') }),
    );
    const { server } = await launchOnData({ offers });
    serveAnswers(server);

    for (const index of offers.keys()) {
      await openRow(new RegExp(`Pier ${index} to`));
      await pressButton('Accept');
    }

    expect(await screen.findByLabelText('Assigned')).toBeSelected();
    expect(server.callables.acceptOffer).toHaveBeenCalledTimes(11);
  });

  test('with another offer open, it returns to Offers, and the toast opens Assigned', async () => {
    await launchOnOffer({
      otherOffers: [buildOffer({ pickup_address: 'The Shard', pickup_time: getOperatorTime(2, '10:00') })],
    });

    await pressButton('Accept');
    await findRow(/The Shard/);
    await pressButton('It’s yours. Today, 10:25 · The Savoy');

    expect(await findRow(/The Savoy.*It’s yours/)).toBeOnTheScreen();
  });

  test('both buttons are disabled while the request runs', async () => {
    const { server } = await launchOnOffer();
    server.callables.acceptOffer.mockReturnValue(new Promise(() => {}));

    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Accept', busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  test('a double tap sends one request', async () => {
    const { server } = await launchOnOffer();
    await advanceTime(1000);
    const acceptButton = screen.getByRole('button', { name: 'Accept' });

    fireEvent.press(acceptButton);
    fireEvent.press(acceptButton);

    await findRow(/It’s yours/);
    expect(server.callables.acceptOffer).toHaveBeenCalledTimes(1);
  });

  test('a double tap on a row does not reach Accept', async () => {
    const { server } = await launchOnData({ offers: [buildOffer()] });

    await openRow();
    fireEvent.press(await screen.findByRole('button', { name: 'Accept' }));

    await advanceTime(1000);
    expect(server.callables.acceptOffer).not.toHaveBeenCalled();
  });

  test('a refusal as unavailable says so and disables Accept', async () => {
    const { server } = await launchOnOffer();
    server.callables.acceptOffer.mockRejectedValue(createRefusal('offer_unavailable'));

    await pressButton('Accept');

    expect(await screen.findByText('Offer no longer available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});

describe('declining', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await launchOnOffer());
    await openDeclineSheet();
  });

  async function expectDeclineWithReason(reason) {
    await pressButton('Decline');
    await screen.findByText('No offers right now');
    expect(server.callables.declineOffer).toHaveBeenCalledWith(expect.objectContaining({ reason }));
  }

  test('two taps decline without a reason', () => expectDeclineWithReason(null));

  test('a preset reason is sent', async () => {
    await pressControl('radio', 'Too far away');

    await expectDeclineWithReason('Too far away');
  });

  test('a typed reason is sent', async () => {
    await pressControl('radio', 'Something else');
    await typeText('Your reason', ' Car is in for its MOT ');

    await expectDeclineWithReason('Car is in for its MOT');
  });

  test('a reason over the limit gets an error that names the limit', async () => {
    await pressControl('radio', 'Something else');
    await typeText('Your reason', 'x'.repeat(201));

    expect(screen.getByText('Use 200 characters or fewer. This has 201.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  test('"Keep offer" sends nothing', async () => {
    await pressButton('Keep offer');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeEnabled();
    expect(server.callables.declineOffer).not.toHaveBeenCalled();
  });
});

test('Accept and Decline are disabled offline, with the reason', async () => {
  const { phone } = await launchOnOffer();

  phone.setAirplaneMode(true);

  expect(await screen.findByText('You need a connection to accept or decline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});
