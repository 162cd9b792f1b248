import fc from 'fast-check';

import { formatAmount, formatMoney, MAX_AMOUNT_CENTS, parseAmount } from './money';

describe('formatMoney', () => {
  it.each([
    [0, 'R$ 0,00'],
    [5, 'R$ 0,05'],
    [11000, 'R$ 110,00'],
    [123456, 'R$ 1.234,56'],
    [100000000, 'R$ 1.000.000,00'],
    [-3000, '− R$ 30,00'],
  ])('formats %i cents as %s', (cents, expected) => {
    expect(formatMoney(cents)).toBe(expected.replace(/ /g, '\u00a0'));
  });
});

describe('parseAmount', () => {
  it.each([
    ['40', 4000],
    ['R$ 40', 4000],
    ['r$40,', 4000],
    ['1,5', 150],
    [',5', 50],
    ['19,99', 1999],
    ['40.50', 4050],
    ['1.234', 123400],
    ['R$\u00a01.234,56', 123456],
    [' 0 ', 0],
  ])('parses %j as %i cents', (text, cents) => {
    expect(parseAmount(text)).toEqual({ cents });
  });

  it.each([
    ['1,234', 'tooManyDecimals'],
    ['0.500', 'tooManyDecimals'],
    ['1e3', 'malformed'],
    ['1,234.56', 'malformed'],
    ['4 0', 'malformed'],
    [',', 'malformed'],
    ['-5', 'negative'],
    ['− R$ 5,00', 'negative'],
    ['R$ ', 'empty'],
    ['1.000.000,01', 'tooLarge'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ error });
  });

  it('parses every formatted amount back to its cents', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (cents) => {
        expect(parseAmount(formatMoney(cents))).toEqual({ cents });
        expect(parseAmount(formatAmount(cents))).toEqual({ cents });
      }),
      { seed: 1 },
    );
  });

  it('returns an error or a valid number of cents for any text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9.,R$ e-]{0,12}$/), (text) => {
        const { cents, error } = parseAmount(text);
        expect(error !== undefined || (Number.isInteger(cents) && cents >= 0)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
