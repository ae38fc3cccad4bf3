import { useState } from 'react';

import type { DriverSearch } from './use-drivers';

/** A selection that survives a change of the filter. "All" means the drivers that match it. */
export function useDriverSelection({ drivers = [], matchingDrivers = [] }: DriverSearch) {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const matchingIds = matchingDrivers.map((driver) => driver.id);
  const areAllSelected = matchingIds.length > 0 && matchingIds.every((id) => checkedIds.has(id));

  function setChecked(driverIds: string[], isChecked: boolean): void {
    setCheckedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      driverIds.forEach((id) => (isChecked ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }

  return {
    /** Excludes a driver who has left the list since being checked. */
    selectedIds: drivers.map((driver) => driver.id).filter((id) => checkedIds.has(id)),
    areAllSelected,
    toggleDriver: (driverId: string) => setChecked([driverId], !checkedIds.has(driverId)),
    toggleAll: () => setChecked(matchingIds, !areAllSelected),
  };
}
