import type { Journey, JourneySummary, Offer } from '@landau/domain';

import type { JourneySortField } from '@/api-client/queries/journeys';

export const JOB_SORT_FIELDS = ['pickup_time', 'expires_at', 'fare_minor'] as const;
export type JobSortField = (typeof JOB_SORT_FIELDS)[number];

/** Earliest pickup first, or highest fare first with the pickup time as the tie-breaker. */
function compareSummaries(first: JourneySummary, second: JourneySummary, sortField: JobSortField): number {
  const fareOrder = sortField === 'fare_minor' ? second.fare_minor - first.fare_minor : 0;
  return fareOrder || first.pickup_time - second.pickup_time;
}

export function sortOffers(offers: Offer[], sortField: JobSortField): Offer[] {
  return [...offers].sort((first, second) => {
    const expiryOrder = sortField === 'expires_at' ? first.expires_at - second.expires_at : 0;
    return expiryOrder || compareSummaries(first.journey_summary, second.journey_summary, sortField);
  });
}

export function sortJourneys<Item extends Journey>(journeys: Item[], sortField: JourneySortField): Item[] {
  return [...journeys].sort((first, second) => compareSummaries(first, second, sortField));
}

/** Only offers expire, so the other lists fall back to the pickup time. */
export function getJourneySortField(sortField: JobSortField): JourneySortField {
  return sortField === 'expires_at' ? 'pickup_time' : sortField;
}
