import { getShortAddress, splitAddress } from '@landau/domain';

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
])('the short address of %j is %j', (address, expected) => {
  expect(getShortAddress(address)).toBe(expected);
});

test('splitAddress keeps every other part in order', () => {
  expect(splitAddress("Flat 2, 14 St John's Wood Rd, London").remainder).toBe('Flat 2, London');
});
