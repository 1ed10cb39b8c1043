import { data as currencyRecords } from 'currency-codes';

const FRACTION_DIGITS_BY_CODE = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

/** The ISO 4217 currencies in the order of their codes. */
export const CURRENCIES = currencyRecords.map(({ code, currency }) => ({ code, name: currency }));

export function isCurrency(code: string): boolean {
  return FRACTION_DIGITS_BY_CODE.has(code);
}

export function getFractionDigits(currency: string): number {
  const digits = FRACTION_DIGITS_BY_CODE.get(currency);
  if (digits === undefined) throw new Error(`currency "${currency}" is not an ISO 4217 code`);
  return digits;
}
