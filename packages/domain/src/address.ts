import { cleanPastedText } from './typed-text';

const PART_SEPARATOR = /[,;|\t\r\n،，、]/;

const POSTCODE = new RegExp(
  [
    // British and Canadian, in any position. An outward code alone, such as `NW8`, ends its part.
    /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]\b|\b(?!t\d)[a-z]{1,2}\d[a-z\d]?$/,
    // Irish
    /\b[a-z]\d[\dw] ?[a-z][a-z\d]{3}$/,
    // Digits at either end: `NY 10036-4001`, `1016 Budapest`, `1012 JS Amsterdam`, `111 20 Stockholm`, `00-001 Warszawa`
    /\b(?:\d{4,6}(?:-\d{3,4})?|\d{3}-\d{4})$|^(?:[a-z]{1,2}-)?(?:\d{4,6}(?:-\d{3}| ?[a-z]{2})?|\d{3} \d\d|\d\d-\d{3}|〒[\d-]+)\b/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'i',
);

/** A part that locates something inside a building and so names no street or landmark. */
const UNIT_PART =
  /^(?:(?:flat|apartment|apt|suite|ste|unit|floor|level|room|office|block|gate|door|stand|bay|platform)\b\.? ?(?:#|no\.? ?)?(?:[a-z]{0,2}\d[\w/.-]*|[a-z])|(?:\S+ ){1,2}floor(?: flat)?|(?:top|ground|garden|basement) flat|(?:\S+ )?(?:entrance|reception|lobby)|(?:arrivals|departures)(?: hall)?|penthouse|basement|c\/o .+|#\w+|(?!t\d)[a-z]\d*)$/i;

const HOUSE_NUMBER_PART = /^(?:(?:no|nr|n[º°]|д)\.? ?)?\d{1,4}[a-z]?(?: ?[-–/] ?\d{1,3}[a-z]?)?\.?$/i;

/** A house number, or a word for a street or a building. A town can match too, and an unnumbered street can fail to. */
const STREET_OR_BUILDING =
  /\d|^(?:the|h[oô]tel|rue|avenue|place|via|piazza|calle|plaza|rua) |(?:stra(?:ss|ß)e|platz|straat)$| (?:street|st|road|rd|avenue|ave|lane|ln|drive|way|close|place|pl|square|sq|crescent|terrace|gardens|mews|row|walk|boulevard|blvd|house|court|hall|building|tower|mansions|lodge|cottage|farm|wharf|hotel|airport|station|hospital|college|school|club|stadium|centre|center)\.?$/i;

const TERMINAL = /\bterminal|\b(?:t|term\.? ?)\d[a-z]?\b|^(?:north|south)$/i;
/** A terminal that does not name its airport. */
const TERMINAL_ALONE =
  /^(?:(?:north|south|east|west|main|domestic|international|cruise) terminal|north|south|terminal ?\S+|t\d[a-z]?)(?: arrivals| departures)?$/i;

export interface AddressParts {
  /** The building, terminal or street, for a list row or a push. */
  shortAddress: string;
  /** Every other part, in the original order. */
  remainder: string;
}

const removePostcode = (part: string) => part.replace(POSTCODE, '').trim();
const hasTerminal = (part: string) => TERMINAL.test(removePostcode(part));
const hasStreetOrBuilding = (part: string) => STREET_OR_BUILDING.test(removePostcode(part));

export function hasPostcode(part: string): boolean {
  return POSTCODE.test(part) && !UNIT_PART.test(part);
}

export function isPostcode(part: string): boolean {
  return removePostcode(part) === '';
}

/** Whether `part` of an address names a unit, a building or a street. */
export function isSmallerThanTown(part: string): boolean {
  return UNIT_PART.test(part) || hasStreetOrBuilding(part);
}

function isNamedPart(part: string): boolean {
  return !UNIT_PART.test(part) && !HOUSE_NUMBER_PART.test(part) && !isPostcode(part);
}

/** Returns the part without which `firstPart` could be a whole town or airport, or a terminal of any airport. */
function findQualifyingPart(firstPart: string, laterParts: string[]): string | undefined {
  if (TERMINAL_ALONE.test(firstPart)) return laterParts.find((part) => /airport/i.test(part)) ?? laterParts[0];
  if (hasTerminal(firstPart)) return undefined;
  const terminal = laterParts.find(hasTerminal);
  return terminal ?? (hasStreetOrBuilding(firstPart) ? undefined : laterParts.find(hasStreetOrBuilding));
}

/** Splits `address` into parts. A house number stays with its street, as in `14, High Street` and `Via Roma, 10`. */
function listParts(address: string): string[] {
  const parts = address
    .split(PART_SEPARATOR)
    .map(cleanPastedText)
    .filter((part) => part !== '');
  const numberIndex = parts.findIndex((part) => HOUSE_NUMBER_PART.test(part));
  if (numberIndex === -1) return parts;

  const [previousPart, nextPart] = [parts[numberIndex - 1], parts[numberIndex + 1]].map((part = '') =>
    isNamedPart(part) && !/\d\b/.test(part) ? part : null,
  );
  if (nextPart && (!previousPart || hasStreetOrBuilding(nextPart))) {
    parts.splice(numberIndex, 2, `${parts[numberIndex]} ${nextPart}`);
  } else if (previousPart) {
    parts.splice(numberIndex - 1, 2, `${previousPart} ${parts[numberIndex]}`);
  }
  return parts;
}

export function splitAddress(address: string): AddressParts {
  const parts = listParts(address);
  const [firstPart, ...laterParts] = parts.filter(isNamedPart);
  if (firstPart === undefined) return { shortAddress: parts.join(', ') || address, remainder: '' };

  const shortParts = [firstPart, findQualifyingPart(firstPart, laterParts)].filter((part) => part !== undefined);
  for (const part of shortParts) parts.splice(parts.indexOf(part), 1);
  return { shortAddress: shortParts.join(', '), remainder: parts.join(', ') };
}

export function getShortAddress(address: string): string {
  return splitAddress(address).shortAddress;
}
