/** Brazilian reais as integer cents. No floating point, and no `Intl.NumberFormat`. */

/** The server's limit for one amount: R$ 1.000.000,00. */
export const MAX_AMOUNT_CENTS = 100_000_000;

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

export type AmountError = 'empty' | 'negative' | 'tooManyDecimals' | 'tooLarge' | 'malformed';

export type ParsedAmount =
  { cents: number; error?: undefined } | { cents?: undefined; error: AmountError };

/** Formats the absolute value without the currency symbol, as an input shows it: "1.234,56". */
export function formatAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.')},${digits.slice(-2)}`;
}

/** Returns "R$ 1.234,56" or "− R$ 30,00" in every language, with no-break spaces. */
export function formatMoney(cents: number): string {
  const sign = cents < 0 ? MINUS_SIGN + NO_BREAK_SPACE : '';
  return `${sign}R$${NO_BREAK_SPACE}${formatAmount(cents)}`;
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((total, cents) => total + cents, 0);
}

// A comma always starts the decimals. A dot groups thousands when three digits follow it, and
// otherwise starts the decimals, because some keypads offer no comma.
const GROUPED_AMOUNT_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const PLAIN_AMOUNT_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** Parses an amount as people type or paste it, such as "40", "1,5" or "R$ 1.234,56". */
export function parseAmount(text: string): ParsedAmount {
  const amountText = text.replace(/R?\$/i, '').trim();
  if (amountText === '') {
    return { error: 'empty' };
  }
  if (/^[-\u2212]/.test(amountText)) {
    return { error: 'negative' };
  }
  const match = GROUPED_AMOUNT_PATTERN.exec(amountText) ?? PLAIN_AMOUNT_PATTERN.exec(amountText);
  if (!match) {
    return { error: 'malformed' };
  }
  const [, integerPart = '', decimalPart = ''] = match;
  if (decimalPart.length > 2) {
    return { error: 'tooManyDecimals' };
  }
  const cents = Number(integerPart.replace(/\./g, '') + decimalPart.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? { error: 'tooLarge' } : { cents };
}
