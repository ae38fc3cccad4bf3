import { createMoneyFormatter, formatFareInput, getCurrencyDecimals, LIMITS, parseFare } from '@landau/domain';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from './fixtures';

test.each([
  ['85', 'GBP', 8500],
  ['85.5', 'GBP', 8550],
  ['85,50', 'GBP', 8550],
  ['£1,250.00', 'GBP', 125000],
  ['1.250,00', 'GBP', 125000],
  ['1,250', 'GBP', 125000],
  ['1\u202f250,00', 'GBP', 125000],
  ['19.99', 'GBP', 1999],
  ['85.', 'GBP', 8500],
  ['.5', 'GBP', 50],
  ['0', 'GBP', 0],
  [' £ 85 ', 'GBP', 8500],
  ['85 gbp', 'GBP', 8500],
  ['GBP £85', 'GBP', 8500],
  ['\u200e£85.00', 'GBP', 8500],
  ['٨٥٫٥', 'GBP', 8550],
  ['10,000,000', 'GBP', LIMITS.maxFareMinor],
  ['12000', 'JPY', 12000],
  ['12.000', 'JPY', 12000],
  ['￥１２，０００', 'JPY', 12000],
  ['1.250', 'KWD', 1250],
  ['85,- €', 'EUR', 8500],
  ['1.250,-', 'EUR', 125000],
  ['CHF 1’250.–', 'CHF', 125000],
  ['₹1,25,000', 'INR', 12500000],
  ['85 kr', 'SEK', 8500],
  ['85 zł', 'PLN', 8500],
  ['$85', 'SGD', 8500],
  ['US$85', 'USD', 8500],
  ['A$85', 'AUD', 8500],
  ['R$ 85,00', 'BRL', 8500],
  ['NT$850', 'TWD', 85000],
  ['85 kr.', 'DKK', 8500],
  ['kr. 1.250,50', 'DKK', 125050],
  ['Dkr. 85,-', 'DKK', 8500],
  ['85:-', 'SEK', 8500],
  ['Fr. 85.–', 'CHF', 8500],
  ['Rs.850/-', 'INR', 85000],
  ['S/. 85', 'PEN', 8500],
  ['85 د.إ', 'AED', 8500],
  ['12,000円', 'JPY', 12000],
  ['85 pounds', 'GBP', 8500],
  ['£.85', 'GBP', 85],
  ['£\ufe0f85', 'GBP', 8500],
])('parseFare reads %j in %s as %d', (text, currency, fareMinor) => {
  expect(parseFare(text, currency)).toEqual({ fareMinor });
});

test.each([
  ['1.250', 'GBP', 'ambiguous'],
  ['1,250', 'KWD', 'ambiguous'],
  ['-5', 'GBP', 'negative'],
  ['−£5', 'GBP', 'negative'],
  ['abc', 'GBP', 'not_a_number'],
  ['8O', 'GBP', 'not_a_number'],
  ['85k', 'GBP', 'not_a_number'],
  ['85²', 'GBP', 'not_a_number'],
  ['1e3', 'GBP', 'not_a_number'],
  ['85..5', 'GBP', 'not_a_number'],
  ['85 50', 'GBP', 'not_a_number'],
  ['80-90', 'GBP', 'not_a_number'],
  ['85p', 'GBP', 'not_a_number'],
  ['£85 + VAT', 'GBP', 'not_a_number'],
  ['85 kr.', 'GBP', 'not_a_number'],
  ['R$ 85', 'USD', 'wrong_currency'],
  ['', 'GBP', 'empty'],
  ['  ', 'GBP', 'empty'],
  ['$85', 'GBP', 'wrong_currency'],
  ['85 EUR', 'GBP', 'wrong_currency'],
  ['US$85', 'AUD', 'wrong_currency'],
  ['85.5555', 'GBP', 'too_precise'],
  ['120.5', 'JPY', 'too_precise'],
  ['10000000.01', 'GBP', 'too_large'],
])('parseFare refuses %j in %s as %s', (text, currency, error) => {
  expect(parseFare(text, currency)).toEqual({ error });
});

test.each(Object.entries({ JPY: 0, GBP: 2, IDR: 2, KWD: 3, IQD: 3 }))('%s has %d decimals', (currency, expected) => {
  expect(getCurrencyDecimals(currency)).toBe(expected);
});

test.each([
  ['GBP', '£1,250.00'],
  ['JPY', '¥125,000'],
  ['KWD', 'KWD\u00a0125.000'],
])('125000 minor units of %s format as %s', (currency, expected) => {
  expect(createMoneyFormatter('en', currency)(125000)).toBe(expected);
});

describe('properties', () => {
  const fareArbitrary = fc.integer({ min: 0, max: LIMITS.maxFareMinor });
  const currencyArbitrary = fc.constantFrom('GBP', 'JPY', 'KWD');

  test('parseFare reads back the text of formatFareInput', () => {
    const property = fc.property(fareArbitrary, currencyArbitrary, (fareMinor, currency) => {
      expect(parseFare(formatFareInput(fareMinor, currency), currency)).toEqual({ fareMinor });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['en-GB', 'GBP'],
    ['en-GB', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
    ['de-CH', 'CHF'],
    ['sv-SE', 'SEK'],
    ['da-DK', 'DKK'],
    ['pt-BR', 'BRL'],
    ['ar-AE', 'AED'],
    ['en-IN', 'INR'],
    ['ja-JP', 'JPY'],
    ['en-GB', 'KWD'],
  ])('parseFare reads back an amount as %s displays %s', (locale, currency) => {
    const formatMoney = createMoneyFormatter(locale, currency);
    const property = fc.property(fareArbitrary, (fareMinor) => {
      expect(parseFare(formatMoney(fareMinor), currency)).toEqual({ fareMinor });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any text gives an error or an integer within the limits', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,' -£e"), maxLength: 14 });
    const property = fc.property(textArbitrary, currencyArbitrary, (text, currency) => {
      const { error, fareMinor } = parseFare(text, currency);
      return error !== undefined || (Number.isInteger(fareMinor) && fareMinor >= 0 && fareMinor <= LIMITS.maxFareMinor);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
