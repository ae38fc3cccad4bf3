import { recentAddressesQuery } from '@/api-client/queries/saved-addresses';
import { searchItems } from '@/utils/search';

import { useLiveQuery } from '../use-live-query';

/** As many as fit between the field and the keyboard. */
const MAX_SUGGESTION_COUNT = 4;

/** The most recently used addresses that match `searchText`. An empty `searchText` matches none. */
export function useAddressSuggestions(searchText: string) {
  const { data, error } = useLiveQuery(recentAddressesQuery);
  const phrase = searchText.trim().toLowerCase();
  if (phrase === '') return { suggestions: [], hasFailed: false };

  const matches = searchItems(data ?? [], searchText, ({ address }) => [address]);
  // `Terminal 2` also matches `Terminal 5, TW6 2GA`, so an address with the whole phrase comes first.
  const phraseMatches = matches.filter(({ address }) => address.toLowerCase().includes(phrase));
  return {
    suggestions: [...new Set([...phraseMatches, ...matches])].slice(0, MAX_SUGGESTION_COUNT),
    hasFailed: data === undefined && error !== undefined,
  };
}
