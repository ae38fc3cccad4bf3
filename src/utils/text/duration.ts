import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@landau/domain';

import { translate } from '@/locales/translate';

const MAX_DURATION_WITH_MINUTES_MS = 10 * HOUR_MS;

/** `45 min`, `2 h`, `1 h 10 min` */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return translate('common.duration.minutes', { minutes });
  if (minutes === 0) return translate('common.duration.hours', { hours });
  return translate('common.duration.hoursAndMinutes', { hours, minutes });
}

/** Rounds `durationMs` more coarsely the longer it is: `24 min`, `1 h 59 min`, `11 h`, `3 days`. */
export function formatApproximateDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return translate('common.duration.underMinute');
  if (durationMs < MAX_DURATION_WITH_MINUTES_MS) return formatDuration(Math.round(durationMs / MINUTE_MS));
  if (durationMs < 2 * DAY_MS) return translate('common.duration.hours', { hours: Math.round(durationMs / HOUR_MS) });
  return translate('common.duration.days', { days: Math.round(durationMs / DAY_MS) });
}

/** `24:08` under an hour, and otherwise as `formatApproximateDuration`. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs >= HOUR_MS) return formatApproximateDuration(remainingMs);
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
