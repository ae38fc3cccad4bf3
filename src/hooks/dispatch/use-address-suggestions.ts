import { recentAddressesQuery } from '@/api-client/queries/saved-addresses';
import { searchItems } from '@/utils/search';

import { useLiveQuery } from '../use-live-query';

/** As many as fit between the field and the keyboard. */
const MAX_SUGGESTION_COUNT = 4;

/** The most recently used addresses that match `searchText`. An empty `searchText` matches none. */
export function useAddressSuggestions(searchText: string) {
  const { data, error } = useLiveQuery(recentAddressesQuery);
  if (searchText.trim() === '') return { suggestions: [], hasFailed: false };

  return {
    suggestions: searchItems(data ?? [], searchText, ({ address }) => [address]).slice(0, MAX_SUGGESTION_COUNT),
    hasFailed: data === undefined && error !== undefined,
  };
}
