import type { ChangeNotice, FieldChange, Journey, JourneySummary } from './documents';
import { DAY_MS, MINUTE_MS } from './durations';
import { isDetailField, listTermChanges, mergeFieldChanges } from './field-changes';
import { groupByKey } from './group-by-key';
import { isScheduledStatus } from './journey-status';
import { LIMITS } from './limits';
import { getEndTime } from './schedule';

const NOTICE_RETENTION_MS = DAY_MS;

export type JourneyNoticeType = ChangeNotice['notice_type'] | NonNullable<ChangeNotice['cause']> | 'returned';

/** The unacknowledged notices of one journey, folded from what the driver last acknowledged to what is true now. */
export interface JourneyNotice {
  journeyId: string;
  type: JourneyNoticeType;
  summary: JourneySummary;
  changes: FieldChange[];
  /** Oldest first. Acknowledging this acknowledges each of them, and no later one. */
  noticeIds: string[];
  createdAtMs: number;
}

/** A journey with an earlier pickup ended over `NOTICE_RETENTION_MS` ago, whatever its duration. */
export function getMinNoticePickupTime(nowMs: number): number {
  return nowMs - NOTICE_RETENTION_MS - LIMITS.maxDurationMinutes * MINUTE_MS;
}

/** A driver gets no notice of an edit made while the journey was not theirs, so the summaries are compared. */
function foldChanges(notices: ChangeNotice[], journey: Journey | undefined): FieldChange[] {
  const changes = notices.flatMap((notice, index) => {
    const previous = notices[index - 1];
    if (previous?.notice_type !== 'removed') return notice.changes;
    return [...listTermChanges(previous.journey_summary, notice.journey_summary), ...notice.changes];
  });
  return mergeFieldChanges(changes).map((change) =>
    journey && isDetailField(change.field) ? { ...change, new_value: journey[change.field] } : change,
  );
}

/** The type for a journey that is the driver's and not cancelled. An event that has been overtaken reads as an edit. */
function getHeldJourneyType(notices: ChangeNotice[], { status, reassignment_request }: Journey): JourneyNoticeType {
  const lastEvent = notices.filter(({ notice_type }) => notice_type !== 'edited').at(-1);
  if (!lastEvent || status === 'completed') return 'edited';
  if (lastEvent.cause === 'start_undone') return status === 'assigned' ? 'start_undone' : 'edited';
  if (lastEvent.cause === 'request_declined') return reassignment_request ? 'edited' : 'request_declined';
  return notices.some(({ notice_type }) => notice_type === 'removed') ? 'returned' : 'assigned';
}

function foldJourneyNotices(notices: ChangeNotice[], listedJourney: Journey | undefined): JourneyNotice | null {
  const lastNotice = notices.at(-1);
  if (!lastNotice) return null;
  // A notice can reach the phone just before the journey that was committed with it.
  const journey = listedJourney && listedJourney.updated_at >= lastNotice.created_at ? listedJourney : undefined;
  const identity = {
    journeyId: lastNotice.journey_id,
    summary: journey ?? lastNotice.journey_summary,
    noticeIds: notices.map(({ id }) => id),
    createdAtMs: lastNotice.created_at,
  };

  if (lastNotice.notice_type === 'cancelled' || journey?.status === 'cancelled') {
    return { ...identity, type: 'cancelled', changes: [] };
  }
  if (lastNotice.notice_type === 'removed' && !journey) return { ...identity, type: 'removed', changes: [] };
  // The journey has left the driver's lists, and any notice that said why is acknowledged or too old to load.
  if (!listedJourney) return null;

  const changes = foldChanges(notices, journey);
  if (listedJourney.status === 'completed' && changes.length === 0) return null;
  return { ...identity, type: getHeldJourneyType(notices, listedJourney), changes };
}

/** Returns one notice per journey, newest first. `journeys` are the driver's own, closed ones included. */
export function foldChangeNotices(
  notices: readonly ChangeNotice[],
  journeys: readonly Journey[],
  nowMs: number,
): JourneyNotice[] {
  const journeysById = new Map(journeys.map((journey) => [journey.id, journey]));
  const sortedNotices = [...notices].sort((first, second) => first.created_at - second.created_at);
  const noticesByJourneyId = groupByKey(sortedNotices, (notice) => notice.journey_id);

  function isRecent({ journeyId, summary }: JourneyNotice): boolean {
    const journey = journeysById.get(journeyId);
    return (journey && isScheduledStatus(journey.status)) || getEndTime(summary) >= nowMs - NOTICE_RETENTION_MS;
  }

  return [...noticesByJourneyId]
    .flatMap(([journeyId, journeyNotices]) => foldJourneyNotices(journeyNotices, journeysById.get(journeyId)) ?? [])
    .filter(isRecent)
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}
