import type { ZonedCalendar } from '@landau/domain';

export interface DayGroup<Item> {
  /** `yyyy-MM-dd` in the operator's time zone. */
  date: string;
  items: [Item, ...Item[]];
}

/** Splits `sortedItems` into runs that fall on one day. They can be in either order of time. */
export function groupByDay<Item>(
  sortedItems: Item[],
  getTime: (item: Item) => number,
  calendar: ZonedCalendar,
): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  for (const item of sortedItems) {
    const { date } = calendar.getWallTime(getTime(item));
    const group = groups.at(-1);
    if (group?.date === date) group.items.push(item);
    else groups.push({ date, items: [item] });
  }
  return groups;
}
