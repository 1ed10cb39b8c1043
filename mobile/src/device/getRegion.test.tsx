import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import { getRegion } from './getRegion';

test('describes a device set to Brazil', () => {
  getCountry.mockReturnValueOnce('BR');
  getTimeZone.mockReturnValueOnce('America/Sao_Paulo');
  getCurrencies.mockReturnValueOnce(['BRL', 'USD']);
  getNumberFormatSettings.mockReturnValueOnce({ decimalSeparator: ',', groupingSeparator: '.' });

  expect(getRegion()).toEqual({
    locale: 'en-BR',
    timeZone: 'America/Sao_Paulo',
    currency: 'BRL',
    decimalSeparator: ',',
    firstDayOfWeek: 0,
  });
});

test.each([
  ['US', 0],
  ['DE', 1],
  ['EG', 6],
])('starts the week in %s on day %i', (countryCode, expectedDay) => {
  getCountry.mockReturnValueOnce(countryCode);

  expect(getRegion().firstDayOfWeek).toBe(expectedDay);
});

test('uses USD when the device reports no currency', () => {
  getCurrencies.mockReturnValueOnce([]);

  expect(getRegion().currency).toBe('USD');
});
