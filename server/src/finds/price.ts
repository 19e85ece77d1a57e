import currencyCodes from 'currency-codes';
import { ApiError } from '../common/api-error.js';
import type { Find } from './find.entity.js';

/** The package's list predates the Caribbean guilder of Sint Maarten and Curaçao. */
const CURRENCIES = [...currencyCodes.data, { code: 'XCG', digits: 2 }];

function createFieldError(field: string, message: string): ApiError {
  return new ApiError('validation_failed', message, { fieldErrors: { [field]: message } });
}

function countSignificantDecimals(amount: string): number {
  const [, fraction = ''] = amount.split('.');
  return fraction.replace(/0+$/, '').length;
}

/** Checks the rules that span fields, which an edit can only meet together with the stored row. */
export function assertValidPrice(price: Pick<Find, 'priceAmount' | 'priceCurrency'>): void {
  const { priceAmount, priceCurrency } = price;
  if (priceCurrency === null) {
    if (priceAmount !== null) {
      throw createFieldError('priceCurrency', 'priceCurrency is required with priceAmount.');
    }
    return;
  }
  const currency = CURRENCIES.find(({ code }) => code === priceCurrency);
  if (!currency) {
    throw createFieldError('priceCurrency', `${priceCurrency} is not an ISO 4217 currency code.`);
  }
  if (priceAmount !== null && countSignificantDecimals(priceAmount) > currency.digits) {
    throw createFieldError(
      'priceAmount',
      `priceAmount in ${priceCurrency} has at most ${currency.digits} decimals.`,
    );
  }
}
