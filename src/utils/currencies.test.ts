import { getCountryCurrency, searchCurrencies } from './currencies';

function searchCodes(query: string, preferredCodes: string[] = []) {
  return searchCurrencies(query, preferredCodes).map(({ code }) => code);
}

it.each([
  ['PF', 'XPF'],
  ['SX', 'XCG'],
  ['ZZ', null],
])('gives country %s the currency %s', (countryCode, expectedCode) => {
  expect(getCountryCurrency(countryCode)).toBe(expectedCode);
});

it.each([
  ['xpf', 'XPF'],
  ['french polynesia', 'XPF'],
  ['dollar fiji', 'FJD'],
  ['curacao caribbean', 'XCG'],
])('finds "%s" by code, name or country', (query, expectedCode) => {
  expect(searchCodes(query)).toEqual([expectedCode]);
});

it('ranks an exact code above other matches', () => {
  expect(searchCodes('nok', ['EUR'])[0]).toBe('NOK');
});

it('lists the preferred currencies first', () => {
  expect(searchCodes('', ['XPF', 'EUR']).slice(0, 3)).toEqual(['XPF', 'EUR', 'AED']);
});

it('leaves out codes that are not money', () => {
  expect(searchCodes('gold')).not.toContain('XAU');
});
