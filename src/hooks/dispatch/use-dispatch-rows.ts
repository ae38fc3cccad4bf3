import { useMemo } from 'react';

import { createHistoryQuery } from '@/api-client/queries/dispatch';
import { useFormatter } from '@/context/formatter-context';
import { buildDispatchSections, listDispatchRows, type DispatchRow } from '@/utils/dispatch/dispatch-rows';

import { usePagedLiveQuery, type PagedResult } from '../use-paged-live-query';
import { useDispatchEntries } from './use-dispatch-entries';
import { useProfilesById } from './use-drivers';

/** The rows that match `searchText`. `journeyCount` is the number of loaded journeys, which is all that it covers. */
export function useDispatchRows(searchText: string): PagedResult<DispatchRow> & { journeyCount: number } {
  const { calendar } = useFormatter();
  const profilesById = useProfilesById();
  const entries = useDispatchEntries();
  const history = usePagedLiveQuery(createHistoryQuery);

  const sections = useMemo(() => {
    // Only an empty list waits for the history, without which it cannot say that there are no journeys.
    if (!entries.data || (entries.data.length === 0 && !history.data)) return undefined;
    return buildDispatchSections(entries.data, history.data ?? [], calendar);
  }, [entries.data, history.data, calendar]);
  const rows = useMemo(
    () => sections && listDispatchRows(sections, searchText, profilesById),
    [sections, searchText, profilesById],
  );

  return {
    ...history,
    data: rows,
    error: entries.error ?? history.error,
    journeyCount: sections?.reduce((count, section) => count + section.entries.length, 0) ?? 0,
  };
}
