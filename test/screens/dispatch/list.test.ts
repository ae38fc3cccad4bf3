import { DAY_MS, HOUR_MS, MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildNotice,
  findRow,
  getOperatorTime,
  getRowLabels,
  launchOnData,
  NOW_MS,
  openRow,
  pressButton,
  typeText,
} from '../../support/screens';
import {
  buildAssignedJourney,
  buildDraft,
  buildJourneyOffer,
  buildOfferedJourney,
  findHeading,
  launchAsOwner,
  launchDispatch,
} from './dispatch-fixtures';

const getTimeIn = (minutes) => NOW_MS + minutes * MINUTE_MS;

/** 150 journeys over two weeks, a fifth of them drafts. The last three are emergencies. */
function buildFortnight() {
  const bookings = Array.from({ length: 147 }, (_, index) =>
    (index % 5 === 4 ? buildDraft : buildAssignedJourney)({
      passenger_name: `Guest ${index}`,
      pickup_time: getTimeIn(120 + index * 135),
    }),
  );
  bookings[140].passenger_name = 'Catherine Whitmore';
  const unansweredJourney = buildOfferedJourney({ passenger_name: 'Unanswered', pickup_time: getTimeIn(40) });
  const emergencies = [
    unansweredJourney,
    buildAssignedJourney({ passenger_name: 'Unstarted', pickup_time: getTimeIn(10) }),
    buildAssignedJourney({ passenger_name: 'Waiting', status: 'en_route_pickup', pickup_time: getTimeIn(-5) }),
  ];
  return { journeys: [...bookings, ...emergencies], offers: [buildJourneyOffer(unansweredJourney)] };
}

const getPassengerNames = () => getRowLabels().map((label) => label.split(',')[0]);

test('a driver has no Dispatch tab', async () => {
  await launchOnData();

  expect(screen.queryByLabelText(/^Dispatch/)).toBeNull();
});

test('with no journeys, the list says how to start', async () => {
  await launchDispatch();

  expect(await findHeading('No journeys yet')).toBeOnTheScreen();
});

test('a row names the passenger and the driver, under its day', async () => {
  await launchDispatch({ journeys: [buildAssignedJourney({ pickup_time: getOperatorTime(1, '10:00') })] });

  expect(await findRow()).toHaveAccessibleName(/^Amara Okafor, Tomorrow, 10:00, .*, Assigned, Daniel Mensah$/);
  expect(await findRow()).toHaveTextContent(/Amara Okafor.*Daniel Mensah/);
  expect(screen.getByRole('heading', { name: /^Tomorrow/ })).toHaveTextContent(/1 journey/);
});

