/** Soft hyphens, zero-width spaces, direction marks and variation selectors, which apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\ufe00-\ufe0f\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Invisible too, but part of the spelling of Persian and Indic words. */
const JOINERS = /\u034f|\u200c|\u200d/g;
const FULL_WIDTH_CHARACTERS = /[\uff00-\uffef]/g;

/** Both ranges start at a multiple of 16. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
const APOSTROPHE_SEPARATORS = /[’\u066c]/g;

/** Removes the invisible characters and extra white space of a name or an address, and keeps its spelling. */
export function cleanPastedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** Replaces what other keyboards and pasting put in a number, code or e-mail address with its ASCII equivalent. */
export function normalizeTypedText(text: string): string {
  return cleanPastedText(text.replace(JOINERS, ''))
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(APOSTROPHE_SEPARATORS, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}
