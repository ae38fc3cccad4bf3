import { fireEvent, screen } from '@testing-library/react-native';

import { findRow, launchSignedIn, openRow, pressButton, pressControl, typeText } from '../../support/app';
import {
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  readDocument,
  readJourney,
} from '../../support/backend';

let owner, driver, otherDriver, journey, phone;

beforeEach(async () => {
  [owner, driver, otherDriver] = await Promise.all([createTestOwner(), createTestDriver(), createTestDriver()]);
  journey = await createOfferedJourney(owner, [driver, otherDriver], { notes: 'Three large cases.' });
  phone = await launchSignedIn(driver);
  await openRow();
});

const readOffer = () => readDocument(`offers/${journey.offerIds[0]}`);
const acceptAsOtherDriver = () => otherDriver.call('acceptOffer', { offer_id: journey.offerIds[1] });

function editFare(fareMinor) {
  return owner.call('updateJourney', {
    journey_id: journey.id,
    version: journey.version,
    journey_fields: { fare_minor: fareMinor },
  });
}

async function openDeclineSheet() {
  await pressButton('Decline');
  await screen.findByText('Decline this offer?');
}

test('Offer detail shows the terms and the countdown, and not the passenger', async () => {
  expect(await screen.findByLabelText('Pickup: The Savoy, Strand, London')).toBeOnTheScreen();
  expect(screen.getByLabelText('Destination: Heathrow Terminal 5, Longford')).toBeOnTheScreen();
  expect(screen.getByText('£125.00')).toBeOnTheScreen();
  expect(screen.getByText('Three large cases.')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: /^(29|30) min left$/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Amara/)).toBeNull();
});

describe('accepting', () => {
  test('the journey appears under Assigned', async () => {
    await pressButton('Accept');

    expect(await findRow(/The Savoy to Heathrow Terminal 5.*Assigned/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Assigned')).toBeSelected();
    expect(await readJourney(journey.id)).toMatchObject({ status: 'assigned', driver_id: driver.id });
  });

  test('success gives a haptic and a toast', async () => {
    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: /^It’s yours/ })).toBeOnTheScreen();
    expect(phone.haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  test('both buttons are disabled while the request runs', async () => {
    await pressButton('Accept');

    expect(screen.getByRole('button', { name: 'Accept', busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  test('a double tap has one outcome', async () => {
    const acceptButton = await screen.findByRole('button', { name: 'Accept' });

    fireEvent.press(acceptButton);
    fireEvent.press(acceptButton);

    await findRow(/Assigned/);
    expect(phone.haptics.playFeedback).toHaveBeenCalledTimes(1);
  });

  test('the second driver to accept sees "Offer no longer available"', async () => {
    // The hanging connection keeps the first accept from reaching this phone before its own tap.
    phone.proxy.setMode('hang');
    await acceptAsOtherDriver();

    await pressButton('Accept');
    phone.proxy.setMode('forward');

    expect(await screen.findByText('Offer no longer available')).toBeOnTheScreen();
    expect(await readJourney(journey.id)).toMatchObject({ driver_id: otherDriver.id });
  });
});

describe('declining', () => {
  test('two taps decline without a reason', async () => {
    await openDeclineSheet();
    await pressButton('Decline');

    expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
    expect(await readOffer()).toMatchObject({ state: 'declined', decline_reason: null });
  });

  test('a preset reason reaches dispatch', async () => {
    await openDeclineSheet();
    await pressControl('radio', 'Too far away');
    await pressButton('Decline');

    await screen.findByText('No offers right now');
    expect(await readOffer()).toMatchObject({ decline_reason: 'Too far away' });
  });

  test('a typed reason reaches dispatch', async () => {
    await openDeclineSheet();
    await pressControl('radio', 'Something else');
    await typeText('Your reason', ' Car is in for its MOT ');
    await pressButton('Decline');

    await screen.findByText('No offers right now');
    expect(await readOffer()).toMatchObject({ decline_reason: 'Car is in for its MOT' });
  });

  test('a reason over the limit gets an error that names the limit', async () => {
    await openDeclineSheet();
    await pressControl('radio', 'Something else');
    await typeText('Your reason', 'x'.repeat(201));

    expect(screen.getByText('Use 200 characters or fewer. This has 201.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  test('"Keep offer" sends nothing', async () => {
    await openDeclineSheet();
    await pressButton('Keep offer');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeEnabled();
    expect(phone.proxy.getRequestCount('declineOffer')).toBe(0);
  });
});

describe('while the offer is open on screen', () => {
  test('another driver’s accept disables both buttons and says why, with no tap', async () => {
    await acceptAsOtherDriver();

    expect(await screen.findByText('Offer no longer available')).toBeOnTheScreen();
    expect(screen.getByText('Another driver has this journey.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  test('another driver’s accept closes the decline sheet', async () => {
    await openDeclineSheet();

    await acceptAsOtherDriver();

    await screen.findByText('Offer no longer available');
    expect(screen.queryByText('Decline this offer?')).toBeNull();
  });

  test('a cancellation says that dispatch cancelled the journey', async () => {
    await owner.call('cancelJourney', { journey_id: journey.id, version: journey.version });

    expect(await screen.findByText('Dispatch cancelled this journey.')).toBeOnTheScreen();
  });

  test('a direct assignment to this driver says that the journey is theirs', async () => {
    await owner.call('assignJourney', { journey_id: journey.id, version: journey.version, driver_id: driver.id });

    expect(await screen.findByText('It’s yours')).toBeOnTheScreen();
  });

  test('an edit leaves the terms on screen unchanged, and disables Accept', async () => {
    await editFare(9_000);

    await screen.findByText('Dispatch changed the details and sent you a new offer.');
    expect(screen.getByText('£125.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  test('a replaced offer shows the journey’s current terms once the journey is the driver’s', async () => {
    await editFare(9_000);

    await driver.call('acceptOffer', { offer_id: (await readOffer()).replaced_by });

    await screen.findByText('It’s yours');
    expect(screen.getByText('£90.00')).toBeOnTheScreen();
  });

  test('a replaced offer links to its replacement', async () => {
    await editFare(9_000);

    await pressButton('View the new offer');

    expect(await screen.findByText('£90.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  });
});
