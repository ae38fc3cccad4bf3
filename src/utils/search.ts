import { normalizeTypedText } from '@landau/domain';
import { matchSorter, rankings } from 'match-sorter';

/** ASCII and general punctuation, and the modifier letters that serve as apostrophes. match-sorter folds none of them. */
const PUNCTUATION = /[!-/:-@[-`{-~\u02bb\u02bc\u2010-\u2027]/g;
const NON_ASCII = /[^ -~]/;

/** match-sorter also ranks each miss, at several times the cost, so it gets only the text that can need folding. */
function containsWord(text: string, word: string): boolean {
  if (!NON_ASCII.test(text) && !NON_ASCII.test(word)) return text.toLowerCase().includes(word.toLowerCase());
  return matchSorter([text], word, { threshold: rankings.CONTAINS }).length > 0;
}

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
  if (words.length === 0) return [...items];

  return items.filter((item) => {
    const text = listTexts(item).join(' ').replace(PUNCTUATION, '');
    return words.every((word) => containsWord(text, word));
  });
}
