import fc from 'fast-check';
import { parseAmount } from './parseAmount';

describe.each(['.', ','])('with the decimal separator "%s"', decimalSeparator => {
  test.each([
    ['1.500,00', '1500.00'],
    ['1,500.00', '1500.00'],
    ['1500', '1500.00'],
    ['1 500,5', '1500.50'],
    ["1'500.05", '1500.05'],
    ['1.234.567', '1234567.00'],
    ['1,50,000', '150000.00'],
    [',5', '0.50'],
    ['007', '7.00'],
    ['0', '0.00'],
    ['999999999999.99', '999999999999.99'],
  ])('reads "%s" as %s', (text, amount) => {
    expect(parseAmount(text, 'BRL', decimalSeparator)).toEqual({ amount });
  });

  test.each(['', '.', 'abc', '-5', '1e3', '1,5,0', '1.500.00', '12,34.56', '$5'])(
    'refuses "%s"',
    text => {
      expect(parseAmount(text, 'USD', decimalSeparator).error).toContain('Enter an amount');
    },
  );

  test('reads back any three-decimal amount as the editor displays it', () => {
    const property = fc.property(fc.nat(), fc.nat(999), (integer, thousandths) => {
      const fraction = String(thousandths).padStart(3, '0');
      const parsed = parseAmount(
        `${integer}${decimalSeparator}${fraction}`,
        'KWD',
        decimalSeparator,
      );
      expect(parsed).toEqual({ amount: `${integer}.${fraction}` });
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['1.500', ',', '1500.00'],
  ['1.500', '.', '1.50'],
  ['1,500', '.', '1500.00'],
  ['1,500', ',', '1.50'],
])('"%s" in a region whose decimal separator is "%s" is %s', (text, decimalSeparator, amount) => {
  expect(parseAmount(text, 'EUR', decimalSeparator)).toEqual({ amount });
});

test('JPY has no decimals', () => {
  expect(parseAmount('1,500.00', 'JPY', '.')).toEqual({ amount: '1500' });
  expect(parseAmount('1500.50', 'JPY', '.')).toEqual({ error: 'JPY has no decimals' });
});

test('refuses excess decimals and does not round', () => {
  expect(parseAmount('0.005', 'USD', ',')).toEqual({ error: 'USD has at most 2 decimals' });
});

test('refuses more than 12 integer digits', () => {
  expect(parseAmount('1000000000000', 'USD', '.').error).toContain('at most 12 digits');
});

test('refuses a code that is not in ISO 4217', () => {
  expect(parseAmount('5', 'ABC', '.')).toEqual({ error: 'Choose a currency' });
});
