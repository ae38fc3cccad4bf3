interface Location {
  address: string;
  lat: number | null;
  lng: number | null;
}

const LOCATIONS = {
  albertHall: { address: 'Royal Albert Hall, Kensington Gore, London SW7 2AP', lat: 51.501, lng: -0.1774 },
  belgravia: { address: 'Belgravia, Eaton Square, London SW1W', lat: 51.4962, lng: -0.1516 },
  brookStreet: { address: '12 Brook Street, Mayfair, London W1S 1BB', lat: 51.5135, lng: -0.1449 },
  canaryWharf: { address: 'Canary Wharf, One Canada Square, London E14 5AB', lat: 51.5049, lng: -0.0195 },
  cityAirport: { address: 'City Airport, Hartmann Road, London E16 2PX', lat: 51.5037, lng: 0.0495 },
  claridges: { address: "Claridge's, Brook Street, London W1K 4HR", lat: 51.5126, lng: -0.1477 },
  connaught: { address: 'The Connaught, Carlos Place, London W1K 2AL', lat: 51.5102, lng: -0.1496 },
  curzonStreet: { address: '1 Curzon Street, Mayfair, London W1J 5HD', lat: 51.5073, lng: -0.1456 },
  farnborough: { address: 'Farnborough Airport, Farnborough GU14 6XA', lat: 51.2808, lng: -0.7727 },
  gatwick: { address: 'Gatwick North Terminal, Crawley RH6 0PJ', lat: 51.1612, lng: -0.1774 },
  greenwich: { address: 'Old Royal Naval College, London SE10 9NN', lat: 51.4833, lng: -0.0056 },
  hampstead: { address: '7 Church Row, Hampstead NW3 6UT', lat: null, lng: null },
  heathrow: { address: 'Heathrow Terminal 5, Hounslow TW6 2GA', lat: 51.4723, lng: -0.4879 },
  hollandPark: { address: 'Holland Park, London W11 3RZ', lat: 51.5055, lng: -0.2068 },
  manchester: { address: '16 Peter Street, Manchester M60 2DS', lat: 53.4779, lng: -2.2449 },
  none: { address: '', lat: null, lng: null },
  operaHouse: { address: 'Royal Opera House, Bow Street, London WC2E 9DD', lat: 51.5129, lng: -0.1222 },
  paddington: { address: 'Paddington Station, Praed Street, London W2 1HQ', lat: 51.5167, lng: -0.1769 },
  richmond: { address: 'Richmond Green, Richmond TW9 1LX', lat: 51.4618, lng: -0.3069 },
  savoy: { address: 'The Savoy, Strand, London WC2R 0EZ', lat: 51.5104, lng: -0.1205 },
  shard: { address: 'The Shard, 32 London Bridge Street, London SE1 9SG', lat: 51.5045, lng: -0.0865 },
  stansted: { address: 'Stansted Airport, Stansted CM24 1QW', lat: 51.889, lng: 0.2626 },
  stJohnsWood: { address: "Flat 2, 14 St John's Wood Rd, London NW8", lat: 51.5273, lng: -0.1745 },
  stPancras: { address: 'St Pancras International, Euston Road, London N1C 4QP', lat: 51.5314, lng: -0.1261 },
  weybridge: { address: 'The Gables, Weybridge KT13', lat: null, lng: null },
} satisfies Record<string, Location>;

type LocationName = keyof typeof LOCATIONS;

function createRoute(
  pickupName: LocationName,
  destinationName: LocationName,
  durationMinutes: number,
  farePounds: number,
) {
  const [pickup, destination] = [LOCATIONS[pickupName], LOCATIONS[destinationName]];
  return {
    pickup_address: pickup.address,
    pickup_lat: pickup.lat,
    pickup_lng: pickup.lng,
    dest_address: destination.address,
    dest_lat: destination.lat,
    dest_lng: destination.lng,
    duration_minutes: durationMinutes,
    fare_minor: farePounds * 100,
  };
}

export type Route = ReturnType<typeof createRoute>;

export const ROUTES = {
  albertHallToRichmond: createRoute('albertHall', 'richmond', 35, 68),
  belgraviaToCityAirport: createRoute('belgravia', 'cityAirport', 45, 70),
  canaryWharfToGatwick: createRoute('canaryWharf', 'gatwick', 90, 145),
  cityAirportToShard: createRoute('cityAirport', 'shard', 35, 62.5),
  claridgesToHeathrow: createRoute('claridges', 'heathrow', 60, 95),
  connaughtHire: { ...createRoute('connaught', 'none', 240, 300), journey_type: 'hourly' as const },
  curzonStreetToManchester: createRoute('curzonStreet', 'manchester', 255, 620),
  gatwickToSavoy: createRoute('gatwick', 'savoy', 95, 160),
  hampsteadToStansted: createRoute('hampstead', 'stansted', 70, 110),
  heathrowToBrookStreet: createRoute('heathrow', 'brookStreet', 70, 120),
  hollandParkToFarnborough: createRoute('hollandPark', 'farnborough', 75, 210),
  operaHouseToWeybridge: createRoute('operaHouse', 'weybridge', 60, 130),
  paddingtonToCanaryWharf: createRoute('paddington', 'canaryWharf', 45, 75),
  savoyToGreenwich: createRoute('savoy', 'greenwich', 40, 72),
  stJohnsWoodToShard: createRoute('stJohnsWood', 'shard', 40, 58),
  stPancrasToRichmond: createRoute('stPancras', 'richmond', 55, 85),
};
