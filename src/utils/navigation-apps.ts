import {
  getEndpointCoordinates,
  getShortAddress,
  type Coordinates,
  type Endpoint,
  type JourneySummary,
} from '@landau/domain';

export type NavigationApp = 'appleMaps' | 'systemMap' | 'googleMaps' | 'waze';

export interface NavigationLink {
  app: NavigationApp;
  url: string;
}

export interface NavigationLinks {
  systemLink: NavigationLink;
  /** Each of these works only if its app is installed. */
  appLinks: NavigationLink[];
}

/** encodeURIComponent keeps parentheses, which delimit the label of a `geo:` URL. */
function encodeText(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** toFixed avoids exponent notation for a longitude near the prime meridian. */
function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Returns the coordinates of `endpoint` as a URL parameter, or its address when it has none. */
export function formatMapTarget(journey: JourneySummary, endpoint: Endpoint): string {
  const coordinates = getEndpointCoordinates(journey, endpoint);
  return coordinates ? formatCoordinates(coordinates) : encodeText(journey[`${endpoint}_address`]);
}

export function getPinUrl(coordinates: Coordinates, platform: string): string {
  const pair = formatCoordinates(coordinates);
  return platform === 'ios' ? `https://maps.apple.com/?ll=${pair}&q=${pair}` : `geo:0,0?q=${pair}`;
}

/** Returns a link that previews the drive between two results of `formatMapTarget`. */
export function getRouteUrl(origin: string, destination: string, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?saddr=${origin}&daddr=${destination}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&origin=${origin}&destination=${destination}&travelmode=driving`;
}

export function getNavigationLinks(journey: JourneySummary, endpoint: Endpoint, platform: string): NavigationLinks {
  const address = journey[`${endpoint}_address`];
  const coordinates = getEndpointCoordinates(journey, endpoint);
  const target = formatMapTarget(journey, endpoint);
  const wazeLink: NavigationLink = { app: 'waze', url: `waze://?${coordinates ? 'll' : 'q'}=${target}&navigate=yes` };

  if (platform === 'ios') {
    return {
      systemLink: { app: 'appleMaps', url: `https://maps.apple.com/?daddr=${target}&dirflg=d` },
      appLinks: [{ app: 'googleMaps', url: `comgooglemaps://?daddr=${target}&directionsmode=driving` }, wazeLink],
    };
  }
  const label = coordinates ? `(${encodeText(getShortAddress(address))})` : '';
  return {
    systemLink: { app: 'systemMap', url: `geo:0,0?q=${target}${label}` },
    appLinks: [{ app: 'googleMaps', url: `google.navigation:q=${target}&mode=d` }, wazeLink],
  };
}
