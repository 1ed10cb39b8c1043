import { groupBy, uniq, uniqBy } from 'es-toolkit';
import type { Day } from '../../model/base';
import type { ExtraValue } from '../SourceBoard';
import type { ColumnRole, Field } from './fields';
import type { TableColumn } from './layOutTable';
import type { TableRow } from './TableRow';

export interface Cell {
  column: TableColumn;
  text: string;
}

/** Reads the fields of one row, and collects in `extras` every value that fills none. */
export class RowReader {
  readonly extras: ExtraValue[] = [];
  private readonly cellsByRole: Partial<Record<ColumnRole, Cell[]>>;

  constructor(columns: TableColumn[], row: TableRow) {
    const cells = columns
      .map(column => ({ column, text: row.cells[column.index] ?? '' }))
      .filter(cell => cell.text !== '');
    this.cellsByRole = groupBy(cells, cell => cell.column.role);
    const extraCells = uniqBy(
      this.listCells('extra'),
      ({ column, text }) => `${column.name}\n${text}`,
    );
    extraCells.forEach(cell => this.keepCell(cell));
  }

  /** Returns the distinct values of all the columns that fill `field`. */
  readTexts(field: Field): string[] {
    return uniq(this.listCells(field).map(cell => cell.text));
  }

  readText(field: Field): string {
    return this.readCell(field)?.text ?? '';
  }

  /** `parse` returns undefined for a value that is not `expectation`, such as "a priority". */
  readValue<Value>(
    field: Field,
    expectation: string,
    parse: (cell: Cell) => Value | undefined,
  ): Value | null {
    const cell = this.readCell(field);
    const value = cell && parse(cell);
    if (cell && value === undefined) {
      const isAmbiguous = (cell.column.dates?.listDays(cell.text).length ?? 0) > 1;
      this.keepCell(
        cell,
        isAmbiguous ? 'could be day-first or month-first' : `was not understood as ${expectation}`,
      );
    }
    return value ?? null;
  }

  readDay(field: Field): Day | null {
    return this.readValue(field, 'a date', getCellDay);
  }

  /** Returns the first cell of `field`, and keeps those that differ from it. */
  private readCell(field: Field): Cell | undefined {
    const [first, ...others] = uniqBy(this.listCells(field), cell => cell.text);
    others.forEach(cell => this.keepCell(cell, 'is a second value for the same field'));
    return first;
  }

  private listCells(role: ColumnRole): Cell[] {
    return this.cellsByRole[role] ?? [];
  }

  private keepCell({ column, text }: Cell, problem?: string): void {
    this.extras.push({ name: column.name, value: text, problem });
  }
}

/** Returns undefined unless `cell` means exactly one day. */
export function getCellDay({ column, text }: Cell): Day | undefined {
  const days = column.dates?.listDays(text);
  return days?.length === 1 ? days[0] : undefined;
}
