import type { components } from '../services/api.generated';

type Price = Pick<components['schemas']['Find'], 'priceAmount' | 'priceCurrency' | 'priceUnit'>;

/** Creating an Intl formatter is slow on a phone, and lists format a price in every row. */
const formattersByKey = new Map<string, Intl.NumberFormat>();

/** Formats "€6.50" with at least the currency's decimals, and never rounds `amount`. */
export function formatAmount(amount: string, currency: string): string {
  const decimalCount = amount.split('.')[1]?.replace(/0+$/, '').length ?? 0;
  const key = `${currency}/${decimalCount}`;
  let formatter = formattersByKey.get(key);
  if (!formatter) {
    // Intl shows fewer decimals than ISO 4217 allows for some currencies, such as ALL.
    const precision = decimalCount >= 2 ? { minimumFractionDigits: decimalCount } : {};
    formatter = new Intl.NumberFormat('en-GB', { style: 'currency', currency, ...precision });
    formattersByKey.set(key, formatter);
  }
  return formatter.format(Number(amount));
}

/** Formats "/ kg" or "each". */
export function formatPriceUnit(unit: NonNullable<Price['priceUnit']>): string {
  return unit === 'piece' ? 'each' : `/ ${unit}`;
}

/** Formats "€6.50 / kg", or returns null when there is no amount. */
export function formatPrice({ priceAmount, priceCurrency, priceUnit }: Price): string | null {
  if (priceAmount === null || priceCurrency === null) {
    return null;
  }
  const amount = formatAmount(priceAmount, priceCurrency);
  return priceUnit ? `${amount} ${formatPriceUnit(priceUnit)}` : amount;
}
