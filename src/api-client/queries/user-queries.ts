import { FIRST_PAGE_SIZE } from '@/constants/paging';

import { createProfileQuery, operatorQuery } from './account';
import { createUnacknowledgedNoticesQuery } from './change-notices';
import { createAssignedJourneysQuery, createClosedJourneysQuery } from './journeys';
import { createPendingOffersQuery } from './offers';

/** The queries whose results the app stores for an offline launch. */
export function createUserQueries(userId: string, nowMs: number) {
  return {
    profile: createProfileQuery(userId),
    operator: operatorQuery,
    offers: createPendingOffersQuery(userId),
    assignedJourneys: createAssignedJourneysQuery(userId),
    closedJourneys: createClosedJourneysQuery(userId, 'pickup_time', FIRST_PAGE_SIZE),
    changeNotices: createUnacknowledgedNoticesQuery(userId, nowMs),
  };
}

export type UserQueries = ReturnType<typeof createUserQueries>;
