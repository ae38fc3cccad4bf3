import { DAY_MS } from '@landau/domain';
import { useMemo, useState } from 'react';

import {
  allPendingOffersQuery,
  createHistoryQuery,
  createRecentNoticesQuery,
  openJourneysQuery,
} from '@/api-client/queries/dispatch';
import { useServices } from '@/context/services-context';
import { buildDispatchRows, type DispatchRow } from '@/utils/dispatch/dispatch-rows';

import { useLiveQuery } from '../use-live-query';
import { usePagedLiveQuery, type PagedResult } from '../use-paged-live-query';
import { useDispatchTime } from './use-dispatch-time';

export function useDispatchRows(): PagedResult<DispatchRow> {
  const { clock } = useServices();
  const nowMs = useDispatchTime();
  const [noticesQuery] = useState(() => createRecentNoticesQuery(clock.getTime() - DAY_MS));
  const journeys = useLiveQuery(openJourneysQuery);
  const offers = useLiveQuery(allPendingOffersQuery);
  const notices = useLiveQuery(noticesQuery);
  const history = usePagedLiveQuery(createHistoryQuery);

  const rows = useMemo(() => {
    // Until its offers have loaded, an offered journey would appear to need a driver.
    if (!journeys.data || !offers.data || !notices.data || !history.data) return undefined;
    const documents = {
      openJourneys: journeys.data,
      closedJourneys: history.data,
      pendingOffers: offers.data,
      unacknowledgedNotices: notices.data,
    };
    return buildDispatchRows(documents, nowMs);
  }, [journeys.data, offers.data, notices.data, history.data, nowMs]);

  return { ...history, data: rows, error: journeys.error ?? offers.error ?? notices.error ?? history.error };
}
