import {
  getScheduleGap,
  isActiveStatus,
  isLongShift,
  listShifts,
  MIN_REST_MS,
  type Journey,
  type JourneyNotice,
  type ScheduleGap,
  type ScheduleParameters,
  type Shift,
  type ZonedCalendar,
} from '@landau/domain';

import type { JourneySortField } from '@/api-client/queries/journeys';

import { groupByDay } from './day-groups';
import { sortJourneys } from './job-sorting';

/** `date` is the day to which the strip of days assigns the row. */
export type AssignedRow = { key: string; date?: string } & (
  | { type: 'notices'; notices: JourneyNotice[] }
  | { type: 'active_heading' }
  | { type: 'day'; journeys: [Journey, ...Journey[]] }
  | { type: 'long_shift'; shift: Shift }
  | { type: 'gap'; gap: ScheduleGap }
  | { type: 'journey'; journey: Journey; hasDayHeading: boolean }
);

interface AgendaInput {
  /** Unfinished journeys, and completed ones, which count for rest. */
  journeys: Journey[];
  parameters: ScheduleParameters;
  sortField: JourneySortField;
  calendar: ZonedCalendar;
}

/** Returns each long shift by the id of its first journey that has not started. */
function mapLongShifts({ journeys, parameters }: AgendaInput): Map<string | undefined, Shift> {
  const shifts = listShifts(journeys, parameters.nowMs).filter(isLongShift);
  return new Map(shifts.map((shift) => [shift.entries.find(({ status }) => status === 'assigned')?.id, shift]));
}

function buildDayRows(
  sortedJourneys: Journey[],
  activeJourney: Journey | undefined,
  input: AgendaInput,
): AssignedRow[] {
  const longShifts = mapLongShifts(input);
  const rows: AssignedRow[] = [];
  let previousJourney = activeJourney;

  for (const { date, items } of groupByDay(sortedJourneys, ({ pickup_time }) => pickup_time, input.calendar)) {
    rows.push({ type: 'day', key: date, date, journeys: items });
    for (const journey of items) {
      const shift = longShifts.get(journey.id);
      if (shift) rows.push({ type: 'long_shift', key: `shift/${journey.id}`, date, shift });

      const gap = previousJourney && getScheduleGap(journey, previousJourney, input.parameters);
      if (gap && (journey !== items[0] || gap.isConflict || gap.durationMs < MIN_REST_MS)) {
        rows.push({ type: 'gap', key: `gap/${journey.id}`, date, gap });
      }
      rows.push({ type: 'journey', key: journey.id, date, journey, hasDayHeading: true });
      previousJourney = journey;
    }
  }
  return rows;
}

/** Lists the running trip, then the other journeys. By pickup time, they are under days with the gaps between them. */
export function buildAssignedRows(input: AgendaInput): AssignedRow[] {
  const { journeys, sortField, calendar } = input;
  const createUngroupedRow = (journey: Journey): AssignedRow => ({
    type: 'journey',
    key: journey.id,
    journey,
    hasDayHeading: false,
  });
  const activeJourneys = journeys.filter(({ status }) => isActiveStatus(status));
  const upcomingJourneys = sortJourneys(
    journeys.filter(({ status }) => status === 'assigned'),
    sortField,
  );

  const activeRows = activeJourneys.flatMap((journey): AssignedRow[] => {
    const { date } = calendar.getWallTime(journey.pickup_time);
    return [
      { type: 'active_heading', key: `active/${journey.id}`, date },
      { ...createUngroupedRow(journey), date },
    ];
  });
  return activeRows.concat(
    sortField === 'pickup_time'
      ? buildDayRows(upcomingJourneys, activeJourneys[0], input)
      : upcomingJourneys.map(createUngroupedRow),
  );
}
