import { getDecimalCount, listCurrencySigns } from './currencies';
import { collapseWhitespace } from './whitespace';

/** `amount` is a decimal string, or null for an empty input. */
export type ParsedAmount = { amount: string | null } | { error: string };

const THOUSANDS_GROUP_LENGTH = 3;
/** Keeps every amount exact as a double, which is what Intl formats. */
const MAX_INTEGER_LENGTH = 12;
/** Captures the integer part and the fraction of "12,50". */
const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
/** Captures the integer part, the thousands separator and the fraction of "1.234,56". */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** Captures the text before, within and after the only run of non-numeric characters. */
const CURRENCY_SIGN_PATTERN = /^([\d .,'’−-]*)([^\d .,'’−-]+)([\d .,'’−-]*)$/;

interface AmountDigits {
  integer: string;
  fraction: string;
}

function matchUngrouped(text: string): AmountDigits | null {
  const match = UNGROUPED_PATTERN.exec(text);
  return match && { integer: match[1] ?? '', fraction: match[2] ?? '' };
}

function matchGrouped(text: string): AmountDigits | null {
  const match = GROUPED_PATTERN.exec(text);
  return match && { integer: (match[1] ?? '').replace(/\D/g, ''), fraction: match[3] ?? '' };
}

/** Removes the symbol or code of `currency`, which in "6€50" is also the decimal mark. */
function stripCurrencySign(text: string, currency: string | null): string {
  const [, prefix = '', sign, suffix = ''] = CURRENCY_SIGN_PATTERN.exec(text) ?? [];
  if (!sign || !currency || !listCurrencySigns(currency).includes(sign.toUpperCase())) {
    return text;
  }
  return [prefix.trim(), suffix.trim()].filter(Boolean).join(',');
}

function stripTrailingZeros(fraction: string): string {
  return fraction.replace(/0+$/, '');
}

function describeFormatError(text: string): string {
  return /^[\d .,'’]*$/.test(text)
    ? 'Enter the amount as a number, such as 12.50.'
    : 'Enter the amount as a number, and choose its currency and unit separately.';
}

function describeDecimalLimit(currency: string | null, decimalCount: number): string {
  return decimalCount === 0
    ? `${currency} has no decimals. Enter a whole amount.`
    : `Use no more than ${decimalCount} decimal places.`;
}

/**
 * Reads an amount typed with either decimal mark, any thousands separator and optionally the sign
 * of `currency`. The ambiguous "1,250" and "1.250" are fractions only if it has three decimals.
 */
export function parseAmount(input: string, currency: string | null): ParsedAmount {
  const text = stripCurrencySign(collapseWhitespace(input), currency);
  if (text === '') {
    return { amount: null };
  }
  if (/^[-−]/.test(text)) {
    return { error: 'The price must be 0 or more.' };
  }
  const decimalCount = getDecimalCount(currency);
  const digits =
    decimalCount >= THOUSANDS_GROUP_LENGTH
      ? (matchUngrouped(text) ?? matchGrouped(text))
      : (matchGrouped(text) ?? matchUngrouped(text));
  if (!digits) {
    return { error: describeFormatError(text) };
  }
  const integer = digits.integer.replace(/^0+/, '') || '0';
  const fraction = stripTrailingZeros(digits.fraction);
  if (integer.length > MAX_INTEGER_LENGTH) {
    return { error: 'That amount is too large.' };
  }
  if (fraction.length > decimalCount) {
    return { error: describeDecimalLimit(currency, decimalCount) };
  }
  return { amount: fraction ? `${integer}.${fraction.padEnd(decimalCount, '0')}` : integer };
}

/** Formats the API's decimal string `amount` so that `parseAmount` reads the same value back. */
export function formatAmountInput(amount: string, currency: string | null): string {
  const [integer = '0', paddedFraction = ''] = amount.split('.');
  const fraction = stripTrailingZeros(paddedFraction);
  return fraction ? `${integer}.${fraction.padEnd(getDecimalCount(currency), '0')}` : integer;
}
