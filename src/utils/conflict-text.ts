import { getIntervalGap, MINUTE_MS, type JourneyInterval } from '@landau/domain';

import { translate } from '@/locales/translate';

import type { Formatter } from './formatter';
import { formatDuration } from './journey-text';

/** Describes how `subject` conflicts with the driver's `other` journey: `Only 20 min before your 16:00 pickup`. */
export function formatConflict(subject: JourneyInterval, other: JourneyInterval, formatter: Formatter): string {
  const day = formatter.formatDay(other.pickup_time);
  const isSameDay = day === formatter.formatDay(subject.pickup_time);
  const time = formatter.formatTime(other.pickup_time);
  const pickup = translate(isSameDay ? 'jobs.schedule.pickup' : 'jobs.schedule.pickupOnDay', { time, day });

  const gapMinutes = Math.floor(getIntervalGap(subject, other) / MINUTE_MS);
  if (gapMinutes < 0) return translate('jobs.schedule.overlaps', { pickup });
  if (gapMinutes === 0) return translate('jobs.schedule.noGap', { pickup });
  const key = subject.pickup_time < other.pickup_time ? 'jobs.schedule.gapBefore' : 'jobs.schedule.gapAfter';
  return translate(key, { pickup, duration: formatDuration(gapMinutes) });
}
