/** One or more titles at the start of a name, as in `Prof. Dr. ` or `Mr and Mrs `. */
const LEADING_TITLES =
  /^(?:(?:mr|mrs|ms|miss|mx|dr|prof|professor|sir|dame|lord|lady|rev|capt|captain)(?:\. ?| |$)(?:(?:and|&) )?)+/i;

/** `Surname, Given names`, where the surname is one word after any particles. */
const INVERTED_NAME = /^(?:(?:van|von|der|den|de|del|della|di|da|dos|du|la|le|al|el|st\.?) )*[^\s,]+, ?([^\d,]+)$/i;

const INITIALS = /^(?:[a-z]\.)*[a-z]?$/i;

/**
 * Returns the name that a driver sees: `Amara` for `Amara Okafor`, `Dr Amara Okafor` and `Okafor, Amara`.
 * A name with no first name, such as `Dr Okafor` or `A. Okafor`, stays whole.
 */
export function getFirstName(passengerName: string): string {
  const fullName = passengerName.trim().replace(/\s+/g, ' ');
  const givenNames = INVERTED_NAME.exec(fullName)?.[1];
  const [nameBeforeComma = ''] = fullName.split(',');
  const [firstName = '', ...otherNames] = (givenNames ?? nameBeforeComma).replace(LEADING_TITLES, '').split(' ');

  const isTitleWithSurname = LEADING_TITLES.test(fullName) && otherNames.length === 0;
  return isTitleWithSurname || INITIALS.test(firstName) ? fullName : firstName;
}
