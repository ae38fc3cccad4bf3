import { groupByKey, isActiveStatus, type Journey, type ZonedCalendar } from '@landau/domain';

import { groupByDay } from '../day-groups';
import { searchItems } from '../search';
import type { DispatchEntry, ProfilesById } from './dispatch-entries';

/** An id is random text, which would often contain a shorter search by chance. */
const MIN_ID_SEARCH_LENGTH = 4;

export interface DispatchSection {
  /** `upcoming` and `history` have one section per day. */
  name: 'attention' | 'active' | 'upcoming' | 'history';
  key: string;
  entries: DispatchEntry[];
}

export type DispatchRow =
  | { type: 'heading'; key: string; section: DispatchSection['name']; pickupTimeMs: number; rowCount: number }
  | { type: 'journey'; key: string; entry: DispatchEntry; hasDayHeading: boolean };

function getSectionName({ isAttentionRequired, journey }: DispatchEntry): DispatchSection['name'] {
  if (isAttentionRequired) return 'attention';
  return journey && isActiveStatus(journey.status) ? 'active' : 'upcoming';
}

function buildHistoryEntry(journey: Journey): DispatchEntry {
  const identity = { journeyId: journey.id, summary: journey, journey };
  return { ...identity, openOfferCount: 0, notices: [], alerts: [], isAttentionRequired: false };
}

/** Orders the Dispatch list: what needs the owner, running trips, each day ahead, then each day of `closedJourneys`. */
export function buildDispatchSections(
  entries: DispatchEntry[],
  closedJourneys: Journey[],
  calendar: ZonedCalendar,
): DispatchSection[] {
  function addClosedJourney(entry: DispatchEntry): DispatchEntry {
    const journey = !entry.journey && closedJourneys.find(({ id }) => id === entry.journeyId);
    return journey ? { ...entry, journey, summary: journey } : entry;
  }

  function splitByDay(name: DispatchSection['name'], sectionEntries: DispatchEntry[] = []): DispatchSection[] {
    const days = groupByDay(sectionEntries, ({ summary }) => summary.pickup_time, calendar);
    return days.map(({ items }) => ({ name, key: `${name}/${items[0].journeyId}`, entries: items }));
  }

  const entriesBySection = groupByKey(entries.map(addClosedJourney), getSectionName);
  // A journey that has just closed can briefly be in both lists, since they have separate listeners.
  const listedIds = new Set(entries.map(({ journeyId }) => journeyId));
  const historyEntries = closedJourneys.filter(({ id }) => !listedIds.has(id)).map(buildHistoryEntry);

  return [
    { name: 'attention', key: 'attention', entries: entriesBySection.get('attention') ?? [] },
    { name: 'active', key: 'active', entries: entriesBySection.get('active') ?? [] },
    ...splitByDay('upcoming', entriesBySection.get('upcoming')),
    ...splitByDay('history', historyEntries),
  ];
}

/** Returns the rows of `sections` that match `searchText` by passenger, driver, address, flight or id. */
export function listDispatchRows(
  sections: DispatchSection[],
  searchText: string,
  profilesById: ProfilesById,
): DispatchRow[] {
  const idText = searchText.trim().toLowerCase();
  const getDriverName = ({ driver_id }: Pick<Journey, 'driver_id'>) => profilesById.get(driver_id)?.display_name;
  const listTexts = ({ journeyId, journey, summary, notices }: DispatchEntry) => [
    journey?.passenger_name,
    journey?.sign_name,
    journey && getDriverName(journey),
    notices.map(getDriverName).join(' '),
    summary.pickup_address,
    summary.dest_address,
    summary.flight_number,
    idText.length >= MIN_ID_SEARCH_LENGTH && journeyId.toLowerCase().includes(idText) ? journeyId : null,
  ];

  return sections.flatMap(({ name, key, entries: sectionEntries }): DispatchRow[] => {
    const entries = searchItems(sectionEntries, searchText, listTexts);
    if (!entries[0]) return [];
    const hasDayHeading = name === 'upcoming' || name === 'history';
    return [
      { type: 'heading', key, section: name, pickupTimeMs: entries[0].summary.pickup_time, rowCount: entries.length },
      ...entries.map((entry): DispatchRow => ({
        type: 'journey',
        key: `journey/${entry.journeyId}`,
        entry,
        hasDayHeading,
      })),
    ];
  });
}
