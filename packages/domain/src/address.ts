/** A part that locates a unit inside a building and so names no street or landmark. */
const UNIT_PART =
  /^(?:(?:flat|apartment|apt|suite|ste|unit|floor|level|room|office)\b\.? ?(?:#|no\.? ?)?(?:[a-z]?\d[\w/.-]*|[a-z])|\S+ floor(?: flat)?|(?:top|ground|garden|basement) flat|penthouse|basement|#\w+)$/i;
const HOUSE_NUMBER_PART = /^(?:no\.? ?)?\d+[a-z]?(?:[-–/]\d+[a-z]?)?$/i;

export interface AddressParts {
  /** The street or landmark, for a list row. */
  shortAddress: string;
  /** Every other part, in the original order. */
  remainder: string;
}

export function splitAddress(address: string): AddressParts {
  const parts = address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter((part) => part !== '');
  const startIndex = parts.findIndex((part) => !UNIT_PART.test(part));
  if (startIndex === -1) return { shortAddress: address, remainder: '' };

  const partCount = HOUSE_NUMBER_PART.test(parts[startIndex] ?? '') ? 2 : 1;
  const shortParts = parts.splice(startIndex, partCount);
  return { shortAddress: shortParts.join(' '), remainder: parts.join(', ') };
}

export function getShortAddress(address: string): string {
  return splitAddress(address).shortAddress;
}
