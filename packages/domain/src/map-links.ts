const LINK = /\b(?:geo:|[a-z]+:\/\/|[a-z]+\.[a-z]{2,}[/?:])/i;

/** Where links keep a position, in order of precedence. The groups of a match are a pair, or its two halves. */
const POSITION_PATTERNS = [
  // The pin. In a Google Maps link, places that were opened earlier precede it.
  /^.*!3d([-\d.]+)!4d([-\d.]+)/,
  /^(?=.*[?&]mlat=([-\d.]+))(?=.*[?&]mlon=([-\d.]+))/,
  /[?&](?:coordinate=|marker=|to=ll\.)([-\d.]+, ?[-\d.]+)/,
  /[?&](?:daddr|destination)=([-\d.]+, ?[-\d.]+)/,
  /(?:[?&:](?:q|query)=(?:loc:)?|\/maps\/(?:place|search)\/) ?(-?\d+\.\d+[, ]+[-\d.]+|[\d.]+°[^&/]*?[EW])/,

  // The centre of the view. That of a route is somewhere between its ends, and `geo:0,0` stands for no position.
  /[?&](?:ll|latlng|center|viewpoint)=([-\d.]+, ?[-\d.]+)/,
  /^(?!.*\/maps\/dir\/).*@([-\d.]+,[-\d.]+)/,
  /^(?!.*\/directions\?).*[#&]map=[\d.]+\/([-\d.]+)\/([-\d.]+)/,
  /^(?=.*[?&]lat=([-\d.]+))(?=.*[?&](?:lon|lng)=([-\d.]+))/,
  /\bgeo:(?![0.]+,[0.]+(?![\d.]))([-\d.]+, ?[-\d.]+)/i,
];

export function hasLink(text: string): boolean {
  return LINK.test(text);
}

/** Decodes only the characters of a position, since `decodeURIComponent` throws on a link that was cut short. */
function decodeLink(link: string): string {
  return link
    .replace(/%C2%B0/gi, '°')
    .replace(/%([2-7][\da-f])/gi, (_escape, hexCode: string) => String.fromCharCode(parseInt(hexCode, 16)))
    .replaceAll('+', ' ');
}

/** Lists the texts that can be the position in a Google Maps, Apple Maps, Waze, OpenStreetMap or `geo:` link. */
export function listLinkPositions(link: string): string[] {
  const decodedLink = decodeLink(link);
  return POSITION_PATTERNS.flatMap((pattern) => pattern.exec(decodedLink)?.slice(1).join(', ') ?? []);
}
