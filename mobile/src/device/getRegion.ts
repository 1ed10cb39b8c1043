import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import type { Region } from '../services/DeviceServices';
import { getFirstDayOfWeek } from './getFirstDayOfWeek';

const DEFAULT_CURRENCY = 'USD';

export function getRegion(): Region {
  const countryCode = getCountry();
  return {
    locale: `en-${countryCode}`,
    timeZone: getTimeZone(),
    currency: getCurrencies()[0] ?? DEFAULT_CURRENCY,
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    firstDayOfWeek: getFirstDayOfWeek(countryCode),
  };
}
