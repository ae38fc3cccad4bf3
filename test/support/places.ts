export const PLACES = {
  heathrow: { address: 'Heathrow Terminal 5, Hounslow TW6 2GA', lat: 51.4723, lng: -0.4887 },
  gatwick: { address: 'Gatwick North Terminal, Crawley RH6 0PJ', lat: 51.161, lng: -0.177 },
  savoy: { address: 'The Savoy, Strand, London', lat: 51.5104, lng: -0.1204 },
  manchester: { address: '16 Peter Street, Manchester M60 2DS', lat: 53.4779, lng: -2.2449 },
  unmapped: { address: 'The Gables, Weybridge KT13', lat: null, lng: null },
};

export function buildPickup({ address, lat, lng }) {
  return { pickup_address: address, pickup_lat: lat, pickup_lng: lng };
}

export function buildDestination({ address, lat, lng }) {
  return { dest_address: address, dest_lat: lat, dest_lng: lng };
}
