import {
  getOfferUnavailableReason,
  MINUTE_MS,
  type ChangeNotice,
  type Offer,
  type RefusalReason,
} from '@landau/domain';

import { RefusalError } from '@/api-client/errors';
import { translate } from '@/locales/translate';

import { formatApproximateDuration } from './duration';
import type { Formatter } from './formatter';

/** The app offers only the actions that a journey allows, so each of these means that it has changed since. */
const STALE_JOURNEY_REASONS: RefusalReason[] = ['version_conflict', 'status_not_allowed', 'not_assignee'];

/** As `getErrorText`, for an owner's action on a journey. */
export function getActionFailureText(error: unknown): string {
  if (!(error instanceof RefusalError)) return translate('dispatch.failures.noResponse');
  const isStale = STALE_JOURNEY_REASONS.includes(error.reason);
  return translate(isStale ? 'dispatch.failures.journeyChanged' : `common.refusals.${error.reason}`);
}

/** `Declined: Too far away`, `Waiting. Expires at 14:30` */
export function formatOfferAnswer(offer: Offer, nowMs: number, formatter: Formatter): string {
  if (offer.decline_reason) return translate('dispatch.answers.declinedWithReason', { reason: offer.decline_reason });
  const answer = getOfferUnavailableReason(offer, nowMs) ?? 'pending';
  return translate(`dispatch.answers.${answer}`, { timePhrase: formatter.formatTimePhrase(offer.expires_at) });
}

export function formatUnacknowledgedNotice(notice: ChangeNotice, driverName: string): string {
  return translate(`dispatch.unacknowledged.${notice.notice_type}`, { name: driverName });
}

/** `ageMs` is null for a trip with no position. */
export function formatPositionAge(ageMs: number | null): string {
  if (ageMs === null) return translate('dispatch.map.noPosition');
  if (ageMs < MINUTE_MS) return translate('dispatch.map.updatedNow');
  return translate('dispatch.map.updatedAgo', { duration: formatApproximateDuration(ageMs) });
}
