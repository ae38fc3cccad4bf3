import {
  ACTIVE_STATUSES,
  ChangeNoticeSchema,
  CLOSED_STATUSES,
  DAY_MS,
  JourneyContactSchema,
  JourneySchema,
  LivePositionSchema,
  OfferSchema,
  OPEN_STATUSES,
  ProfileSchema,
} from '@landau/domain';

import { createCollectionQuery, createDocumentQuery } from '../live-query';

// The security rules allow these queries to owners only.

export const profilesQuery = createCollectionQuery('profiles', ProfileSchema);

export const openJourneysQuery = createCollectionQuery('journeys', JourneySchema, {
  filters: [['status', 'in', OPEN_STATUSES]],
  order: ['pickup_time', 'asc'],
});

export const activeJourneysQuery = createCollectionQuery('journeys', JourneySchema, {
  filters: [['status', 'in', ACTIVE_STATUSES]],
  order: ['pickup_time', 'asc'],
});

export const allPendingOffersQuery = createCollectionQuery('offers', OfferSchema, {
  filters: [['state', '==', 'pending']],
});

export const livePositionsQuery = createCollectionQuery('livePositions', LivePositionSchema);

/** Completed and cancelled journeys, latest pickup first. */
export function createHistoryQuery(maxCount: number) {
  return createCollectionQuery('journeys', JourneySchema, {
    filters: [['status', 'in', CLOSED_STATUSES]],
    order: ['pickup_time', 'desc'],
    limit: maxCount,
  });
}

/**
 * Every driver's unacknowledged notices. Some are never acknowledged, so `minPickupTimeMs` bounds the download. It is
 * rounded down to a day, so that the tab's badge and the list share one listener.
 */
export function createRecentNoticesQuery(minPickupTimeMs: number) {
  return createCollectionQuery('changeNotices', ChangeNoticeSchema, {
    filters: [
      ['acknowledged_at', '==', null],
      ['journey_summary.pickup_time', '>=', new Date(minPickupTimeMs - (minPickupTimeMs % DAY_MS))],
    ],
  });
}

/** The unacknowledged notices of one journey. */
export function createJourneyNoticesQuery(journeyId: string) {
  return createCollectionQuery('changeNotices', ChangeNoticeSchema, {
    filters: [
      ['journey_id', '==', journeyId],
      ['acknowledged_at', '==', null],
    ],
  });
}

export function createJourneyOffersQuery(journeyId: string) {
  return createCollectionQuery('offers', OfferSchema, { filters: [['journey_id', '==', journeyId]] });
}

export function createJourneyContactQuery(journeyId: string) {
  return createDocumentQuery(`journeyContacts/${journeyId}`, JourneyContactSchema);
}
