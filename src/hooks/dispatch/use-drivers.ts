import type { Journey, Profile } from '@landau/domain';
import { useCallback, useMemo, useState } from 'react';

import type { LiveResult } from '@/api-client/listener-registry';
import { profilesQuery } from '@/api-client/queries/dispatch';
import { useRuntime } from '@/context/runtime-context';
import { translate } from '@/locales/translate';
import type { ProfilesById } from '@/utils/dispatch/dispatch-entries';
import { nameCollator } from '@/utils/dispatch/driver-rows';
import { searchItems } from '@/utils/search';
import { listNoticeDeliveryTexts } from '@/utils/text/dispatch';

import { useLiveQuery } from '../use-live-query';
import { useOpenJourneys } from './use-open-journeys';

/** Every profile. Owners are included, since they drive too. */
export function useDrivers(): LiveResult<Profile[]> {
  return useLiveQuery(profilesQuery);
}

/** Empty while the profiles load. */
export function useProfilesById(): ProfilesById {
  const profiles = useDrivers().data;
  return useMemo(() => new Map(profiles?.map((profile) => [profile.id, profile])), [profiles]);
}

/** The profiles, in order of name, that match `searchText`. */
export function useDriverSearch() {
  const { data: profiles, error } = useDrivers();
  const [searchText, setSearchText] = useState('');

  const drivers = useMemo(
    () => profiles?.slice().sort((first, second) => nameCollator.compare(first.display_name, second.display_name)),
    [profiles],
  );
  const matchingDrivers = useMemo(
    () => drivers && searchItems(drivers, searchText, (driver) => [driver.display_name]),
    [drivers, searchText],
  );

  return { matchingDrivers, error, searchText, setSearchText };
}

/** Returns a function that names a driver, and marks one whose access was removed. */
export function useDriverNames(): (driverId: string | null) => string {
  const profilesById = useProfilesById();

  return useCallback(
    (driverId) => {
      const profile = profilesById.get(driverId);
      if (!profile) return translate('dispatch.drivers.unknownName');
      const name = profile.display_name;
      return profile.authorised ? name : translate('dispatch.drivers.nameWithoutAccess', { name });
    },
    [profilesById],
  );
}

/** Says, of each of `driverIds` but the signed-in owner, whether they will get the notice of an action. */
export function useNoticeDeliveryTexts(driverIds: (string | null)[]): string[] {
  const { userId } = useRuntime();
  const profilesById = useProfilesById();

  const recipientIds = [...new Set(driverIds)].filter((driverId) => driverId !== userId);
  return listNoticeDeliveryTexts(recipientIds.flatMap((driverId) => profilesById.get(driverId) ?? []));
}

/** The unfinished journeys of one driver, earliest pickup first. */
export function useDriverJourneys(driverId: string): LiveResult<Journey[]> {
  const { data, error } = useOpenJourneys();
  return { data: useMemo(() => data?.filter((journey) => journey.driver_id === driverId), [data, driverId]), error };
}