describe('Needs you', () => {
  test('starts with the emergencies among 150 journeys over two weeks', async () => {
    await launchDispatch(buildFortnight());

    expect(await findHeading(/^Needs you/)).toHaveTextContent(/7 journeys/);
    expect(getPassengerNames().slice(0, 4)).toEqual(['Waiting', 'Unstarted', 'Unanswered', 'Guest 4']);
  });

  test('is counted on the tab before the tab is opened', async () => {
    await launchAsOwner(buildFortnight());

    expect(await screen.findByLabelText('Dispatch, 7 journeys need you')).toHaveTextContent(/7/);
    expect(screen.queryByText('Needs you', { includeHiddenElements: true })).toBeNull();
  });

  test('is counted again as the pickup nears, with no change of data', async () => {
    await launchAsOwner({ journeys: [buildAssignedJourney({ pickup_time: getTimeIn(16) })] });
    await screen.findByLabelText('Dispatch');

    await advanceTime(MINUTE_MS);

    expect(await screen.findByLabelText('Dispatch, 1 journey needs you')).toBeOnTheScreen();
  });

  test.each([
    ['The driver no longer has access', { driver_id: 'former', pickup_time: NOW_MS + 10 * DAY_MS }],
    ['Needs a driver now', { status: 'offered', driver_id: null, pickup_time: getTimeIn(60) }],
    ['Not started yet', { pickup_time: getTimeIn(15) }],
    ['Late: not at the pickup yet', { status: 'en_route_pickup', pickup_time: getTimeIn(-1) }],
  ])('has the alert "%s"', async (alertText, overrides) => {
    const journey = buildAssignedJourney(overrides);

    await launchDispatch({ journeys: [journey], offers: journey.driver_id ? [] : [buildJourneyOffer(journey)] });

    expect(await findRow()).toHaveAccessibleName(new RegExp(`, ${alertText}$`));
    expect(screen.getByText('Needs you')).toBeOnTheScreen();
  });

  test('leaves a draft and an unacknowledged change over 48 hours away to their own rows', async () => {
    const editedJourney = buildAssignedJourney({ pickup_time: NOW_MS + 50 * HOUR_MS });

    await launchDispatch({
      journeys: [buildDraft({ pickup_time: NOW_MS + 49 * HOUR_MS }), editedJourney],
      changeNotices: [buildNotice(editedJourney, { driver_id: 'daniel' })],
    });

    expect(await findRow(/Draft, Needs a driver$/)).toBeOnTheScreen();
    expect(await findRow(/Daniel Mensah hasn’t acknowledged the change$/)).toBeOnTheScreen();
    expect(screen.queryByText('Needs you')).toBeNull();
  });

  test('loses a journey that is taken from a driver with no access', async () => {
    const journey = buildAssignedJourney({ driver_id: 'former' });
    const { server } = await launchDispatch({ journeys: [journey] });
    await screen.findByText('Needs you');

    server.setDocuments({
      journeys: [{ ...journey, driver_id: 'sofia' }],
      changeNotices: [buildNotice(journey, { driver_id: 'former', notice_type: 'removed' })],
    });

    expect(await findRow(/Assigned, Sofia Marchetti$/)).toBeOnTheScreen();
    expect(screen.queryByText('Needs you')).toBeNull();
  });

  test('loses a draft that is offered, whose row then counts its offers', async () => {
    const journey = buildDraft();
    const { server } = await launchDispatch({ journeys: [journey] });
    await findRow(/Draft, Needs a driver$/);

    server.setDocuments({ journeys: [{ ...journey, status: 'offered' }], offers: [buildJourneyOffer(journey)] });

    expect(await findRow(/Offered, 1 offer pending$/)).toBeOnTheScreen();
    expect(screen.queryByText('Needs you')).toBeNull();
  });

  test('has a cancellation that its driver has not acknowledged', async () => {
    const journey = buildAssignedJourney({ status: 'cancelled' });

    await launchDispatch({
      journeys: [journey],
      changeNotices: [buildNotice(journey, { driver_id: 'daniel', notice_type: 'cancelled' })],
    });

    expect(await findRow(/Amara Okafor.*Daniel Mensah hasn’t acknowledged the cancellation$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Dispatch, 1 journey needs you')).toBeOnTheScreen();
  });
});

describe('the search', () => {
  test('finds one of 150 bookings by part of the name, and says what it covers', async () => {
    await launchDispatch(buildFortnight());

    await typeText('Find a journey', 'whitm');

    expect(getPassengerNames()).toEqual(['Catherine Whitmore']);
    expect(screen.getByText('Searching only the 150 journeys loaded here')).toBeOnTheScreen();
    await openRow();
    expect(await findHeading('Journey')).toBeOnTheScreen();
  });

  test('finds a journey in the history by passenger, driver, address, flight or id', async () => {
    const journey = buildAssignedJourney({
      id: 'V1StGXR8_Z5jdHi6B-myT',
      status: 'completed',
      passenger_name: 'Søren Holm',
      driver_id: 'sofia',
      pickup_address: 'Claridge’s, Brook Street',
      dest_address: 'Luton Airport, LU2 9LY',
      flight_number: 'SK502',
    });
    await launchDispatch({ journeys: [journey, buildAssignedJourney()] });

    for (const searchText of ['soren', 'marchetti', 'claridges', 'lu2', 'sk 502', journey.id, 'v1stg']) {
      await typeText('Find a journey', searchText);
      expect([searchText, getPassengerNames()]).toEqual([searchText, ['Søren Holm']]);
    }
  });

  test('with no match loads no more history, and can be cleared', async () => {
    const journeys = Array.from({ length: 60 }, (_, index) =>
      buildAssignedJourney({ status: 'completed', pickup_time: NOW_MS - (index + 2) * HOUR_MS }),
    );
    await launchDispatch({ journeys });

    await typeText('Find a journey', 'nobody');
    await findHeading('No loaded journey matches');
    await advanceTime(1000);

    expect(screen.getByText('Searching only the 25 journeys loaded here')).toBeOnTheScreen();
    await pressButton('Clear search');
    expect(screen.getByText('History · Today')).toBeOnTheScreen();
  });
});
