import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type PhoneNumber,
} from 'libphonenumber-js';

function hasMaximumLength(phoneNumber: PhoneNumber): boolean {
  return phoneNumber.isPossible() && validatePhoneNumberLength(`${phoneNumber.number}0`) === 'TOO_LONG';
}

/** Returns `text` in E.164, reading a national number as one of `country`, or null if it is no phone number. */
export function normalizePhoneNumber(text: string, country: string): string | null {
  // A number copied from a contacts app can contain invisible directional marks and non-breaking separators.
  const plainText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phoneNumber = parsePhoneNumberFromString(plainText, isSupportedCountry(country) ? country : undefined);
  if (!phoneNumber) return null;

  // The library does not know ranges allocated after its release. Such a number passes if no digit can be missing.
  return phoneNumber.isValid() || hasMaximumLength(phoneNumber) ? phoneNumber.number : null;
}
