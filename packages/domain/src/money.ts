import { LIMITS } from './limits';

// ISO 4217 exponents other than 2. `Intl.NumberFormat` follows CLDR, which differs for currencies such as IQD and IDR.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Plain digits, or groups with one repeated separator. Groups of two allow Indian numbering (`1,25,000`). */
const WHOLE_NUMBER = /^(?:\d+|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;

export type FareError =
  'empty' | 'negative' | 'not_a_number' | 'wrong_currency' | 'ambiguous' | 'too_precise' | 'too_large';
export type FareResult = { fareMinor: number } | { error: FareError };

export function getCurrencyDecimals(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Returns a function that formats minor units of `currency`. Reuse it: constructing the formatter is slow. */
export function createMoneyFormatter(locale: string, currency: string): (amountMinor: number) => string {
  const decimalCount = getCurrencyDecimals(currency);
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  return (amountMinor) => numberFormat.format(amountMinor / 10 ** decimalCount);
}

/** Formats `fareMinor` as text that `parseFare` reads back to the same value. */
export function formatFareInput(fareMinor: number, currency: string): string {
  const decimalCount = getCurrencyDecimals(currency);
  return (fareMinor / 10 ** decimalCount).toFixed(decimalCount);
}

function isCurrencyLabel(label: string, currency: string): boolean {
  const symbol = createMoneyFormatter('en', currency)(0).replace(/[\d.\s]/g, '');
  // `A$` and `CA$` are typed as `$`.
  return [currency, symbol, symbol.replace(/[A-Z]/g, '')].includes(label.toUpperCase());
}

function parseAmount(amountText: string, decimalCount: number): FareResult {
  const toFare = (wholeText: string, fractionText: string): FareResult => {
    const fareMinor = Number(wholeText.replace(/\D/g, '') + fractionText.padEnd(decimalCount, '0'));
    return fareMinor > LIMITS.maxFareMinor ? { error: 'too_large' } : { fareMinor };
  };

  const [, wholeText = '', separator = '', fractionText = ''] = /^(.*)([.,])(\d*)$/.exec(amountText) ?? [];
  const isWhole = WHOLE_NUMBER.test(amountText);
  const isDecimal = !wholeText.includes(separator) && WHOLE_NUMBER.test(wholeText || '0');

  // One separator before three digits has two readings. A comma is taken as grouping unless the currency has three
  // decimals, and a point as the decimal mark only if it has.
  if (isWhole && isDecimal && decimalCount > 0) {
    if (separator === ',' && decimalCount === 2) return toFare(amountText, '');
    if (separator === '.' && decimalCount === 3) return toFare(wholeText, fractionText);
    return { error: 'ambiguous' };
  }
  if (isWhole) return toFare(amountText, '');
  if (!isDecimal) return { error: 'not_a_number' };

  const significantFraction = fractionText.replace(/0+$/, '');
  return significantFraction.length > decimalCount ? { error: 'too_precise' } : toFare(wholeText, significantFraction);
}

/** Parses a fare as people type it: `85`, `85,50`, `£1,250.00` or `1.250,00`. */
export function parseFare(text: string, currency: string): FareResult {
  const normalizedText = text.normalize('NFKC').replace(/’/g, "'").trim();
  if (normalizedText === '') return { error: 'empty' };
  if (/^\D*[-−–]\D*\d/.test(normalizedText)) return { error: 'negative' };

  const match = /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*[\d.,])?)([^\d.,]*)$/.exec(normalizedText);
  if (!match) return { error: 'not_a_number' };

  const [, prefix = '', amountText = '', suffix = ''] = match;
  const labels = [prefix.trim(), suffix.trim()].filter((label) => label !== '');
  if (!labels.every((label) => isCurrencyLabel(label, currency))) return { error: 'wrong_currency' };
  return parseAmount(amountText, getCurrencyDecimals(currency));
}
