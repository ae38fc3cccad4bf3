import { isActiveStatus, type ChangeNotice, type Journey, type ZonedCalendar } from '@landau/domain';

import type { JourneySortField } from '@/api-client/queries/journeys';

import { sortJourneys } from './job-sorting';

export interface DayRow {
  type: 'day';
  key: string;
  firstJourney: Journey;
  journeyCount: number;
  totalFareMinor: number;
}

export type AssignedRow =
  | DayRow
  | { type: 'notice'; key: string; notice: ChangeNotice }
  | { type: 'active_heading'; key: string }
  | { type: 'journey'; key: string; journey: Journey; hasDayHeading: boolean };

function createJourneyRow(journey: Journey, hasDayHeading: boolean): AssignedRow {
  return { type: 'journey', key: `journey/${journey.id}`, journey, hasDayHeading };
}

function groupByDay(sortedJourneys: Journey[], calendar: ZonedCalendar): AssignedRow[] {
  const rows: AssignedRow[] = [];
  let dayRow: DayRow | undefined;
  for (const journey of sortedJourneys) {
    const { date } = calendar.getWallTime(journey.pickup_time);
    if (dayRow?.key !== date) {
      dayRow = { type: 'day', key: date, firstJourney: journey, journeyCount: 0, totalFareMinor: 0 };
      rows.push(dayRow);
    }
    dayRow.journeyCount += 1;
    dayRow.totalFareMinor += journey.fare_minor;
    rows.push(createJourneyRow(journey, true));
  }
  return rows;
}

/** Orders the Assigned list: notices, the running trip, then the other journeys, by day when sorted by time. */
export function buildAssignedRows(
  journeys: Journey[],
  notices: ChangeNotice[],
  sortField: JourneySortField,
  calendar: ZonedCalendar,
): AssignedRow[] {
  const rows = notices.map((notice): AssignedRow => ({ type: 'notice', key: `notice/${notice.id}`, notice }));

  const activeJourney = journeys.find((journey) => isActiveStatus(journey.status));
  if (activeJourney) rows.push({ type: 'active_heading', key: 'active' }, createJourneyRow(activeJourney, false));

  const upcomingJourneys = sortJourneys(journeys, sortField).filter((journey) => journey !== activeJourney);
  return rows.concat(
    sortField === 'pickup_time'
      ? groupByDay(upcomingJourneys, calendar)
      : upcomingJourneys.map((journey) => createJourneyRow(journey, false)),
  );
}
