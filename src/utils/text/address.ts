import { hasPostcode, isPostcode, isSmallerThanTown } from '@landau/domain';

const PREFERRED_LENGTH = 24;
/** A county and a country can follow the town, and nothing in the text tells the three apart. */
const MAX_TOWN_OFFSET = 3;

/** The longest names that map apps append to an address. */
const COUNTRY = /^(?:uk|united kingdom|england|scotland|wales|northern ireland|usa|united states(?: of america)?)$/i;

/** Shortens the `remainder` of an address for a list row, by cutting only parts that are neither town nor postcode. */
export function formatLocality(remainder: string): string {
  const parts = remainder.split(', ').filter((part) => !COUNTRY.test(part));
  const endIndex = parts.map(hasPostcode).lastIndexOf(true) + 1 || parts.length;
  const namedParts = parts.slice(0, endIndex).filter((part) => !isPostcode(part));
  const optionalParts = namedParts
    .slice(0, -1)
    .filter((part, index) => index < namedParts.length - MAX_TOWN_OFFSET || isSmallerThanTown(part))
    .filter((part) => !hasPostcode(part));

  for (const part of optionalParts) {
    if (parts.join(', ').length > PREFERRED_LENGTH) parts.splice(parts.indexOf(part), 1);
  }
  return parts.join(', ');
}
