import { useState } from 'react';

import { useProfilesById } from './use-drivers';

/** A selection of drivers that survives a change of the search. */
export function useDriverSelection() {
  const profilesById = useProfilesById();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());

  return {
    /** Excludes a driver who has lost access since being checked. */
    selectedIds: [...checkedIds].filter((driverId) => profilesById.get(driverId)?.authorised),
    isSelected: (driverId: string) => checkedIds.has(driverId),
    setSelected(driverIds: string[], isSelected: boolean): void {
      setCheckedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        driverIds.forEach((driverId) => (isSelected ? nextIds.add(driverId) : nextIds.delete(driverId)));
        return nextIds;
      });
    },
  };
}
