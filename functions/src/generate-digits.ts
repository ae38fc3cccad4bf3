import { randomInt } from 'node:crypto';

/** Returns `digitCount` cryptographically random digits, which can start with zeros. */
export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}
