import { lruMemoize } from '@reduxjs/toolkit';
import countryToCurrency from 'country-to-currency';
import { type CurrencyCodeRecord, data as packagedCurrencies } from 'currency-codes';
import { containsAllWords, normalizeText, parseSearchWords } from './search';

export interface Currency {
  code: string;
  name: string;
  decimalCount: number;
}

/** In use since 2025, which is after the list in currency-codes was published. */
const CARIBBEAN_GUILDER: CurrencyCodeRecord = {
  code: 'XCG',
  number: '532',
  digits: 2,
  currency: 'Caribbean Guilder',
  countries: ['Curaçao', 'Sint Maarten'],
};
const ISO_CURRENCIES = [...packagedCurrencies, CARIBBEAN_GUILDER];
const DEFAULT_DECIMAL_COUNT = 2;
const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const LEGAL_TENDER_CODES = new Set(Object.values(CURRENCY_BY_COUNTRY));

/** Leaves out ISO 4217's metals, funds and test codes, which no country pays in. */
const SEARCH_INDEX = ISO_CURRENCIES.filter(({ code }) => LEGAL_TENDER_CODES.has(code)).map(
  ({ code, currency: name, digits: decimalCount, countries }) => ({
    currency: { code, name, decimalCount },
    searchText: normalizeText([code, name, ...countries].join('\n')),
  }),
);

export function getDecimalCount(code: string | null): number {
  return ISO_CURRENCIES.find(currency => currency.code === code)?.digits ?? DEFAULT_DECIMAL_COUNT;
}

/** Returns the signs that denote the currency `code`, in upper case: "USD", "US$" and "$". */
export const listCurrencySigns = lruMemoize((code: string): string[] =>
  (['code', 'symbol', 'narrowSymbol'] as const).map(currencyDisplay =>
    new Intl.NumberFormat('en-GB', { style: 'currency', currency: code, currencyDisplay })
      .format(0)
      .replace(/[\d\s.]/g, '')
      .toUpperCase(),
  ),
);

/** Returns the currency of the ISO 3166 `countryCode`. */
export function getCountryCurrency(countryCode: string): string | null {
  return CURRENCY_BY_COUNTRY[countryCode] ?? null;
}

/** Matches code, name and country. An exact code comes first, then `preferredCodes` in order. */
export function searchCurrencies(query: string, preferredCodes: string[]): Currency[] {
  const words = parseSearchWords(query);
  const leadingCodes = [query.trim().toUpperCase(), ...preferredCodes];
  const getRank = ({ code }: Currency): number =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;
  return SEARCH_INDEX.filter(({ searchText }) => containsAllWords(searchText, words))
    .map(({ currency }) => currency)
    .sort((left, right) => getRank(left) - getRank(right));
}
