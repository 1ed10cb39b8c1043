import { compact, uniq } from 'es-toolkit';
import { isCurrency } from '../../plans/currencies';
import { parseAmount } from '../../plans/parseAmount';
import type { Money } from '../../plans/planAnswers';

export interface MoneyFormat {
  /** ISO 4217 code for an amount that states no currency. */
  currency: string;
  decimalSeparator: string;
}

/** Captures the text before the number, the number, and the text after it. */
const MONEY_PATTERN = /^([^\d.,]*)([\d.,'’\s]+)([^\d.,'’\s]*)$/;
const CURRENCIES_BY_SYMBOL = new Map([
  ['R$', 'BRL'],
  ['US$', 'USD'],
  ['€', 'EUR'],
  ['£', 'GBP'],
]);
const DOLLAR_SIGN_CURRENCIES = ['ARS', 'AUD', 'CAD', 'CLP', 'COP', 'MXN', 'NZD', 'SGD', 'UYU'];

/** Reads "R$ 1.500,00" or "1500 EUR". `header` may state the currency, as in "Cost (€)". */
export function parseMoney(text: string, header: string, format: MoneyFormat): Money | undefined {
  const [, prefix = '', number = '', suffix = ''] = MONEY_PATTERN.exec(text) ?? [];
  const symbol = (prefix + suffix).trim();
  const headerSymbol = /\((.+)\)/.exec(header)?.[1] ?? '';
  const currency = symbol
    ? findCurrency(symbol, format)
    : (findCurrency(headerSymbol, format) ?? format.currency);
  if (!currency) return undefined;

  // "1.500" has two readings. It is accepted only where the region groups thousands that way.
  const readings = uniq(
    compact(['.', ','].map(separator => parseAmount(number, currency, separator).amount)),
  );
  if (readings.length > 1 && number.includes(format.decimalSeparator)) return undefined;
  const { amount } = parseAmount(number, currency, format.decimalSeparator);
  return amount === undefined ? undefined : { amount, currency };
}

function findCurrency(symbol: string, { currency }: MoneyFormat): string | undefined {
  const code = symbol.toUpperCase();
  if (code === '$') return DOLLAR_SIGN_CURRENCIES.includes(currency) ? currency : 'USD';
  return isCurrency(code) ? code : CURRENCIES_BY_SYMBOL.get(code);
}
