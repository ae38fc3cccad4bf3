import type { Offer, ZonedCalendar } from '@landau/domain';

import { groupByDay } from './day-groups';
import { sortOffers, type JobSortField } from './job-sorting';

export type OfferListRow =
  { type: 'day'; key: string; timeMs: number; offerCount: number } | { type: 'offer'; key: string; offer: Offer };

const createOfferRow = (offer: Offer): OfferListRow => ({ type: 'offer', key: offer.id, offer });
const getPickupTime = (offer: Offer) => offer.journey_summary.pickup_time;

/** Sorts `offers`, under day headings when the order is by pickup time. */
export function buildOfferRows(offers: Offer[], sortField: JobSortField, calendar: ZonedCalendar): OfferListRow[] {
  const sortedOffers = sortOffers(offers, sortField);
  if (sortField !== 'pickup_time') return sortedOffers.map(createOfferRow);

  return groupByDay(sortedOffers, getPickupTime, calendar).flatMap(({ date, items }) => [
    { type: 'day', key: date, timeMs: getPickupTime(items[0]), offerCount: items.length },
    ...items.map(createOfferRow),
  ]);
}
