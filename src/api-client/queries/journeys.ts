import { CLOSED_STATUSES, JourneySchema, SCHEDULED_STATUSES } from '@landau/domain';

import { createCollectionQuery, createDocumentQuery } from '../live-query';

export type JourneySortField = 'pickup_time' | 'fare_minor';

/** The driver's journeys from `assigned` through `on_board`. */
export function createAssignedJourneysQuery(driverId: string) {
  return createCollectionQuery('journeys', JourneySchema, {
    filters: [
      ['driver_id', '==', driverId],
      ['status', 'in', SCHEDULED_STATUSES],
    ],
  });
}

/** The driver's completed and cancelled journeys, in descending order of `sortField`. */
export function createClosedJourneysQuery(driverId: string, sortField: JourneySortField, maxCount: number) {
  return createCollectionQuery('journeys', JourneySchema, {
    filters: [
      ['driver_id', '==', driverId],
      ['status', 'in', CLOSED_STATUSES],
    ],
    order: [sortField, 'desc'],
    limit: maxCount,
  });
}

export function createJourneyQuery(journeyId: string) {
  return createDocumentQuery(`journeys/${journeyId}`, JourneySchema);
}
