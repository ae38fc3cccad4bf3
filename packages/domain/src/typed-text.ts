/** Zero-width characters and direction marks, which contacts and chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH_CHARACTERS = /[\uff00-\uffef]/g;

/** Both ranges start at a multiple of 16. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;

/** Replaces what other keyboards and pasting put in a number, code or e-mail address with its ASCII equivalent. */
export function normalizeTypedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
