import { cleanPastedText } from './typed-text';

/** Titles that a given name usually follows, as in `Prof. Dr. Amara Okafor`. */
const LEADING_TITLES = /^(?:(?:mr|mrs|ms|miss|mx|dr|prof|professor|sir|dame|rev|capt|captain)(?:\. ?| |$))+/i;

/** What follows a name and is no part of it: `, Jr.`, ` OBE`, ` (VIP)`, ` +1`, `, party of 3`. */
const TRAILING_NOTE = /,? (?:jn?r|sn?r|ii|iii|esq|phd|[cmo]be|[kq]c)\.?$| ?\([^()]*\)$| ?\+ ?\d+$|,[^,]*\d[^,]*$/i;

const PARTICLES = 'van von der den ter de del della di da das dos du la le al el bin ibn abu abd abdul st mac mc';

/** `Surname, Given`, where the surname is one word after any particles. */
const INVERTED_NAME = new RegExp(`^(?:(?:${PARTICLES.replaceAll(' ', '|')})\\.? )*([^ ,]+) ?, ?([^,]+)$`, 'i');

// These lists matter only in a name of two words, such as `Herr Berg` or `Patel family`. A longer name is never cut.
const OTHER_FIRST_WORDS = `${PARTICLES} the family familie famille familia team guest hotel
  mister master doctor lord lady baron baroness count countess duke duchess prince princess judge justice senator
  ambassador president minister mayor councillor cllr hon general gen colonel col major maj admiral commander sergeant
  sgt lt chief father fr sister brother reverend revd pastor bishop rabbi imam sheikh sheikha sheik shaikh herr frau
  monsieur madame madam mme mlle señor señora senor senora sr sra srta signor signora sig dott dhr mevr shri smt pan pani`;
const OTHER_LAST_WORDS =
  'family party group team crew guest guests wedding hotel ltd limited plc llp inc gmbh mr mrs ms san';

function isNameWord(word: string, otherWords: string): boolean {
  return !/[\d,:&+/@()"“]/.test(word) && !otherWords.split(/\s+/).includes(word.toLowerCase().replace('.', ''));
}

const isUpperCase = (word: string) => word === word.toUpperCase();

function isPlainName(givenName: string, surname: string): boolean {
  const isAbbreviation = givenName.length < 2 || givenName.includes('.');
  // Capitals mark a surname or initials, as in `OKAFOR Amara` and `JK Smith`.
  const isCapitalisedAlone = isUpperCase(givenName) && !isUpperCase(surname);
  // Several scripts with no letter case put the family name first.
  const hasLetterCase = givenName.toLowerCase() !== givenName.toUpperCase();
  const areNames = isNameWord(givenName, OTHER_FIRST_WORDS) && isNameWord(surname, OTHER_LAST_WORDS);
  return areNames && hasLetterCase && !isAbbreviation && !isCapitalisedAlone;
}

/**
 * Returns the name that a driver sees. That is the given name where there is exactly one given name and one surname,
 * as in `Amara Okafor`, `Dr Amara Okafor` and `Okafor, Amara`. Any other name stays whole, since its first word can be
 * a title or a surname.
 */
export function getFirstName(passengerName: string): string {
  const fullName = cleanPastedText(passengerName);
  const name = fullName.replace(TRAILING_NOTE, '');
  if (/^[^ ,]+$/.test(name)) return name;

  const [givenName = '', surname, ...otherWords] = name
    .replace(INVERTED_NAME, '$2 $1')
    .replace(LEADING_TITLES, '')
    .split(' ');
  return surname && otherWords.length === 0 && isPlainName(givenName, surname) ? givenName : fullName;
}
