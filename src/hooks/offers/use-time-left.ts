import { MINUTE_MS, type Offer } from '@landau/domain';

import { translate } from '@/locales/translate';
import { formatApproximateDuration } from '@/utils/text/duration';

import { useClockValue } from '../use-clock-value';

const URGENT_THRESHOLD_MS = 5 * MINUTE_MS;

/** The time until `offer` expires, as text that changes at most once a minute. */
export function useTimeLeft(offer: Offer): { text: string; isUrgent: boolean } {
  const duration = useClockValue((nowMs) => formatApproximateDuration(offer.expires_at - nowMs));
  const isUrgent = useClockValue((nowMs) => offer.expires_at - nowMs < URGENT_THRESHOLD_MS);
  return { text: translate('offers.timeLeft', { duration }), isUrgent };
}
