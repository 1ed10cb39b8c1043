import type { Region } from '../../../mobile/src/services/DeviceServices';

/** `Intl` exposes no currency for a region. */
const CURRENCY_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
};

/** TypeScript's `Intl` declarations lack `getWeekInfo`. `firstDay` is 1 for Monday, 7 for Sunday. */
interface LocaleWithWeekInfo extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

/** Derives the region from the browser's language and time zone. */
export function getBrowserRegion(): Region {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language).maximize();
  const regionCode = locale.region ?? 'US';
  const numberParts = new Intl.NumberFormat(navigator.language).formatToParts(0.5);
  return {
    locale: `en-${regionCode}`,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency: CURRENCY_BY_REGION[regionCode] ?? 'USD',
    decimalSeparator: numberParts.find(part => part.type === 'decimal')?.value ?? '.',
    firstDayOfWeek: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}
