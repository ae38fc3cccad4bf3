const LINK = /\b(?:geo:|[a-z]+:\/\/|[a-z]+\.[a-z]{2,}[/?:])/i;

/** A query can also be an address such as `50 N 100 W`, so a pair in one needs a decimal point or a degree sign. */
const QUERY_PAIR =
  /-?\d+\.\d+[, ]+[-\d.]+[EW]?|(?:[\d.]+°|\d+\.\d+ ?[NS])[^&/]*?[EW]|[NS][\d ]+\.\d+[, ]+[EW][\d ]+\.\d+/.source;

/** Where links keep their pin, in order of precedence. The groups of a match are a pair, or its two halves. */
const PIN_PATTERNS = [
  // In a Google Maps link, places that were opened earlier precede the pin.
  /^.*!3d([-\d.]+)!4d([-\d.]+)/,
  /^(?=.*[?&]mlat=([-\d.]+))(?=.*[?&]mlon=([-\d.]+))/,
  /[?&](?:coordinate=|marker=|to=(?:ll\.)?|(?:daddr|q)=[^&]*@)([-\d.]+, ?[-\d.]+)/,
  new RegExp(`[?&](?:daddr|destination)=(${QUERY_PAIR})`),
  new RegExp(`(?:[?&:](?:q|query)=(?:loc:)?|/maps/(?:place|search)/) ?(${QUERY_PAIR})`),
  /^(?=.*[?&]lat=([-\d.]+))(?=.*[?&](?:lon|lng)=([-\d.]+))/,
];

const VIEW_CENTER_PATTERNS = [
  /[?&](?:ll|latlng|center|viewpoint)=([-\d.]+, ?[-\d.]+)/,
  /@([-\d.]+,[-\d.]+)/,
  /[#&]map=[\d.]+\/([-\d.]+)\/([-\d.]+)/,
  // `geo:0,0` stands for no position.
  /\bgeo:(?![0.]+,[0.]+(?![\d.]))([-\d.]+, ?[-\d.]+)/i,
];

/** The view of a route is centred between its ends, and that of a search among its results. */
const ROUTE_OR_SEARCH = /\/maps\/(?:dir|search)\/|[?&](?:daddr|destination|route|to|query)=/;

/** Java, and so an Android app, formats a longitude near the prime meridian as `5.0E-4`. */
const NEGATIVE_EXPONENT_NUMBER = /\d(?:\.\d+)?e-\d+/gi;

export function hasLink(text: string): boolean {
  return LINK.test(text);
}

/** Decodes only the characters of a position, since `decodeURIComponent` throws on a link that was cut short. */
function decodeLink(link: string): string {
  return link
    .replace(/%C2%B0/gi, '°')
    .replace(/%([2-7][\da-f])/gi, (_escape, hexCode: string) => String.fromCharCode(parseInt(hexCode, 16)))
    .replace(NEGATIVE_EXPONENT_NUMBER, (numberText) => Number(numberText).toFixed(8))
    .replaceAll('+', ' ');
}

/** Lists the texts that can be the position in a Google Maps, Apple Maps, Waze, OpenStreetMap or `geo:` link. */
export function listLinkPositions(link: string): string[] {
  const decodedLink = decodeLink(link);
  const patterns = ROUTE_OR_SEARCH.test(decodedLink) ? PIN_PATTERNS : [...PIN_PATTERNS, ...VIEW_CENTER_PATTERNS];
  return patterns.flatMap((pattern) => pattern.exec(decodedLink)?.slice(1).join(', ') ?? []);
}
