import {
  ACTIVE_STATUSES,
  ChangeNoticeSchema,
  CLOSED_STATUSES,
  JourneyContactSchema,
  JourneySchema,
  LivePositionSchema,
  OfferSchema,
  OPEN_STATUSES,
  ProfileSchema,
} from '@landau/domain';
import { collection, limit, orderBy, query, Timestamp, where } from 'firebase/firestore';

import { createCollectionQuery, createDocumentQuery } from '../live-query';

// The security rules allow these queries to owners only.

export const profilesQuery = createCollectionQuery('dispatch/profiles', ProfileSchema, (firestore) =>
  collection(firestore, 'profiles'),
);

export const openJourneysQuery = createCollectionQuery('dispatch/open-journeys', JourneySchema, (firestore) =>
  query(collection(firestore, 'journeys'), where('status', 'in', OPEN_STATUSES), orderBy('pickup_time')),
);

export const activeJourneysQuery = createCollectionQuery('dispatch/active-journeys', JourneySchema, (firestore) =>
  query(collection(firestore, 'journeys'), where('status', 'in', ACTIVE_STATUSES), orderBy('pickup_time')),
);

export const allPendingOffersQuery = createCollectionQuery('dispatch/pending-offers', OfferSchema, (firestore) =>
  query(collection(firestore, 'offers'), where('state', '==', 'pending')),
);

export const livePositionsQuery = createCollectionQuery('dispatch/live-positions', LivePositionSchema, (firestore) =>
  collection(firestore, 'livePositions'),
);

/** Completed and cancelled journeys, latest pickup first. */
export function createHistoryQuery(maxCount: number) {
  return createCollectionQuery(`dispatch/history/${maxCount}`, JourneySchema, (firestore) =>
    query(
      collection(firestore, 'journeys'),
      where('status', 'in', CLOSED_STATUSES),
      orderBy('pickup_time', 'desc'),
      limit(maxCount),
    ),
  );
}

/** Every driver's unacknowledged notices. Some are never acknowledged, so `minPickupTimeMs` bounds the download. */
export function createRecentNoticesQuery(minPickupTimeMs: number) {
  return createCollectionQuery(`dispatch/recent-notices/${minPickupTimeMs}`, ChangeNoticeSchema, (firestore) =>
    query(
      collection(firestore, 'changeNotices'),
      where('acknowledged_at', '==', null),
      where('journey_summary.pickup_time', '>=', Timestamp.fromMillis(minPickupTimeMs)),
    ),
  );
}

/** The unacknowledged notices of one journey. */
export function createJourneyNoticesQuery(journeyId: string) {
  return createCollectionQuery(`dispatch/journey-notices/${journeyId}`, ChangeNoticeSchema, (firestore) =>
    query(
      collection(firestore, 'changeNotices'),
      where('journey_id', '==', journeyId),
      where('acknowledged_at', '==', null),
    ),
  );
}

export function createJourneyOffersQuery(journeyId: string) {
  return createCollectionQuery(`dispatch/journey-offers/${journeyId}`, OfferSchema, (firestore) =>
    query(collection(firestore, 'offers'), where('journey_id', '==', journeyId)),
  );
}

export function createJourneyContactQuery(journeyId: string) {
  return createDocumentQuery(`journeyContacts/${journeyId}`, JourneyContactSchema);
}
