import { createSortKey, normalizeSearchText, splitByMatches } from '../../src/utils/searchText';

test.each([
  ['Köln', 'koln'],
  ['Straße', 'strasse'],
  ["O'Brien", 'obrien'],
  ['O’Brien', 'obrien'],
  ['C-1042', 'c1042'],
  ['  Łódź   100%_ ', 'lodz 100'],
  ['Αθήνα', 'αθηνα'],
])('"%s" is normalized to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  ['C-2', 'C-10'],
  ['C-002', 'C-10'],
  ['Ávila', 'Burgos'],
  ['bar 9', 'Bar 10'],
])('"%s" sorts before "%s"', (first, second) => {
  expect(createSortKey(first) < createSortKey(second)).toBe(true);
});

test('a match is marked across accents and punctuation', () => {
  expect(splitByMatches("Café O'Brien", 'obr cafe')).toEqual([
    { text: 'Café', isMatch: true },
    { text: ' ', isMatch: false },
    { text: "O'Br", isMatch: true },
    { text: 'ien', isMatch: false },
  ]);
});
