import { partition } from 'es-toolkit';
import { LIMITS } from '../../limits';
import type { ExtraValue, SourceColumn } from '../SourceBoard';
import { fitText, joinLines, shortenText } from './fitText';

export interface FittedColumns {
  columns: SourceColumn[];
  /** Returns an index in `columns`. A status that was cut or left out is appended to `extras`. */
  findIndex(key: string | null, extras: ExtraValue[]): number;
}

/** Keeps as many columns as a board may have, among them the first open and the first done one. */
export function fitColumns(sourceColumns: SourceColumn[]): FittedColumns {
  const [[firstDone], [firstOpen]] = partition(sourceColumns, column => column.is_done);
  const [required, optional] = partition(
    sourceColumns,
    column => column === firstDone || column === firstOpen,
  );
  const keptSet = new Set([...required, ...optional].slice(0, LIMITS.columnsPerProject));
  const keptColumns = sourceColumns.filter(column => keptSet.has(column));
  const columnsByKey = new Map<string | null, SourceColumn>(
    sourceColumns.map(column => [column.key, column]),
  );

  return {
    columns: keptColumns.map(column => ({
      ...column,
      name: shortenText(joinLines(column.name), LIMITS.nameLength),
    })),
    findIndex(key, extras) {
      const column = columnsByKey.get(key);
      if (column && keptSet.has(column)) {
        fitText('Status', column.name, LIMITS.nameLength, extras);
        return keptColumns.indexOf(column);
      }
      if (column) {
        const problem = `is beyond a board’s ${LIMITS.columnsPerProject} columns`;
        extras.push({ name: 'Status', value: column.name, problem });
      }
      const substitute = column?.is_done ? firstDone : firstOpen;
      return substitute ? keptColumns.indexOf(substitute) : 0;
    },
  };
}
