import type { Profile } from '@landau/domain';
import { useMemo, useState } from 'react';

import { profilesQuery } from '@/api-client/queries/dispatch';
import { translate } from '@/locales/translate';

import { useLiveQuery } from '../use-live-query';

const nameCollator = new Intl.Collator();

/** Removes the differences of letter case, accents and apostrophe style. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .trim()
    .toLowerCase();
}

/** The profiles, in order of name, that contain `filterText`. Owners are included, since they drive too. */
export function useDriverSearch({ isAccessRequired }: { isAccessRequired: boolean }) {
  const { data: profiles, error } = useLiveQuery(profilesQuery);
  const [filterText, setFilterText] = useState('');

  const drivers: Profile[] | undefined = useMemo(
    () =>
      profiles
        ?.filter((profile) => profile.authorised || !isAccessRequired)
        .sort((first, second) => nameCollator.compare(first.display_name, second.display_name)),
    [profiles, isAccessRequired],
  );
  const matchingDrivers = useMemo(() => {
    const searchText = normalizeName(filterText);
    return drivers?.filter((driver) => normalizeName(driver.display_name).includes(searchText));
  }, [drivers, filterText]);

  return { drivers, matchingDrivers, error, filterText, setFilterText };
}

export type DriverSearch = ReturnType<typeof useDriverSearch>;

/** Returns a function that names a driver, and marks one whose access was removed. */
export function useDriverNames(): (driverId: string | null) => string {
  const { data: profiles } = useLiveQuery(profilesQuery);

  return useMemo(() => {
    const profilesById = new Map<string | null, Profile>(profiles?.map((profile) => [profile.id, profile]));
    return (driverId) => {
      const profile = profilesById.get(driverId);
      if (!profile) return translate('dispatch.drivers.unknownName');
      const name = profile.display_name;
      return profile.authorised ? name : translate('dispatch.drivers.nameWithoutAccess', { name });
    };
  }, [profiles]);
}
