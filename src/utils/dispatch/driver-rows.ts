import type { Profile } from '@landau/domain';

/** `unchecked` replaces `free` while a journey may be missing, when finding no conflict proves nothing. */
export type Availability = 'free' | 'unchecked' | 'busy';

const AVAILABILITY_ORDER: Availability[] = ['free', 'unchecked', 'busy'];

export type DriverChoiceRow =
  | { type: 'heading'; key: string; availability: Availability; drivers: Profile[] }
  | { type: 'driver'; key: string; availability: Availability; driver: Profile };

export const nameCollator = new Intl.Collator();

/** Groups `drivers` under a heading for each availability, free drivers first, and keeps their order in a group. */
export function buildDriverChoiceRows(
  drivers: Profile[],
  getAvailability: (driverId: string) => Availability,
): DriverChoiceRow[] {
  return AVAILABILITY_ORDER.flatMap((availability): DriverChoiceRow[] => {
    const group = drivers.filter(({ id }) => getAvailability(id) === availability);
    if (group.length === 0) return [];
    return [
      { type: 'heading', key: availability, availability, drivers: group },
      ...group.map((driver): DriverChoiceRow => ({ type: 'driver', key: `driver/${driver.id}`, availability, driver })),
    ];
  });
}
