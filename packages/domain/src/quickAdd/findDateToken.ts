import { parse as parseDates, type ParsedResult } from 'chrono-node/en';
import moment from 'moment';
import { getLocalDay } from '../days';
import type { Day } from '../model/base';
import type { DateToken } from './tokens';

const PREPOSITION_PATTERN = /\b(?:due(?: by| on)?|by|until) +$/i;
/** Before a date word, these make it a noun: "Photograph the sun". */
const NOUN_MARKER_PATTERN = /\b(?:the|a|of|from|every|each) +$/i;
/** Punctuation and prefixed words, masked tokens included. */
const LINE_END_PATTERN = /^[.,!]?(?:\s+[@#!]\S*)*\s*$/;
/** Phrases that are dates wherever they stand. */
const EXPLICIT_DATE_PATTERN = /^(?:on|today|tonight|tomorrow)\b/i;
/** Phrases that chrono reads as dates but titles do not mean so: "now", "for 3 days", "3D", "24/7". */
const FALSE_DATE_PATTERN =
  /^(?:now$|for |(?:in )?\d+[a-z]$|\d+ (?:day|week|month|year)s?$|[\d./]+$)/i;

/** Finds the last phrase of `line` that sets a deadline on or after `today`. */
export function findDateToken(line: string, today: Day): DateToken | undefined {
  return parseDates(line, moment(today).toDate(), { forwardDate: true })
    .filter(result => isCalendarDay(result) && isInDatePosition(line, result))
    .map(result => createDateToken(line, result))
    .filter(({ start_date, due_date }) => due_date >= today && due_date >= (start_date ?? today))
    .at(-1);
}

function isCalendarDay({ start, text }: ParsedResult): boolean {
  const hasDay = start.isCertain('day') || start.isCertain('weekday') || /^next month$/i.test(text);
  return hasDay && !FALSE_DATE_PATTERN.test(text);
}

/** False for a date word that is part of the title, as in "Black Friday sale". */
function isInDatePosition(line: string, { index, text }: ParsedResult): boolean {
  const before = line.slice(0, index);
  const after = line.slice(index + text.length);
  const startsWord = /(?:^|\s)$/.test(before) || text.startsWith(',');
  const endsWord = /^[.,!]?(?:\s|$)/.test(after);
  const isWholeTitle = LINE_END_PATTERN.test(` ${before}${after}`);
  if (!startsWord || !endsWord || isWholeTitle || NOUN_MARKER_PATTERN.test(before)) return false;
  return (
    LINE_END_PATTERN.test(after) ||
    PREPOSITION_PATTERN.test(before) ||
    EXPLICIT_DATE_PATTERN.test(text)
  );
}

function createDateToken(line: string, { index, text, start, end }: ParsedResult): DateToken {
  const endIndex = index + text.length;
  const phraseIndex = line.slice(0, index).replace(PREPOSITION_PATTERN, '').length;
  const due_date = getLocalDay((end ?? start).date().getTime());
  return {
    kind: 'date',
    key: `date/${due_date}`,
    // A deadline has no time of day, so a phrase that names one also stays in the title.
    startIndex: start.isCertain('hour') ? endIndex : phraseIndex,
    endIndex,
    start_date: end ? getLocalDay(start.date().getTime()) : null,
    due_date,
  };
}
