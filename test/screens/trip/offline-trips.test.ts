import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime, buildJourney, findRow, openTab, pressButton } from '../../support/screens';
import {
  completeTrip,
  emitFixes,
  getSentLatitudes,
  getSentStages,
  launchOnJourney,
  openJourney,
  startTrip,
  waitForTextRemoval,
  waitForUpdateScope,
} from './stage-fixtures';

const CONFLICT_TEXT = 'Journey was changed by dispatch';

async function launchOffline(status) {
  const scenario = await launchOnJourney({ status });
  scenario.phone.setAirplaneMode(true);
  return scenario;
}

test('a stage is marked as unsent only once its request is slow', async () => {
  const { phone } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.server.callables.changeStage.mockReturnValue(new Promise(() => {}));

  await pressButton('Arrived at pickup');
  await screen.findByLabelText('Stage 3 of 5: Arrived');
  expect(screen.queryByText('1 stage not sent yet')).not.toBeOnTheScreen();

  await advanceTime(3000);
  expect(await screen.findByText('1 stage not sent yet')).toBeOnTheScreen();
});

test('a trip driven offline with the app killed midway is sent whole', async () => {
  const { phone } = await launchOffline('assigned');
  await startTrip();
  await waitForUpdateScope(phone, 'background');
  const latitudes = await emitFixes(phone, 2);
  await phone.killApp();
  phone.launchApp();
  await openJourney();
  await completeTrip();

  phone.setAirplaneMode(false);

  await waitFor(() => expect(getSentLatitudes(phone)).toEqual(latitudes));
  expect(getSentStages(phone)).toEqual(['en_route_pickup', 'arrived_pickup', 'on_board', 'completed']);
});

test('a journey completed offline moves to Completed, marked as unsent', async () => {
  await launchOffline('on_board');

  await pressButton('Complete');
  await pressButton('Back');

  expect(await screen.findByText('No assigned journeys')).toBeOnTheScreen();
  await openTab('Completed');
  expect(await findRow(/1 stage not sent yet/)).toBeOnTheScreen();
});

describe('after an edit by dispatch', () => {
  test('the stages are sent with no tap, and the journey reports the conflict until the next stage', async () => {
    const { phone, getJourney, updateJourney } = await launchOffline('en_route_pickup');
    await pressButton('Arrived at pickup');
    await screen.findByText('1 stage not sent yet');
    updateJourney({ notes: 'Meet at the side door' });

    phone.setAirplaneMode(false);

    await advanceTime(10_000);
    expect(await screen.findByText(CONFLICT_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Meet at the side door')).toBeOnTheScreen();
    expect(getJourney().status).toBe('arrived_pickup');
    await pressButton('Passenger on board');
    await waitForTextRemoval(CONFLICT_TEXT);
  });

  test('the next trip is sent too, and a toast names the edited journey', async () => {
    const { phone, updateJourney } = await launchOnJourney({ status: 'on_board' });
    const nextJourney = buildJourney({ pickup_address: 'Canary Wharf' });
    phone.server.setDocuments({ journeys: [nextJourney] });
    phone.setAirplaneMode(true);
    await pressButton('Complete');
    await pressButton('Back');
    await openJourney(/Canary Wharf/);
    await startTrip();
    await screen.findByText('1 stage not sent yet');
    updateJourney({});

    phone.setAirplaneMode(false);

    expect(await screen.findByLabelText(new RegExp(`^${CONFLICT_TEXT}. The Savoy`))).toBeOnTheScreen();
    expect(phone.server.getDocument(`journeys/${nextJourney.id}`).status).toBe('en_route_pickup');
  });
});

test('a trip that dispatch cancelled says how it is paid, with its times, until dismissed', async () => {
  const { phone, updateJourney } = await launchOffline('en_route_pickup');
  await completeTrip();
  updateJourney({ status: 'cancelled' });

  phone.setAirplaneMode(false);

  expect(await screen.findByText(/call dispatch to agree a payment outside the app/)).toBeOnTheScreen();
  expect(screen.getByText('Completed at 09:00')).toBeOnTheScreen();
  await pressButton(/^Dismiss the unrecorded stages/);
  await waitForTextRemoval('Stages not recorded');
});

test('a stage of a trip whose start dispatch undid says that the journey is still the driver’s', async () => {
  const { phone, updateJourney } = await launchOffline('en_route_pickup');
  await pressButton('Arrived at pickup');
  await screen.findByText('1 stage not sent yet');
  updateJourney({ status: 'assigned' });

  phone.setAirplaneMode(false);

  expect(await screen.findByText(/The journey is still yours/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start trip' })).toBeEnabled();
});

test('a trip that the driver and dispatch both completed is just completed', async () => {
  const { phone, updateJourney } = await launchOffline('en_route_pickup');
  await completeTrip();
  updateJourney({ status: 'completed' });

  phone.setAirplaneMode(false);

  expect(await screen.findByText(/The fare is under Earnings/)).toBeOnTheScreen();
  expect(screen.queryByText('Stages not recorded')).not.toBeOnTheScreen();
});
