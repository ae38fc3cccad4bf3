import { HOUR_MS } from '@landau/domain';

import { buildDispatchRows } from '@/utils/dispatch/dispatch-rows';

import { createJourney, createOffer, NOW_MS } from '../../domain/fixtures';

const EMPTY_DOCUMENTS = { openJourneys: [], closedJourneys: [], pendingOffers: [], unacknowledgedNotices: [] };
const offeredJourney = createJourney({ status: 'offered', driver_id: null });

function buildRows(documents) {
  return buildDispatchRows({ ...EMPTY_DOCUMENTS, ...documents }, NOW_MS);
}

function listRowKeys(documents) {
  return buildRows(documents).map((row) => row.key);
}

function createNotice(noticeType, journeyId) {
  return { id: noticeType, journey_id: journeyId, driver_id: 'driver', notice_type: noticeType };
}

test('no journeys give no headings', () => {
  expect(buildRows({})).toEqual([]);
});

test('the sections are alerts, running trips, upcoming journeys and history', () => {
  const rowKeys = listRowKeys({
    openJourneys: ['assigned', 'on_board', 'draft'].map((status) => createJourney({ id: status, status })),
    closedJourneys: [createJourney({ id: 'completed', status: 'completed' })],
  });

  expect(rowKeys).toEqual([
    'attention',
    'journey/draft',
    'active',
    'journey/on_board',
    'upcoming',
    'journey/assigned',
    'history',
    'journey/completed',
  ]);
});

test('alerts are ordered by urgency, then by pickup time', () => {
  const [, ...rows] = buildRows({
    openJourneys: [
      createJourney({ id: 'late-finish', status: 'on_board', pickup_time: NOW_MS - 3 * HOUR_MS }),
      createJourney({ id: 'late-start', pickup_time: NOW_MS - HOUR_MS }),
      createJourney({ id: 'edited' }),
      createJourney({ id: 'first-draft', status: 'draft' }),
      createJourney({ id: 'second-draft', status: 'draft', pickup_time: NOW_MS + 2 * HOUR_MS }),
      createJourney({ id: 'requested', pickup_time: NOW_MS + 3 * HOUR_MS, reassignment_request: { reason: 'Ill' } }),
    ],
    unacknowledgedNotices: [createNotice('edited', 'edited'), createNotice('assigned', 'late-start')],
  });

  expect(rows.map((row) => row.journey.id)).toEqual([
    'requested',
    'late-start',
    'first-draft',
    'second-draft',
    'late-finish',
    'edited',
  ]);
});

test('a pending offer past its expiry is not counted', () => {
  const pendingOffers = [createOffer(), createOffer({ expires_at: NOW_MS })];

  const [, row] = buildRows({ openJourneys: [offeredJourney], pendingOffers });

  expect(row).toMatchObject({ openOfferCount: 1, alerts: [] });
});

test('a journey whose offers have all expired needs a driver', () => {
  const [, row] = buildRows({ openJourneys: [offeredJourney], pendingOffers: [createOffer({ expires_at: NOW_MS })] });

  expect(row.alerts).toEqual(['needs_driver']);
});

test.each(['cancelled', 'removed'])('an unacknowledged %s notice of a closed journey is an alert', (noticeType) => {
  const rowKeys = listRowKeys({ unacknowledgedNotices: [createNotice(noticeType, 'closed')] });

  expect(rowKeys).toEqual(['attention', `notice/${noticeType}`]);
});

test('an unacknowledged edit of a completed journey is no alert', () => {
  const rowKeys = listRowKeys({
    closedJourneys: [createJourney({ status: 'completed' })],
    unacknowledgedNotices: [createNotice('edited', 'journey')],
  });

  expect(rowKeys).toEqual(['history', 'journey/journey']);
});

test('a journey that both listeners report has one row', () => {
  const rowKeys = listRowKeys({
    openJourneys: [createJourney()],
    closedJourneys: [createJourney({ status: 'cancelled' })],
  });

  expect(rowKeys).toEqual(['upcoming', 'journey/journey']);
});
