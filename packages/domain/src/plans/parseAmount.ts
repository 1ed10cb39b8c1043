import { trimEnd, trimStart } from 'es-toolkit';
import { getFractionDigits, isCurrency } from './currencies';

const MAX_INTEGER_DIGITS = 12;

/** `1500`, `1,500` or `1,50,000`, then an optional fraction. */
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:\.\d{2,3})*\.\d{3})(?:,(\d*))?$/;

/** `amount` has exactly the currency's fraction digits, such as `1500.00`. `error` is for the user. */
export type ParsedAmount =
  { amount: string; error?: undefined } | { amount?: undefined; error: string };

/**
 * Reads an amount written with a decimal point or a decimal comma. `decimalSeparator` decides only
 * where both readings are valid, as for `1.500`. The amount is never rounded.
 */
export function parseAmount(
  text: string,
  currency: string,
  decimalSeparator: string,
): ParsedAmount {
  if (!isCurrency(currency)) return { error: 'Choose a currency' };
  const compactText = text.replace(/[\s'’]/g, '');
  const pointMatch = DECIMAL_POINT_PATTERN.exec(compactText);
  const commaMatch = DECIMAL_COMMA_PATTERN.exec(compactText);
  const match = decimalSeparator === ',' ? (commaMatch ?? pointMatch) : (pointMatch ?? commaMatch);
  if (!match || !/\d/.test(compactText)) {
    return { error: `Enter an amount such as 1500 or 1500${decimalSeparator}50` };
  }

  const integer = trimStart((match[1] ?? '').replace(/\D/g, ''), '0') || '0';
  const fraction = trimEnd(match[2] ?? '', '0');
  const fractionDigits = getFractionDigits(currency);
  if (integer.length > MAX_INTEGER_DIGITS) {
    return {
      error: `The amount can have at most ${MAX_INTEGER_DIGITS} digits before its decimals`,
    };
  }
  if (fractionDigits === 0) {
    return fraction === '' ? { amount: integer } : { error: `${currency} has no decimals` };
  }
  return fraction.length <= fractionDigits
    ? { amount: `${integer}.${fraction.padEnd(fractionDigits, '0')}` }
    : { error: `${currency} has at most ${fractionDigits} decimals` };
}
