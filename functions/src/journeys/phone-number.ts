import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `text` in E.164, reading a national number as one of `country`, or null if it is no phone number. */
export function normalizePhoneNumber(text: string, country: string): string | null {
  // A number copied from a contacts app can contain invisible directional marks and non-breaking separators.
  const plainText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phoneNumber = parsePhoneNumberFromString(plainText, isSupportedCountry(country) ? country : undefined);
  // `isValid` would refuse numbers in ranges that were allocated after the library's release.
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
