import { groupBy, sortBy } from 'es-toolkit';
import { getFractionDigits } from './currencies';
import type { Money } from './planAnswers';

/** A `number` represents every decimal of this many digits exactly. */
const MAX_EXACT_DIGITS = 15;

export interface NumberFormatSettings {
  locale: string;
  decimalSeparator: string;
}

/** Creating a formatter is slow on Hermes, and every row of the Action plan formats an amount. */
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

function swapSeparators(text: string): string {
  return text.replace(/[.,](?=\d)/g, separator => (separator === '.' ? ',' : '.'));
}

/** Returns "R$1,500.00". `decimalSeparator` wins where `Intl` has no data for `locale`. */
export function formatMoney(
  { amount, currency }: Money,
  { locale, decimalSeparator }: NumberFormatSettings,
): string {
  if (amount.replace('.', '').length > MAX_EXACT_DIGITS) {
    return `${currency} ${amount.replace('.', decimalSeparator)}`;
  }
  const digits = getFractionDigits(currency);
  const text = getFormatter(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(Number(amount));
  const matchesDevice = getFormatter(locale, {}).format(0.5).includes(decimalSeparator);
  return matchesDevice ? text : swapSeparators(text);
}

function sumAmounts(amounts: string[], currency: string): string {
  const digits = getFractionDigits(currency);
  const minorUnits = amounts.reduce((sum, amount) => sum + BigInt(amount.replace('.', '')), 0n);
  const text = minorUnits.toString().padStart(digits + 1, '0');
  return digits === 0 ? text : `${text.slice(0, -digits)}.${text.slice(-digits)}`;
}

export interface CurrencyTotal extends Money {
  /** The number of amounts in the total. */
  count: number;
}

/** Returns one exact total for each currency, in the order of their codes. */
export function sumByCurrency(values: Money[]): CurrencyTotal[] {
  const groups = Object.entries(groupBy(values, value => value.currency));
  const totals = groups.map(([currency, group]) => {
    const amounts = group.map(value => value.amount);
    return { currency, amount: sumAmounts(amounts, currency), count: group.length };
  });
  return sortBy(totals, ['currency']);
}
