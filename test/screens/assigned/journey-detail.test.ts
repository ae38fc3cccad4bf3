import { screen, waitFor } from '@testing-library/react-native';

import { ConnectionError } from '@/api-client/errors';

import {
  buildJourney,
  buildNotice,
  buildOffer,
  getOperatorTime,
  launchOnData,
  NOW_MS,
  pressButton,
  typeText,
} from '../../support/screens';

const REQUEST_LABEL = 'I can’t do this one';
const REASON_LABEL = 'Why can’t you do it?';

async function launchOnJourney(overrides, otherJourneys = []) {
  const journey = buildJourney(overrides);
  const phone = await launchOnData({ journeys: [journey, ...otherJourneys] });
  phone.push.emitNotificationPress({ type: 'journey', journey_id: journey.id });
  await screen.findByText('Call dispatch');

  function commitChange(fields, noticeFields) {
    const changedJourney = { ...journey, ...fields };
    phone.server.setDocuments({
      journeys: [changedJourney],
      changeNotices: noticeFields ? [buildNotice(changedJourney, noticeFields)] : [],
    });
  }
  return { phone, journey, callables: phone.server.callables, commitChange };
}

test('the detail shows the fare, addresses, notes and only the first name of the passenger', async () => {
  await launchOnJourney({ notes: 'Two large cases' });

  for (const text of [
    '£125.00',
    'The Savoy',
    'Heathrow Terminal 5',
    'Two large cases',
    'Amara',
    'Pickup in 1 h 25 min',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Okafor|Name sign/)).toBeNull();
});

test('an hourly hire with no destination has one Navigate', async () => {
  await launchOnJourney({
    journey_type: 'hourly',
    dest_address: '',
    dest_lat: null,
    dest_lng: null,
    duration_minutes: 240,
  });

  expect(screen.getByText('As directed, 4 h')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Navigate/)).toHaveLength(1);
});

describe('the name sign', () => {
  const fields = { sign_name: 'Ms Okafor', flight_number: 'BA178' };

  test('is beside the first name, with the flight', async () => {
    await launchOnJourney(fields);

    expect(screen.getByText('Sign: Ms Okafor · Flight BA178')).toBeOnTheScreen();
  });

  test('keeps the screen awake only while it is shown', async () => {
    const { phone } = await launchOnJourney(fields);
    await pressButton('Name sign');
    await screen.findByRole('heading', { name: 'Ms Okafor' });
    const [{ value: allowSleep }] = phone.systemUi.keepScreenAwake.mock.results;
    expect(allowSleep).not.toHaveBeenCalled();

    await pressButton('Close');

    await waitFor(() => expect(allowSleep).toHaveBeenCalled());
  });

  test("hides an open toast, which has another journey's fare", async () => {
    const { phone } = await launchOnJourney(fields);
    phone.server.setDocuments({ offers: [buildOffer()] });
    await screen.findByText(/^New offer/);

    await pressButton('Name sign');
    await screen.findByRole('heading', { name: 'Ms Okafor' });

    expect(screen.queryAllByText(/^New offer/).length).toBe(0);
  });

  test('closes when the journey is cancelled', async () => {
    const { commitChange } = await launchOnJourney(fields);
    await pressButton('Name sign');

    commitChange({ status: 'cancelled' }, { notice_type: 'cancelled' });

    expect(await screen.findByText('Journey cancelled')).toBeOnTheScreen();
  });
});

test('an edit shows as a notice until it is acknowledged', async () => {
  const { commitChange } = await launchOnJourney();
  const changeLabel = 'Fare changed from £125.00 to £140.00';

  commitChange({ fare_minor: 14_000 }, { changes: [{ field: 'fare_minor', old_value: 12_500, new_value: 14_000 }] });

  await screen.findByLabelText(changeLabel);
  await pressButton(/^Got it/);
  await waitFor(() => expect(screen.queryAllByLabelText(changeLabel).length).toBe(0));
});

test('a journey cancelled while open says so and loses its trip controls', async () => {
  const { commitChange } = await launchOnJourney({ status: 'en_route_pickup' });

  commitChange({ status: 'cancelled' }, { notice_type: 'cancelled' });
  await pressButton(/^Got it: Journey cancelled/);

  await screen.findByText(/^Dispatch cancelled this journey/);
  expect(screen.queryByRole('button', { name: /^(Arrived|Navigate|Message)/ })).toBeNull();
});

test('a journey reassigned while open says so and hides its details', async () => {
  const { commitChange } = await launchOnJourney();

  commitChange({ driver_id: 'other' });

  await screen.findByText('This journey is no longer yours');
  expect(screen.queryByText('Amara')).toBeNull();
});

test('a completed journey leads to the next one', async () => {
  await launchOnJourney({ status: 'completed' }, [
    buildJourney({ pickup_time: getOperatorTime(0, '14:30'), pickup_address: 'The Shard' }),
  ]);

  await pressButton('Next: Today, 14:30 · The Shard');

  expect(await screen.findByLabelText('Pickup: The Shard')).toBeOnTheScreen();
});

describe('asking for reassignment', () => {
  const reassignment_request = { reason: 'Flat tyre', requested_at: NOW_MS };

  test('sends the reason, and says that the journey is still theirs', async () => {
    const { journey, callables, commitChange } = await launchOnJourney();
    callables.requestReassignment.mockImplementation(async () => commitChange({ reassignment_request }));

    await pressButton(REQUEST_LABEL);
    await typeText(REASON_LABEL, 'Flat tyre');
    await pressButton('Send request');

    expect(await screen.findByText('Still yours until dispatch confirms')).toBeOnTheScreen();
    expect(callables.requestReassignment).toHaveBeenCalledWith({ journey_id: journey.id, reason: 'Flat tyre' });
  });

  test('can be taken back', async () => {
    const { journey, callables, commitChange } = await launchOnJourney({ reassignment_request });
    callables.withdrawReassignmentRequest.mockImplementation(async () => commitChange({ reassignment_request: null }));

    await pressButton('I can do it after all');

    expect(await screen.findByText(REQUEST_LABEL)).toBeOnTheScreen();
    expect(callables.withdrawReassignmentRequest).toHaveBeenCalledWith({ journey_id: journey.id });
  });

  test('requires a reason', async () => {
    await launchOnJourney();

    await pressButton(REQUEST_LABEL);
    await pressButton('Send request');

    expect(await screen.findByText('Give dispatch a reason.')).toBeOnTheScreen();
  });

  test('keeps the reason after a failed request', async () => {
    const { callables } = await launchOnJourney();
    callables.requestReassignment.mockRejectedValue(new ConnectionError('Response lost'));
    await pressButton(REQUEST_LABEL);
    await typeText(REASON_LABEL, 'Flat tyre');

    await pressButton('Send request');

    await screen.findByText(/couldn’t reach the server/);
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('Flat tyre');
  });

  test('is disabled offline, with the reason', async () => {
    const { phone } = await launchOnJourney();

    phone.setAirplaneMode(true);

    await screen.findByText('You need a connection to tell dispatch in the app');
    expect(screen.getByRole('button', { name: REQUEST_LABEL })).toBeDisabled();
  });

  test('is not offered once the passenger is on board', async () => {
    await launchOnJourney({ status: 'on_board' });

    expect(screen.queryByText(REQUEST_LABEL)).toBeNull();
  });
});
