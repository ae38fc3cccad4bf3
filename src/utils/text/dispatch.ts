import {
  getOfferUnavailableReason,
  MINUTE_MS,
  type CallableResponse,
  type ChangeNotice,
  type Journey,
  type JourneyStatus,
  type Offer,
  type Profile,
  type RefusalReason,
} from '@landau/domain';

import { RefusalError } from '@/api-client/errors';
import { translate } from '@/locales/translate';

import { isAcceptanceUndone } from '../dispatch/driver-documents';
import { formatApproximateDuration } from './duration';
import type { Formatter } from './formatter';
import { formatStatus } from './journey';

/** The app offers only the actions that a journey allows, so each of these means that it has changed since. */
const STALE_JOURNEY_REASONS: RefusalReason[] = [
  'version_conflict',
  'status_not_allowed',
  'not_assignee',
  'confirmation_required',
];

/** As `getErrorText`, for an owner's action on a journey. */
export function getActionFailureText(error: unknown): string {
  if (!(error instanceof RefusalError)) return translate('dispatch.failures.noResponse');
  if (error.reason === 'offer_unavailable') return translate('dispatch.failures.offerClosed');
  const isStale = STALE_JOURNEY_REASONS.includes(error.reason);
  return translate(isStale ? 'dispatch.failures.journeyChanged' : `common.refusals.${error.reason}`);
}

/** The status `offered` also covers a journey whose offers have all closed, or that was taken off its driver. */
export function formatDispatchStatus(status: JourneyStatus, openOfferCount: number): string {
  return status === 'offered' && openOfferCount === 0 ? translate('dispatch.journey.unassigned') : formatStatus(status);
}

/** `Declined: Too far away`, `Waiting. Expires at 14:30` */
export function formatOfferAnswer(offer: Offer, journey: Journey, nowMs: number, formatter: Formatter): string {
  if (isAcceptanceUndone(offer, journey)) return translate('dispatch.answers.acceptanceUndone');
  if (offer.decline_reason) return translate('dispatch.answers.declinedWithReason', { reason: offer.decline_reason });
  const answer = getOfferUnavailableReason(offer, nowMs) ?? 'pending';
  return translate(`dispatch.answers.${answer}`, { timePhrase: formatter.formatTimePhrase(offer.expires_at) });
}

/** Accounts for each of the `driverCount` drivers that `offerJourney` named. */
export function formatOfferResult(response: CallableResponse<'offerJourney'>, driverCount: number): string {
  const counts = [
    ['created', response.created_count],
    ['extended', response.extended_count],
    ['unchanged', driverCount - response.created_count - response.extended_count],
  ] as const;
  return counts
    .flatMap(([result, count]) => (count > 0 ? translate(`dispatch.offer.results.${result}`, { count }) : []))
    .join('. ');
}

/** Says whether each of one or two `drivers` will get the notice of an action. */
export function listNoticeDeliveryTexts(drivers: Profile[]): string[] {
  if (drivers.filter(({ authorised }) => authorised).length === 2) return [translate('dispatch.noticeDelivery.both')];
  return drivers.map(({ authorised, display_name: name }) =>
    translate(`dispatch.noticeDelivery.${authorised ? 'inApp' : 'none'}`, { name }),
  );
}

export function formatUnacknowledgedNotice(notice: ChangeNotice, driverName: string): string {
  return translate(`dispatch.unacknowledged.${notice.cause ?? notice.notice_type}`, { name: driverName });
}

/** `ageMs` is null for a trip with no position. */
export function formatPositionAge(ageMs: number | null): string {
  if (ageMs === null) return translate('dispatch.map.noPosition');
  if (ageMs < MINUTE_MS) return translate('dispatch.map.updatedNow');
  return translate('dispatch.map.updatedAgo', { duration: formatApproximateDuration(ageMs) });
}
