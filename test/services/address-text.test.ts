import { splitAddress } from '@landau/domain';

import { formatLocality } from '@/utils/text/address';

test.each([
  ['1 Curzon Street, Mayfair, London W1J 5HD', 'Mayfair, London W1J 5HD'],
  ['16 Peter Street, Manchester M60 2DS, United Kingdom', 'Manchester M60 2DS'],
  ['The Shard, 32 London Bridge Street, London SE1 9SG', 'London SE1 9SG'],
  ['The Connaught, Carlos Place W1K 2AL', 'Carlos Place W1K 2AL'],
  ["Flat 2, 14 St John's Wood Rd, London NW8", 'Flat 2, London NW8'],
  ['Apartment 1204, 1 Pan Peninsula Square, London E14 9HA', 'London E14 9HA'],
  ['Wentworth Club, Wentworth Drive, Virginia Water, Surrey, GU25 4LS', 'Virginia Water, Surrey, GU25 4LS'],
  ['Castle Hotel, 18 High Street, Windsor, Berkshire SL4 1LJ, UK', 'Windsor, Berkshire SL4 1LJ'],
  ['Sopwell House, Cottonmill Lane, St Albans, Herts, AL1 2HQ', 'St Albans, Herts, AL1 2HQ'],
  ['2 Ropery Lane, Chester-le-Street, County Durham, DH3 4NX', 'Chester-le-Street, County Durham, DH3 4NX'],
  ['The Dorchester, 53 Park Lane, Mayfair, W1K 1QA, London', 'Mayfair, W1K 1QA, London'],
  ['SW1A 2AA, 10 Downing Street, Westminster, London', 'SW1A 2AA, Westminster, London'],
  ['The Balmoral\n1 Princes Street\nEdinburgh\nScotland\neh22eq', 'Edinburgh, eh22eq'],
  [
    '10, Downing Street, Westminster, Millbank, London, Greater London, England, SW1A 2AA, United Kingdom',
    'Millbank, London, Greater London, SW1A 2AA',
  ],
  ['Heathrow Airport, Terminal 5, Wallis Road, Longford, Hounslow TW6 2GA', 'Longford, Hounslow TW6 2GA'],
  ['1 DNA Way, Suite 1200, South San Francisco, CA 94080, USA', 'South San Francisco, CA 94080'],
  ['The Royal York, 100 Front St W, Toronto, ON M5J 1E3, Canada', 'Toronto, ON M5J 1E3, Canada'],
  ["The Shelbourne, 27 St Stephen's Green, Dublin 2, D02 K224, Ireland", 'Dublin 2, D02 K224, Ireland'],
  ['Hôtel Ritz, 15 Place Vendôme, 75001 Paris, France', '75001 Paris, France'],
  ['Hotel Adlon, Unter den Linden 77, D-10117 Berlin, Germany', 'D-10117 Berlin, Germany'],
  ['Hotel Paris, U Obecního domu 1, 110 00 Praha 1, Czech Republic', '110 00 Praha 1, Czech Republic'],
  ['The Ritz, 150 Piccadilly, St James’s, London', 'St James’s, London'],
])('a row for %j keeps %j', (address, expected) => {
  expect(formatLocality(splitAddress(address).remainder)).toBe(expected);
});
