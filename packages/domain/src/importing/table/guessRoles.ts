import { minBy } from 'es-toolkit';
import { findField, LIST_FIELDS, type ColumnRole } from './fields';
import type { TableRow } from './TableRow';

const COUNTER_HEADER = /^(|#|item|unnamed: \d+)$/i;

/** Returns a role for each of `headers`. One column always supplies the title. */
export function guessRoles(headers: string[], rows: TableRow[]): ColumnRole[] {
  const columns = headers.map((header, index) => {
    const values = rows.map(row => row.cells[index] ?? '');
    const isSkipped = values.every(value => value === '') || isRowCounter(header, values);
    return { values, isSkipped, match: findField(header) };
  });
  const matches = columns.flatMap(({ match, isSkipped }) => (match && !isSkipped ? match : []));

  const roles = columns.map(({ match, isSkipped }): ColumnRole => {
    if (isSkipped) return 'skip';
    if (!match) return 'extra';
    const sameField = matches.filter(({ meaning }) => meaning === match.meaning);
    const isBest = minBy(sameField, ({ rank }) => rank)?.rank === match.rank;
    return isBest || LIST_FIELDS.includes(match.meaning) ? match.meaning : 'extra';
  });
  if (roles.includes('title') || roles.includes('what')) return roles;

  const titleIndex = columns.findIndex(
    ({ values }, index) =>
      (roles[index] === 'extra' || roles[index] === 'description') &&
      values.some(value => /[^\d\s.,/:-]/.test(value)),
  );
  return roles.map((role, index) => (index === Math.max(titleIndex, 0) ? 'title' : role));
}

/** True for a column that only numbers the rows, from 0 or from 1. */
function isRowCounter(header: string, values: string[]): boolean {
  return (
    COUNTER_HEADER.test(header) &&
    [0, 1].some(start => values.every((value, index) => value === String(start + index)))
  );
}
