import { LIMITS } from './limits';
import { normalizeTypedText } from './typed-text';

// ISO 4217 exponents other than 2. `Intl.NumberFormat` follows CLDR, which differs for currencies such as IQD and IDR.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Plain digits, or groups with one repeated separator. Groups of two allow Indian numbering (`1,25,000`). */
const WHOLE_NUMBER = /^(?:\d+|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;

/** A currency symbol, or three letters that could be a currency code. */
const CURRENCY_LABEL = /[$£¥\u20a0-\u20bf]|^[a-z]{3}$/i;

/** How people write their own currency, without points. `Intl` knows few of these, and fewer on iOS. */
const LOCAL_LABELS: Record<string, string> = {
  AED: 'dh dhs دإ',
  BGN: 'лв',
  CHF: 'fr sfr',
  CNY: '元 rmb',
  CZK: 'kč kc',
  DKK: 'kr',
  EUR: 'euro euros',
  GBP: 'pound pounds',
  HUF: 'ft',
  IDR: 'rp',
  INR: 'rs',
  ISK: 'kr',
  JPY: '円 yen',
  KES: 'ksh',
  KRW: '원',
  KWD: 'kd دك',
  MYR: 'rm',
  NOK: 'kr',
  PEN: 's/',
  PKR: 'rs',
  PLN: 'zł zl',
  QAR: 'qr رق',
  RON: 'lei',
  RUB: '₽ р руб',
  SAR: 'sr رس',
  SEK: 'kr',
  THB: '฿ baht บาท',
  TRY: '₺ tl',
  TWD: 'nt$',
  UAH: '₴ грн',
  USD: 'dollar dollars',
  ZAR: 'r',
};

/** The point of `kr.` or `Rs.85` follows a letter, and is no decimal mark. */
const ABBREVIATION_POINT = /([a-z/\u0100-\u06ff])\./gi;
/** `85,-`, `85:-` and `85/-` are whole amounts. */
const WHOLE_AMOUNT_MARK = /(\d)(?:([.,])|[:/])-+(?!\d)/;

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
  const numberFormat = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });
  const intlSymbol = numberFormat.format(0).replace(/[\d.\s]/g, '');
  // Hermes on iOS ignores `narrowSymbol`, and returns `A$` for `$`.
  const symbols = [
    intlSymbol,
    intlSymbol.replace(/^[A-Z]+(?=[$¥])/, ''),
    ...(LOCAL_LABELS[currency]?.split(' ') ?? []),
  ];
  // A symbol may follow any prefix of its code: `$`, `A$`, `AU$` or `AUD $`.
  const labels = symbols.flatMap((symbol) => [0, 1, 2, 3].map((length) => currency.slice(0, length) + symbol));
  return [currency, ...labels].some((known) => known.toUpperCase() === label.replaceAll(' ', '').toUpperCase());
}

function parseAmount(amountText: string, decimalCount: number): FareResult {
  const buildFareResult = (wholeText: string, fractionText: string): FareResult => {
    const fareMinor = Number(wholeText.replace(/\D/g, '') + fractionText.padEnd(decimalCount, '0'));
    return fareMinor > LIMITS.maxFareMinor ? { error: 'too_large' } : { fareMinor };
  };

  const [, wholeText = '', separator = '', fractionText = ''] = /^(.*)([.,])(\d*)$/.exec(amountText) ?? [];
  const isWhole = WHOLE_NUMBER.test(amountText);
  const isDecimal = !wholeText.includes(separator) && WHOLE_NUMBER.test(wholeText || '0');

  // One separator before three digits has two readings. A comma is taken as grouping unless the currency has three
  // decimals, and a point as the decimal mark only if it has.
  if (isWhole && isDecimal && decimalCount > 0) {
    if (separator === ',' && decimalCount === 2) return buildFareResult(amountText, '');
    if (separator === '.' && decimalCount === 3) return buildFareResult(wholeText, fractionText);
    return { error: 'ambiguous' };
  }
  if (isWhole) return buildFareResult(amountText, '');
  if (!isDecimal) return { error: 'not_a_number' };

  const significantFraction = fractionText.replace(/0+$/, '');
  return significantFraction.length > decimalCount
    ? { error: 'too_precise' }
    : buildFareResult(wholeText, significantFraction);
}

/** Parses a fare as people type it: `85`, `85,50`, `£1,250.00` or `1.250,00`. */
export function parseFare(text: string, currency: string): FareResult {
  const normalizedText = normalizeTypedText(text).replace(ABBREVIATION_POINT, '$1').replace(WHOLE_AMOUNT_MARK, '$1$2');
  if (normalizedText === '') return { error: 'empty' };
  if (/^\D*[-−–]\D*\d/.test(normalizedText)) return { error: 'negative' };

  const match = /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*[\d.,])?)([^\d.,]*)$/.exec(normalizedText);
  if (!match) return { error: 'not_a_number' };

  const [, prefix = '', amountText = '', suffix = ''] = match;
  const labels = [prefix.trim(), suffix.trim()].filter((label) => label !== '');
  const unknownLabel = labels.find((label) => !isCurrencyLabel(label, currency));
  if (unknownLabel) return { error: CURRENCY_LABEL.test(unknownLabel) ? 'wrong_currency' : 'not_a_number' };
  return parseAmount(amountText, getCurrencyDecimals(currency));
}
