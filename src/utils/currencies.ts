import countryToCurrency from 'country-to-currency';
import { data as isoCurrencies } from 'currency-codes';
import { containsAllWords, normalizeText, parseSearchWords } from './search';

export interface Currency {
  code: string;
  name: string;
  decimalCount: number;
}

const DEFAULT_DECIMAL_COUNT = 2;
const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const LEGAL_TENDER_CODES = new Set(Object.values(CURRENCY_BY_COUNTRY));

/** Leaves out ISO 4217's metals, funds and test codes, which no country pays in. */
const SEARCH_INDEX = isoCurrencies
  .filter(({ code }) => LEGAL_TENDER_CODES.has(code))
  .map(({ code, currency: name, digits: decimalCount, countries }) => ({
    currency: { code, name, decimalCount },
    searchText: normalizeText([code, name, ...countries].join('\n')),
  }));

export function getDecimalCount(code: string | null): number {
  return isoCurrencies.find(currency => currency.code === code)?.digits ?? DEFAULT_DECIMAL_COUNT;
}

/** Returns the currency of the ISO 3166 `countryCode`, or null if the API would refuse it. */
export function getCountryCurrency(countryCode: string): string | null {
  const code = CURRENCY_BY_COUNTRY[countryCode];
  return isoCurrencies.find(currency => currency.code === code)?.code ?? null;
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
