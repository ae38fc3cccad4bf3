import { getFirstName } from '@landau/domain';

test.each([
  ['Amara Okafor', 'Amara'],
  ['Amara', 'Amara'],
  ['  Amara   Okafor ', 'Amara'],
  ['Dr Amara Okafor', 'Amara'],
  ['Prof. Dr. Amara Okafor', 'Amara'],
  ['Captain Tom Ellis', 'Tom'],
  ['Okafor, Amara', 'Amara'],
  ['OKAFOR,Dr Amara', 'Amara'],
  ['van der Berg, Anna', 'Anna'],
  ['John Smith, Jr.', 'John'],
  ['Amara, party of 3', 'Amara'],
  ['Amara Okafor, Tom Ellis', 'Amara'],
  ['Jean-Luc Moreau', 'Jean-Luc'],
  ['Drew Lord', 'Drew'],
])('the first name of %j is %j', (passengerName, expected) => {
  expect(getFirstName(passengerName)).toBe(expected);
});

test.each([
  'Dr Okafor',
  'Dr.Okafor',
  'Mr & Mrs Smith',
  'Mr and Mrs Smith',
  'J. Smith',
  'Mr J Smith',
  'Smith, Mr',
  'Mr',
])('%j has no first name and stays whole', (passengerName) => {
  expect(getFirstName(passengerName)).toBe(passengerName);
});
