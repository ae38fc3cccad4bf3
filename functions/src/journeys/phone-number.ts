import { normalizeTypedText, type PhoneError } from '@landau/domain';
import {
  getExampleNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';
import exampleNumbers from 'libphonenumber-js/mobile/examples';

/** From the first digit or plus sign to the last digit, which leaves out a label such as `Tel:` or `(mobile)`. */
const NUMBER_TEXT = /[+\d].*\d/;

export type PhoneResult = { phoneNumber: string } | { error: PhoneError };

const getDigits = (text: string) => text.replace(/\D/g, '');

function hasMaximumLength(phoneNumber: PhoneNumber): boolean {
  return validatePhoneNumberLength(`${phoneNumber.number}0`) === 'TOO_LONG';
}

/** Whether `country` always writes a trunk prefix, such as the British 0, before a national number. */
function requiresTrunkPrefix(country: CountryCode): boolean {
  const example = getExampleNumber(country, exampleNumbers);
  // `nationalPrefix: false` omits the prefix only where it is optional.
  return !!example && getDigits(example.formatNational({ nationalPrefix: false })) !== example.nationalNumber;
}

/** Converts `text` to E.164, reading a national number as one of `country`. */
export function parsePhoneNumber(text: string, country: string): PhoneResult {
  const [numberText = ''] = NUMBER_TEXT.exec(normalizeTypedText(text.normalize('NFKC'))) ?? [];
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // Extraction would take the first of two numbers, and drop the other digits.
  const phoneNumber = parsePhoneNumberFromString(numberText, { defaultCountry, extract: false });
  if (!phoneNumber?.isPossible()) return { error: 'invalid' };
  if (phoneNumber.ext) return { error: 'has_extension' };

  // Without a prefix, a foreign number can equal the national number of someone else.
  const hasPrefix = getDigits(numberText) !== phoneNumber.nationalNumber;
  if (!hasPrefix && defaultCountry && requiresTrunkPrefix(defaultCountry)) return { error: 'missing_prefix' };

  // The library does not know ranges allocated after its release. Such a number passes if no digit can be missing.
  const isComplete = phoneNumber.isValid() || hasMaximumLength(phoneNumber);
  return isComplete ? { phoneNumber: phoneNumber.number } : { error: 'invalid' };
}

/** As `parsePhoneNumber`, with null for any error. */
export function normalizePhoneNumber(text: string, country: string): string | null {
  const result = parsePhoneNumber(text, country);
  return 'phoneNumber' in result ? result.phoneNumber : null;
}
