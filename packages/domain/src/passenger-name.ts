const TITLE = /^(?:mr|mrs|ms|miss|mx|dr|prof|professor|sir|dame|lord|lady|rev)\.?$/i;

/**
 * Returns the name that a driver sees: `Amara` for `Amara Okafor`, `Dr Amara Okafor` and `Okafor, Amara`.
 * A title with a surname alone, such as `Dr Okafor`, has no first name and stays whole.
 */
export function getFirstName(passengerName: string): string {
  const givenNames = /^\S+, *(\S.*)$/.exec(passengerName.trim())?.[1];
  const words = (givenNames ?? passengerName).trim().split(/\s+/);
  const names = words.filter((word) => !TITLE.test(word));
  const isTitleWithSurname = givenNames === undefined && names.length === 1 && words.length > 1;
  return isTitleWithSurname ? words.join(' ') : (names[0] ?? passengerName);
}
