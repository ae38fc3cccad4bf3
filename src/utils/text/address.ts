const MAX_LOCALITY_LENGTH = 24;

/** A British or Canadian postcode, or one of digits at either end of a part: `London W1S 1BB`, `1016 Budapest`. */
const POSTCODE = /\b[a-z]{1,2}\d[a-z\d]?(?: ?\d[a-z][a-z\d])?$|\b\d{4,6}(?:-\d{3,4})?$|^\d{4,6}\b/i;

/** Cuts what follows a short address for a list row. The town and the postcode stay, and a country after them goes. */
export function formatLocality(remainder: string): string {
  const allParts = remainder.split(', ');
  const postcodeIndex = allParts.map((part) => POSTCODE.test(part)).lastIndexOf(true);
  const hasCountry =
    postcodeIndex === allParts.length - 2 && remainder.length > MAX_LOCALITY_LENGTH && postcodeIndex > 0;
  const parts = hasCountry ? allParts.slice(0, -1) : allParts;

  const isPostcodeAlone = allParts[postcodeIndex]?.replace(POSTCODE, '').trim().length === 0;
  const townIndex = postcodeIndex === -1 ? parts.length - 1 : postcodeIndex - Number(isPostcodeAlone);
  let startIndex = 0;
  while (startIndex < townIndex && parts.slice(startIndex).join(', ').length > MAX_LOCALITY_LENGTH) startIndex += 1;
  return parts.slice(startIndex).join(', ');
}
