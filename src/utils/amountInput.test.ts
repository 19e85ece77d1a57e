import { formatAmountInput, parseAmount } from './amountInput';

describe('parseAmount', () => {
  it.each([
    ['12,50', 'EUR', '12.50'],
    ['12.50', 'EUR', '12.50'],
    [' 12,5 ', 'EUR', '12.50'],
    ['12.', 'EUR', '12'],
    [',5', 'EUR', '0.50'],
    ['0', 'EUR', '0'],
    ['007', 'EUR', '7'],
    ['1 500', 'XPF', '1500'],
    ['1\u202f500', 'XPF', '1500'],
    ['1.500', 'XPF', '1500'],
    ['1500,00', 'XPF', '1500'],
    ['1.234,56', 'EUR', '1234.56'],
    ['1,234.56', 'USD', '1234.56'],
    ["1'234.50", 'CHF', '1234.50'],
    ['1.250.000', 'IDR', '1250000'],
    ['1,250', 'EUR', '1250'],
    ['1.250', 'KWD', '1.250'],
    ['1,250', 'TND', '1.250'],
    ['1,250.500', 'KWD', '1250.500'],
    ['€6,50', 'EUR', '6.50'],
    ['6,50 €', 'EUR', '6.50'],
    ['6€50', 'EUR', '6.50'],
    ['eur 1.234,56', 'EUR', '1234.56'],
    ['$12', 'USD', '12'],
    ['US$12', 'USD', '12'],
    ['1 500 XPF', 'XPF', '1500'],
    ['', 'EUR', null],
    ['  ', null, null],
  ])('reads "%s" in %s as %s', (input, currency, amount) => {
    expect(parseAmount(input, currency)).toEqual({ amount });
  });

  it.each([
    ['-3', 'EUR', /0 or more/],
    ['12,5,0', 'EUR', /as a number/],
    ['12 50', 'EUR', /as a number/],
    ['1,234,56', 'EUR', /as a number/],
    ['1e3', 'EUR', /as a number/],
    ['$12', 'EUR', /choose its currency/],
    ['€12', null, /choose its currency/],
    ['€6/kg', 'EUR', /currency and unit/],
    ['€-3', 'EUR', /0 or more/],
    ['.', 'EUR', /as a number/],
    ['0,125', 'EUR', /2 decimal places/],
    ['12,50', 'XPF', /XPF has no decimals/],
    ['1234567890123', 'EUR', /too large/],
  ])('refuses "%s" in %s with the cause', (input, currency, expectedMessage) => {
    expect(parseAmount(input, currency)).toEqual({ error: expect.stringMatching(expectedMessage) });
  });
});

describe('formatAmountInput', () => {
  it.each([
    ['1.250', 'KWD', '1.250'],
    ['1.250', 'EUR', '1.25'],
    ['6.5000', 'EUR', '6.50'],
    ['1.000', 'XPF', '1'],
    ['1500', 'XPF', '1500'],
  ])('spells the stored %s %s so that it is read back as %s', (stored, currency, amount) => {
    expect(parseAmount(formatAmountInput(stored, currency), currency)).toEqual({ amount });
  });
});
