import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@landau/domain';

import { translate } from '@/locales/translate';

/** Formats `durationMs` in its largest unit: `24 min`, `3 h`, `2 days`. */
export function formatApproximateDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return translate('common.duration.underMinute');
  if (durationMs < HOUR_MS)
    return translate('common.duration.minutes', { minutes: Math.round(durationMs / MINUTE_MS) });
  if (durationMs < 2 * DAY_MS) return translate('common.duration.hours', { hours: Math.floor(durationMs / HOUR_MS) });
  return translate('common.duration.days', { days: Math.floor(durationMs / DAY_MS) });
}

/** `24:08` under an hour, and otherwise as `formatApproximateDuration`. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs >= HOUR_MS) return formatApproximateDuration(remainingMs);
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
