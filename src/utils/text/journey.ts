import { getShortAddress, type JourneyStatus, type JourneySummary } from '@landau/domain';

import { translate } from '@/locales/translate';

import { formatDuration } from './duration';
import type { Formatter } from './formatter';

const KM_PER_MILE = 1.609344;
const MILE_COUNTRIES = ['GB', 'US'];

/** `Belgravia to City Airport`, or `Belgravia, as directed` with no destination. */
export function formatRoute(summary: Pick<JourneySummary, 'pickup_address' | 'dest_address'>): string {
  const pickup = getShortAddress(summary.pickup_address);
  if (summary.dest_address === '') return translate('common.routeAsDirected', { pickup });
  return translate('common.route', { pickup, destination: getShortAddress(summary.dest_address) });
}

/** `As directed, 4 h` */
export function formatHire({ duration_minutes }: JourneySummary): string {
  return translate('common.asDirected', { duration: formatDuration(duration_minutes) });
}

/** `Tomorrow, 08:00 · Holland Park` */
export function formatTimeAndPickup(summary: JourneySummary, formatter: Formatter): string {
  return `${formatter.formatDateTime(summary.pickup_time)} · ${getShortAddress(summary.pickup_address)}`;
}

/** `Canary Wharf to Gatwick`, with `Today, 16:00` on a line of its own, so that a wrap never splits the time. */
export function formatRouteAndTime(summary: JourneySummary, formatter: Formatter): string {
  return `${formatRoute(summary)}\n${formatter.formatDateTime(summary.pickup_time)}`;
}

/** What a screen reader says of a list row, up to its status. */
export function formatRowLabel(summary: JourneySummary, formatter: Formatter): string {
  return [
    formatter.formatDateTime(summary.pickup_time),
    translate('common.until', { time: formatter.formatEndTime(summary) }),
    formatRoute(summary),
    summary.journey_type === 'hourly' && translate('common.journeyTypes.hourly'),
    summary.flight_number && translate('common.flight', { flightNumber: summary.flight_number }),
    summary.vehicle_class,
    translate('common.passengerCount', { count: summary.passengers }),
    formatter.formatMoney(summary.fare_minor, summary.currency),
  ]
    .filter(Boolean)
    .join(', ');
}

/** `About 20 mi` where road signs use miles, and otherwise `About 32 km`. */
export function formatDistance(distanceKm: number, country: string): string {
  const usesMiles = MILE_COUNTRIES.includes(country);
  const distance = Math.max(1, Math.round(usesMiles ? distanceKm / KM_PER_MILE : distanceKm));
  return translate(usesMiles ? 'common.distance.miles' : 'common.distance.kilometres', { distance });
}

export function formatStatus(status: JourneyStatus): string {
  return translate(`common.status.${status}`);
}
