import moment from 'moment';
import { addDays } from '../../days';
import type { Day } from '../../model/base';
import { normalizeText } from '../../normalizeText';
import { daySchema } from '../../schemas';
import { createVocabulary } from '../vocabulary';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text means in each order, or null where that reading is not a valid day. */
export type DayReadings = Record<DateOrder, Day | null>;

const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'D MMM YYYY',
  'D MMM YY',
  'MMM D YYYY',
  'MMM D YY',
  'YYYY MMM D',
  'YYYYMMDD',
];
const TIME_SUFFIX = /(?:t|,?\s+(?:at |as )?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
/** A spreadsheet's day number, from 1982 to 2064, as an unformatted date cell shows it. */
const SERIAL_PATTERN = /^[3-5]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const FILLER_WORDS = ['de', 'del', 'of', 'st', 'nd', 'rd', 'th'];

const findMonth = createVocabulary({
  Jan: 'jan, january, janeiro, ene, enero',
  Feb: 'feb, february, fev, fevereiro, febrero',
  Mar: 'mar, march, março, marzo',
  Apr: 'apr, april, abr, abril',
  May: 'may, mai, maio, mayo',
  Jun: 'jun, june, junho, junio',
  Jul: 'jul, july, julho, julio',
  Aug: 'aug, august, ago, agosto',
  Sep: 'sep, sept, september, set, setembro, septiembre',
  Oct: 'oct, october, out, outubro, octubre',
  Nov: 'nov, november, novembro, noviembre',
  Dec: 'dec, december, dez, dezembro, dic, diciembre',
});

/** Ignores a time of day. A date without a year has no reading. */
export function parseDayReadings(text: string): DayReadings {
  const dateText = normalizeDate(text);
  const day = SERIAL_PATTERN.test(text)
    ? addDays(SERIAL_EPOCH, parseInt(text, 10))
    : parseFormats(dateText, UNAMBIGUOUS_FORMATS);
  return {
    'day-first': day ?? parseFormats(dateText, ['D M YYYY', 'D M YY']),
    'month-first': day ?? parseFormats(dateText, ['M D YYYY', 'M D YY']),
  };
}

/** Returns the parts of the date between single spaces, with the month's name in English. */
function normalizeDate(text: string): string {
  const dateText = normalizeText(text).replace(TIME_SUFFIX, '').replace(WEEKDAY_PREFIX, '');
  const parts = (dateText.match(/\d+|[a-z]+/g) ?? []).filter(part => !FILLER_WORDS.includes(part));
  const yearIndex = parts[0]?.length === 4 ? 0 : 2;
  // In strict mode, moment's M and D reject a leading zero.
  return parts
    .map(
      (part, index) =>
        findMonth(part)?.meaning ?? (index === yearIndex ? part : part.replace(/^0/, '')),
    )
    .join(' ');
}

function parseFormats(text: string, formats: string[]): Day | null {
  for (const format of formats) {
    const date = moment.utc(text, format, true);
    if (date.isValid()) return daySchema.safeParse(date.format('YYYY-MM-DD')).data ?? null;
  }
  return null;
}
