import { DAY_MS } from '@landau/domain';
import { useMemo, useState } from 'react';

import type { LiveResult } from '@/api-client/listener-registry';
import { allPendingOffersQuery, createRecentNoticesQuery } from '@/api-client/queries/dispatch';
import { useRuntime } from '@/context/runtime-context';
import { useServices } from '@/context/services-context';
import { listDispatchEntries, type DispatchEntry, type EntryContext } from '@/utils/dispatch/dispatch-entries';

import { useLiveQuery } from '../use-live-query';
import { useDispatchTime } from './use-dispatch-time';
import { useDrivers, useProfilesById } from './use-drivers';
import { useOpenJourneys } from './use-open-journeys';

export function useEntryContext(): EntryContext {
  const { userId } = useRuntime();
  const profilesById = useProfilesById();
  const nowMs = useDispatchTime();
  return useMemo(() => ({ profilesById, userId, nowMs }), [profilesById, userId, nowMs]);
}

export function useDispatchEntries(): LiveResult<DispatchEntry[]> {
  const { clock } = useServices();
  const context = useEntryContext();
  const [noticesQuery] = useState(() => createRecentNoticesQuery(clock.getTime() - DAY_MS));
  const journeys = useOpenJourneys();
  const offers = useLiveQuery(allPendingOffersQuery);
  const notices = useLiveQuery(noticesQuery);
  const drivers = useDrivers();

  const entries = useMemo(() => {
    // Alerts from part of the data would be wrong: without its offers, an offered journey appears to need a driver.
    if (!journeys.data || !offers.data || !notices.data || !drivers.data) return undefined;
    return listDispatchEntries(journeys.data, { offers: offers.data, unacknowledgedNotices: notices.data }, context);
  }, [journeys.data, offers.data, notices.data, drivers.data, context]);

  return { data: entries, error: journeys.error ?? offers.error ?? notices.error ?? drivers.error };
}

/** The number of journeys under "Needs you". It is 0 while they load. */
export function useAttentionCount(): number {
  return useDispatchEntries().data?.filter((entry) => entry.isAttentionRequired).length ?? 0;
}
