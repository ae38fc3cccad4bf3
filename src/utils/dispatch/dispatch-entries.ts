import {
  getEndTime,
  groupByKey,
  isAttentionRequired,
  isOfferOpen,
  isScheduledStatus,
  listDispatchAlerts,
  type ChangeNotice,
  type DispatchAlert,
  type Journey,
  type JourneySummary,
  type Offer,
  type Profile,
} from '@landau/domain';

import { listNewestPerDriver } from './driver-documents';

/** A journey with what its offers, its notices and its driver's profile say about it. */
export interface DispatchEntry {
  journeyId: string;
  summary: JourneySummary;
  /** Absent for a closed journey that is known only from a notice. */
  journey?: Journey;
  openOfferCount: number;
  /** The newest notice of each driver whose acknowledgement is awaited. */
  notices: ChangeNotice[];
  alerts: DispatchAlert[];
  isAttentionRequired: boolean;
}

export type ProfilesById = ReadonlyMap<string | null, Profile>;

export interface EntryContext {
  profilesById: ProfilesById;
  /** The signed-in owner. */
  userId: string;
  nowMs: number;
}

interface RelatedDocuments {
  offers?: Offer[];
  unacknowledgedNotices?: ChangeNotice[];
}

function isNoticeAwaited(notice: ChangeNotice, journey: Journey | undefined, context: EntryContext): boolean {
  const { driver_id: driverId, notice_type: noticeType, journey_summary: summary } = notice;
  // The owner's own notices are under Assigned, and a driver without access cannot acknowledge.
  if (driverId === context.userId || !context.profilesById.get(driverId)?.authorised) return false;

  if (journey?.driver_id === driverId && isScheduledStatus(journey.status)) {
    // Starting the trip shows that the driver knows of the assignment.
    return noticeType === 'edited' || notice.cause === 'request_declined' || journey.status === 'assigned';
  }
  // A former driver could still drive the journey, until the time at which it would have ended.
  const endTimeMs = getEndTime({ ...summary, pickup_time: Math.max(summary.pickup_time, notice.created_at) });
  return (noticeType === 'cancelled' || noticeType === 'removed') && context.nowMs < endTimeMs;
}

function listAwaitedNotices(notices: ChangeNotice[], journey: Journey | undefined, context: EntryContext) {
  return listNewestPerDriver(notices.filter((notice) => isNoticeAwaited(notice, journey, context)));
}

export function buildDispatchEntry(journey: Journey, related: RelatedDocuments, context: EntryContext): DispatchEntry {
  const { profilesById, nowMs } = context;
  const { offers = [], unacknowledgedNotices } = related;
  const openOfferCount = offers.filter((offer) => isOfferOpen(offer, nowMs)).length;
  const notices = unacknowledgedNotices ? listAwaitedNotices(unacknowledgedNotices, journey, context) : [];
  const alertContext = {
    isDriverAccessRemoved: profilesById.get(journey.driver_id)?.authorised === false,
    hasOpenOffer: openOfferCount > 0,
    hasUnacknowledgedNotice: notices.length > 0,
  };
  const alerts = listDispatchAlerts(journey, alertContext, nowMs);

  return {
    journeyId: journey.id,
    summary: journey,
    journey,
    openOfferCount,
    notices,
    alerts,
    isAttentionRequired: isAttentionRequired(alerts, journey.pickup_time, nowMs),
  };
}

function buildClosedEntry(unacknowledgedNotices: ChangeNotice[], context: EntryContext): DispatchEntry | null {
  const notices = listAwaitedNotices(unacknowledgedNotices, undefined, context);
  const lastNotice = notices.at(-1);
  if (!lastNotice) return null;

  const { journey_id: journeyId, journey_summary: summary } = lastNotice;
  const alerts: DispatchAlert[] = ['unacknowledged_change'];
  return {
    journeyId,
    summary,
    openOfferCount: 0,
    notices,
    alerts,
    isAttentionRequired: isAttentionRequired(alerts, summary.pickup_time, context.nowMs),
  };
}

/** Lists, earliest pickup first, each open journey and each closed one that a driver may still believe is theirs. */
export function listDispatchEntries(
  openJourneys: Journey[],
  related: Required<RelatedDocuments>,
  context: EntryContext,
): DispatchEntry[] {
  const offersByJourneyId = groupByKey(related.offers, (offer) => offer.journey_id);
  const noticesByJourneyId = groupByKey(related.unacknowledgedNotices, (notice) => notice.journey_id);
  const openJourneyIds = new Set(openJourneys.map(({ id }) => id));

  const openEntries = openJourneys.map((journey) => {
    const offers = offersByJourneyId.get(journey.id);
    return buildDispatchEntry(journey, { offers, unacknowledgedNotices: noticesByJourneyId.get(journey.id) }, context);
  });
  const closedEntries = [...noticesByJourneyId]
    .filter(([journeyId]) => !openJourneyIds.has(journeyId))
    .flatMap(([, notices]) => buildClosedEntry(notices, context) ?? []);

  return [...openEntries, ...closedEntries].sort(
    (first, second) => first.summary.pickup_time - second.summary.pickup_time,
  );
}
