import { addCalendarDays, DAY_MS } from '@landau/domain';

const DAYS_PER_WEEK = 7;

export interface StripDay {
  date: string;
  journeyCount: number;
}

/** Lists the seven days from `today`, each later run of seven that has a journey, and each earlier day that has one. */
export function listStripDays(journeyDates: string[], today: string): StripDay[] {
  const countsByDate = new Map<string, number>();
  for (const date of journeyDates) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);

  const getWeekIndex = (date: string) => Math.floor((Date.parse(date) - Date.parse(today)) / (DAYS_PER_WEEK * DAY_MS));
  const sortedDates = [...countsByDate.keys()].sort();
  const weekIndexes = new Set([0, ...sortedDates.filter((date) => date >= today).map(getWeekIndex)]);
  const weekDates = [...weekIndexes].flatMap((weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_item, dayIndex) =>
      addCalendarDays(today, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
  return [...sortedDates.filter((date) => date < today), ...weekDates].map((date) => ({
    date,
    journeyCount: countsByDate.get(date) ?? 0,
  }));
}
