import { getShortAddress, splitAddress } from '@landau/domain';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from './fixtures';

test.each([
  ["Flat 2, 14 St John's Wood Rd, London", "14 St John's Wood Rd"],
  ['Café & Bar #3, Zürich', 'Café & Bar #3'],
  ['Heathrow Terminal 5, Hounslow TW6 2GA', 'Heathrow Terminal 5'],
  ['Gatwick', 'Gatwick'],
  ['14, High Street, Barnet', '14 High Street'],
  ['No. 10, Downing Street, London', 'No. 10 Downing Street'],
  ['Flat No. 2, 14 High Street', '14 High Street'],
  ['Top flat, 3 High Street', '3 High Street'],
  ['Ground floor flat, 3 High Street', '3 High Street'],
  ['Suite 4B, 2nd Floor, 1 Poultry', '1 Poultry'],
  ['Apt. C\r\n221B Baker Street\r\nLondon', '221B Baker Street'],
  ['Unity House, High Street', 'Unity House'],
  [' , The Savoy,, Strand', 'The Savoy'],
  ['Flat 2', 'Flat 2'],
  ['14, SW1A 2AA', '14, SW1A 2AA'],
  ['\u200eFlat 2,\u00a014 High Street', '14 High Street'],
  ['Flat 2\t14 High Street\tBarnet', '14 High Street'],
  ['A, Example Court, 34 High Street', 'Example Court'],
  ['2B, Example Court, 34 High Street', '2B Example Court'],
  ['2/1, 14 Byres Road, Glasgow', '14 Byres Road'],
  ['Block C, Main entrance, 1 Poultry', '1 Poultry'],
  ['c/o Ms Okafor, 3 High Street', '3 High Street'],
  ['Heathrow, Terminal 2', 'Heathrow, Terminal 2'],
  ['Heathrow Airport, Term 4, TW6 3XA', 'Heathrow Airport, Term 4'],
  ['Gatwick, North', 'Gatwick, North'],
  ['Gatwick Airport, South, RH6 0NP', 'Gatwick Airport, South'],
  ['heathrow,t5', 'heathrow, t5'],
  ['Heathrow T5, Wallis Road', 'Heathrow T5'],
  ['Gatwick Airport, Crawley, North Terminal, RH6 0PJ', 'Gatwick Airport, North Terminal'],
  ['Arrivals, Terminal 3, Heathrow', 'Terminal 3, Heathrow'],
  ['South Terminal, Ring Road, Gatwick Airport', 'South Terminal, Gatwick Airport'],
  ['The Westin, 320 4 Ave SW, Calgary, AB T2P 2S6', 'The Westin'],
  ['1016 Budapest, Példa utca 11.', '1016 Budapest, Példa utca 11.'],
  ['Budapest, Példa u. 11, 1016 Hungary', 'Budapest, Példa u. 11'],
  ['125009, Москва, Тверская улица, д. 7', 'Москва, Тверская улица д. 7'],
  ['SW1A 2AA, 10 Downing Street', '10 Downing Street'],
  ['London, Baker Street', 'London, Baker Street'],
  ['London, Strand, The Savoy', 'London, The Savoy'],
  ['Calle de Alcalá, 42, 28014 Madrid', 'Calle de Alcalá 42'],
  ['1600 Pennsylvania Avenue NW, Washington, DC 20500', '1600 Pennsylvania Avenue NW'],
  ['1535 Broadway, New York, NY 10036', '1535 Broadway'],
  ['Holland Park, London W11 3RZ', 'Holland Park'],
])('the short address of %j is %j', (address, expected) => {
  expect(getShortAddress(address)).toBe(expected);
});

test('splitAddress keeps every other part in order', () => {
  expect(splitAddress("Flat 2, 14 St John's Wood Rd, London").remainder).toBe('Flat 2, London');
});

test('splitAddress neither loses nor repeats a word, whatever the order of the parts', () => {
  const parts = ['A', 'Flat 2', '14', 'High Street', '3 Mill Lane', 'Terminal 2', 'Heathrow', '1016 Budapest', 'NW8'];
  const listWords = (text) => text.match(/[^, ]+/g).sort();
  const property = fc.property(fc.array(fc.constantFrom(...parts), { minLength: 1 }), (addressParts) => {
    const { shortAddress, remainder } = splitAddress(addressParts.join(', '));
    expect(listWords(`${shortAddress} ${remainder}`)).toEqual(listWords(addressParts.join(' ')));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
