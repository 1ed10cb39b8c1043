import { formatMoney, sumByCurrency } from './money';

const US_SETTINGS = { locale: 'en-US', decimalSeparator: '.' };

describe('sumByCurrency', () => {
  test('never adds different currencies together', () => {
    const totals = sumByCurrency([
      { amount: '1500.00', currency: 'BRL' },
      { amount: '1500', currency: 'JPY' },
      { amount: '250.50', currency: 'BRL' },
    ]);
    expect(totals).toEqual([
      { amount: '1750.50', currency: 'BRL', count: 2 },
      { amount: '1500', currency: 'JPY', count: 1 },
    ]);
  });

  test('adds fractions exactly', () => {
    const values = ['0.01', '0.02'].map(amount => ({ amount, currency: 'USD' }));
    expect(sumByCurrency(values)[0]?.amount).toBe('0.03');
  });

  test('stays exact beyond the precision of a number', () => {
    const values = Array(9999).fill({ amount: '999999999999.99', currency: 'USD' });
    expect(formatMoney(sumByCurrency(values)[0]!, US_SETTINGS)).toBe('USD 9998999999999900.01');
  });
});

describe('formatMoney', () => {
  test.each([
    ['1500.00', 'BRL', 'R$1,500.00'],
    ['1500', 'JPY', '¥1,500'],
    ['999999999999.99', 'USD', '$999,999,999,999.99'],
  ])('writes %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney({ amount, currency }, US_SETTINGS)).toBe(expected);
  });

  test("uses the device's decimal separator when the locale has another", () => {
    const settings = { locale: 'en-BR', decimalSeparator: ',' };
    expect(formatMoney({ amount: '1500.00', currency: 'BRL' }, settings)).toBe('R$1.500,00');
  });
});
