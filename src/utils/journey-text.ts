import { getShortAddress, type JourneyStatus, type JourneySummary } from '@landau/domain';

import { translate } from '@/locales/translate';

/** `45 min`, `2 h`, `1 h 10 min` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return translate('common.duration.minutes', { minutes });
  if (minutes === 0) return translate('common.duration.hours', { hours });
  return translate('common.duration.hoursAndMinutes', { hours, minutes });
}

/** `Belgravia to City Airport` */
export function formatRoute(summary: Pick<JourneySummary, 'pickup_address' | 'dest_address'>): string {
  const pickup = getShortAddress(summary.pickup_address);
  return translate('common.route', { pickup, destination: getShortAddress(summary.dest_address) });
}

export function formatStatus(status: JourneyStatus): string {
  return translate(`common.status.${status}`);
}
