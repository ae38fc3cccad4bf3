import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
import { normalizeTypedText } from './typed-text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_CODE_ATTEMPTS = 5;

const CODE_RATE_LIMITS = [
  { windowMs: CODE_RESEND_INTERVAL_MS, maxCount: 1 },
  { windowMs: HOUR_MS, maxCount: 5 },
  { windowMs: DAY_MS, maxCount: 20 },
];

/** Returns the digits of a code that was typed or pasted with separators, such as `123 456`. */
export function normalizeCode(text: string): string {
  return normalizeTypedText(text).replace(/\D/g, '');
}

/** Returns when an address may request its next code, or null if it may now. `requestTimesMs` is oldest first. */
export function getCodeRetryTime(requestTimesMs: number[], nowMs: number): number | null {
  const retryTimesMs = CODE_RATE_LIMITS.map(
    ({ windowMs, maxCount }) => (requestTimesMs.at(-maxCount) ?? -Infinity) + windowMs,
  );
  const retryTimeMs = Math.max(...retryTimesMs);
  return retryTimeMs > nowMs ? retryTimeMs : null;
}
