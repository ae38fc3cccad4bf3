import { createZonedCalendar, DAY_MS, HOUR_MS } from '@landau/domain';

import { listDispatchEntries } from '@/utils/dispatch/dispatch-entries';
import { buildDispatchSections, listDispatchRows } from '@/utils/dispatch/dispatch-rows';

import { createJourney, createOffer, NOW_MS } from '../../domain/fixtures';
import { buildNotice, buildProfile } from '../../support/documents';

const calendar = createZonedCalendar('Europe/London');
const profiles = [{ id: 'owner' }, { id: 'driver' }, { id: 'other-driver' }, { id: 'former', authorised: false }];
const profilesById = new Map(profiles.map((profile) => [profile.id, buildProfile(profile)]));
const offeredJourney = createJourney({ status: 'offered', driver_id: null });

function listEntries({ openJourneys = [], offers = [], notices = [] }) {
  const context = { profilesById, userId: 'owner', nowMs: NOW_MS };
  return listDispatchEntries(openJourneys, { offers, unacknowledgedNotices: notices }, context);
}

/** Returns `# section` for a heading, and the journey's id for any other row. */
function listRowNames({ closedJourneys = [], ...documents }, searchText = '') {
  const sections = buildDispatchSections(listEntries(documents), closedJourneys, calendar);
  const rows = listDispatchRows(sections, searchText, profilesById);
  return rows.map((row) => (row.type === 'heading' ? `# ${row.section}` : row.entry.journeyId));
}

function createNotice(journey, notice_type, overrides) {
  return buildNotice(journey, { driver_id: 'driver', notice_type, ...overrides });
}

test('no journeys give no headings', () => {
  expect(listRowNames({})).toEqual([]);
});

test('the sections are alerts, running trips, each day ahead and history', () => {
  const rowNames = listRowNames({
    openJourneys: [
      ...['assigned', 'on_board', 'draft'].map((status) => createJourney({ id: status, status })),
      createJourney({ id: 'tomorrow', pickup_time: NOW_MS + DAY_MS }),
    ],
    closedJourneys: [createJourney({ id: 'completed', status: 'completed' })],
  });

  expect(rowNames.join(' ')).toBe(
    '# attention draft # active on_board # upcoming assigned # upcoming tomorrow # history completed',
  );
});

test('alerts are ordered by pickup time, those of closed journeys included', () => {
  const cancelledJourney = createJourney({ id: 'cancelled', status: 'cancelled', pickup_time: NOW_MS + 2 * HOUR_MS });

  const rowNames = listRowNames({
    openJourneys: [
      createJourney({ id: 'late-finish', status: 'on_board', pickup_time: NOW_MS - 3 * HOUR_MS }),
      createJourney({ id: 'draft', status: 'draft' }),
      createJourney({ id: 'requested', pickup_time: NOW_MS + 3 * HOUR_MS, reassignment_request: { reason: 'Ill' } }),
    ],
    closedJourneys: [cancelledJourney],
    notices: [createNotice(cancelledJourney, 'cancelled')],
  });

  expect(rowNames).toEqual(['# attention', 'late-finish', 'draft', 'cancelled', 'requested']);
});

test('a journey that both listeners report has one row', () => {
  const rowNames = listRowNames({
    openJourneys: [createJourney()],
    closedJourneys: [createJourney({ status: 'cancelled' })],
  });

  expect(rowNames).toEqual(['# upcoming', 'journey']);
});

test('a short search does not match an id by chance', () => {
  const openJourneys = [createJourney({ id: '3fabe7c1' }), createJourney({ passenger_name: 'Ken Abe' })];

  expect(listRowNames({ openJourneys }, 'abe')).toEqual(['# upcoming', 'journey']);
});

describe('offers', () => {
  test('a pending offer past its expiry is not counted', () => {
    const offers = [createOffer(), createOffer({ expires_at: NOW_MS })];

    expect(listEntries({ openJourneys: [offeredJourney], offers })).toMatchObject([{ openOfferCount: 1 }]);
  });

  test('a journey whose offers have all expired needs a driver', () => {
    const openJourneys = [{ ...offeredJourney, pickup_time: NOW_MS + 2 * HOUR_MS }];

    const entries = listEntries({ openJourneys, offers: [createOffer({ expires_at: NOW_MS })] });

    expect(entries).toMatchObject([{ alerts: ['needs_driver'] }]);
  });
});

describe('an acknowledgement', () => {
  test.each(['cancelled', 'removed'])('of a %s notice is awaited for a closed journey', (noticeType) => {
    expect(listRowNames({ notices: [createNotice(createJourney(), noticeType)] })).toEqual(['# attention', 'journey']);
  });

  test('from each of two drivers of a closed journey shares one row', () => {
    const notices = [
      createNotice(createJourney(), 'removed', { driver_id: 'other-driver' }),
      createNotice(createJourney(), 'cancelled'),
    ];

    expect(listEntries({ notices })).toMatchObject([{ notices }]);
  });

  test('of an edit is awaited during the trip', () => {
    const journey = createJourney({ status: 'on_board' });

    const entries = listEntries({ openJourneys: [journey], notices: [createNotice(journey, 'edited')] });

    expect(entries).toMatchObject([{ alerts: ['unacknowledged_change'] }]);
  });

  test.each([
    ['from a driver without access', {}, 'removed', 'former'],
    ['from the signed-in owner', { driver_id: 'owner' }, 'edited', 'owner'],
    ['of an edit, from a driver who has since been taken off', {}, 'edited', 'other-driver'],
    ['of an assignment whose trip has started', { status: 'en_route_pickup' }, 'assigned', 'driver'],
  ])('is not awaited %s', (_description, journeyOverrides, noticeType, driver_id) => {
    const journey = createJourney(journeyOverrides);

    const entries = listEntries({
      openJourneys: [journey],
      notices: [createNotice(journey, noticeType, { driver_id })],
    });

    expect(entries).toMatchObject([{ alerts: [] }]);
  });

  test('of an edit is not awaited for a closed journey', () => {
    expect(listEntries({ notices: [createNotice(createJourney(), 'edited')] })).toEqual([]);
  });

  test.each([
    ['is not awaited once the journey would have ended', NOW_MS - 3 * HOUR_MS, 0],
    ['is awaited when the journey was already late', NOW_MS, 1],
  ])('of a cancellation %s', (_description, created_at, expectedCount) => {
    const journey = createJourney({ pickup_time: NOW_MS - 2 * HOUR_MS });

    expect(listEntries({ notices: [createNotice(journey, 'cancelled', { created_at })] })).toHaveLength(expectedCount);
  });
});
