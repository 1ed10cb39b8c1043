const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

// Unicode CLDR's week data, which neither Hermes nor react-native-localize exposes.
const SUNDAY_REGIONS = [
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH',
  'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
].flatMap(line => line.split(' '));
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');
const FRIDAY_REGIONS = ['MV'];

/** Returns the day on which the week starts in the ISO 3166 region `countryCode`. 0 is Sunday. */
export function getFirstDayOfWeek(countryCode: string): number {
  if (SUNDAY_REGIONS.includes(countryCode)) return SUNDAY;
  if (SATURDAY_REGIONS.includes(countryCode)) return SATURDAY;
  if (FRIDAY_REGIONS.includes(countryCode)) return FRIDAY;
  return MONDAY;
}
