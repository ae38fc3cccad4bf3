import { searchItems } from '@/utils/search';

const searchTexts = (texts, searchText) => searchItems(texts, searchText, (text) => [text]);

test.each([
  ['Lukasz', 'Łukasz Nowak'],
  ['Soren', 'Søren Holm'],
  ['Yilmaz', 'Emre Yılmaz'],
  ['Yılmaz', 'EMRE YILMAZ'],
  ['zoe ', 'Zoe\u0308 Marsh'],
  ['Anne Marie', 'Anne-Marie Dubois'],
  ['Anne–Marie', 'Anne Marie Dubois'],
  ['annemarie', 'Anne-Marie Dubois'],
  ['obrien', 'Sean O’Brien'],
  ['O’Brien', "Sean O'Brien"],
  ['okafor amara', 'Amara Okafor'],
  ['ba 117', 'BA117'],
  ['st. johns wood', "Flat 2, 14 St John's Wood Rd"],
  ['\u200eTom', 'Tom Ellis'],
  ['李', '李小龙'],
])('%j finds %j', (searchText, text) => {
  expect(searchTexts(['Daniel Mensah', text], searchText)).toEqual([text]);
});

test.each(['dm', 'dnl', 'Daniel Okafor'])('%j does not find Daniel Mensah', (searchText) => {
  expect(searchTexts(['Daniel Mensah'], searchText)).toEqual([]);
});

test('a better match does not overtake an earlier item', () => {
  const texts = ['Joanna', 'Mary Anna', 'Anna'];

  expect(searchTexts(texts, 'anna')).toEqual(texts);
});

test.each(['', '  ', '.*'])('%j, which has no word, matches every item', (searchText) => {
  expect(searchTexts(['Zoë', 'Amara'], searchText)).toEqual(['Zoë', 'Amara']);
});

test('the words can be in different texts of an item, and absent texts are skipped', () => {
  const items = [
    ['Amara Okafor', null, 'Heathrow'],
    ['Amara Okafor', undefined, 'Gatwick'],
  ];

  expect(searchItems(items, 'heathrow amara', (texts) => texts)).toEqual([items[0]]);
  expect(searchItems(items, 'null', (texts) => texts)).toEqual([]);
});
