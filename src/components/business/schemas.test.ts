import { parseColorHex } from './schemas';

test.each([
  ['#1D4ED8', '#1d4ed8'],
  [' 1d4ed8 ', '#1d4ed8'],
  ['#fc0', '#ffcc00'],
  ['#1d4e', undefined],
  ['azul', undefined],
  ['', undefined],
])('colour code %j parses to %s', (text, expected) => {
  expect(parseColorHex(text)).toBe(expected);
});
