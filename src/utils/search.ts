import { normalizeTypedText } from '@landau/domain';
import { matchSorter, rankings } from 'match-sorter';

/** ASCII and general punctuation, and the modifier letters that serve as apostrophes. match-sorter folds none of them. */
const PUNCTUATION = /[!-/:-@[-`{-~\u02bb\u02bc\u2010-\u2027]/g;

/**
 * Returns, in their order, the `items` whose texts contain every word of `searchText`, ignoring letter case, accents
 * and punctuation. A `searchText` with no word matches every item.
 */
export function searchItems<Item>(
  items: readonly Item[],
  searchText: string,
  listTexts: (item: Item) => readonly (string | null | undefined)[],
): Item[] {
  const words = normalizeTypedText(searchText).replace(PUNCTUATION, ' ').split(' ').filter(Boolean);
  const getItemText = (item: Item) => listTexts(item).join(' ').replace(PUNCTUATION, '');

  return words.reduce(
    (matchingItems, word) =>
      matchSorter(matchingItems, word, {
        keys: [getItemText],
        threshold: rankings.CONTAINS,
        sorter: (rankedItems) => rankedItems,
      }),
    [...items],
  );
}
