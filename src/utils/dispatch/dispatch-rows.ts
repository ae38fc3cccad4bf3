import {
  DISPATCH_ALERTS,
  isActiveStatus,
  isOfferOpen,
  listDispatchAlerts,
  type ChangeNotice,
  type DispatchAlert,
  type Journey,
  type Offer,
} from '@landau/domain';

export interface JourneyRow {
  type: 'journey';
  key: string;
  journey: Journey;
  alerts: DispatchAlert[];
  openOfferCount: number;
  notices: ChangeNotice[];
}

/** A closed journey that a driver may still believe is theirs. */
interface NoticeRow {
  type: 'notice';
  key: string;
  notice: ChangeNotice;
}

interface HeadingRow {
  type: 'heading';
  key: string;
  section: 'attention' | 'active' | 'upcoming' | 'history';
  rowCount: number;
}

export type DispatchRow = JourneyRow | NoticeRow | HeadingRow;

interface DispatchDocuments {
  /** Earliest pickup first. */
  openJourneys: Journey[];
  closedJourneys: Journey[];
  pendingOffers: Offer[];
  unacknowledgedNotices: ChangeNotice[];
}

function groupByJourneyId<Item extends { journey_id: string }>(items: Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.journey_id) ?? [];
    group.push(item);
    groups.set(item.journey_id, group);
  }
  return groups;
}

function buildSection(section: HeadingRow['section'], rows: DispatchRow[]): DispatchRow[] {
  return rows.length === 0 ? [] : [{ type: 'heading', key: section, section, rowCount: rows.length }, ...rows];
}

/** Orders the Dispatch list: journeys with an alert (most urgent first), running trips, upcoming journeys, history. */
export function buildDispatchRows(documents: DispatchDocuments, nowMs: number): DispatchRow[] {
  const { openJourneys, closedJourneys, pendingOffers, unacknowledgedNotices } = documents;
  const offersByJourneyId = groupByJourneyId(pendingOffers.filter((offer) => isOfferOpen(offer, nowMs)));
  const noticesByJourneyId = groupByJourneyId(unacknowledgedNotices);
  const openJourneyIds = new Set(openJourneys.map((journey) => journey.id));

  function buildJourneyRow(journey: Journey, notices: ChangeNotice[] = []): JourneyRow {
    const openOfferCount = offersByJourneyId.get(journey.id)?.length ?? 0;
    const related = { hasOpenOffer: openOfferCount > 0, hasUnacknowledgedNotice: notices.length > 0 };
    const alerts = listDispatchAlerts(journey, related, nowMs);
    return { type: 'journey', key: `journey/${journey.id}`, journey, alerts, openOfferCount, notices };
  }

  const openRows = openJourneys.map((journey) => buildJourneyRow(journey, noticesByJourneyId.get(journey.id)));
  const alertRows = DISPATCH_ALERTS.flatMap((alert) => openRows.filter((row) => row.alerts[0] === alert));
  const rowsWithoutAlerts = openRows.filter((row) => row.alerts.length === 0);
  const activeRows = rowsWithoutAlerts.filter((row) => isActiveStatus(row.journey.status));
  const upcomingRows = rowsWithoutAlerts.filter((row) => !isActiveStatus(row.journey.status));
  const noticeRows = unacknowledgedNotices
    .filter((notice) => !openJourneyIds.has(notice.journey_id) && ['cancelled', 'removed'].includes(notice.notice_type))
    .map((notice): NoticeRow => ({ type: 'notice', key: `notice/${notice.id}`, notice }));
  // The two lists have separate listeners, so a journey that has just closed can briefly be in both.
  const historyRows = closedJourneys
    .filter(({ id }) => !openJourneyIds.has(id))
    .map((journey) => buildJourneyRow(journey));

  return [
    ...buildSection('attention', [...alertRows, ...noticeRows]),
    ...buildSection('active', activeRows),
    ...buildSection('upcoming', upcomingRows),
    ...buildSection('history', historyRows),
  ];
}
