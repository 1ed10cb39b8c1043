import { createMemberMatcher, type KnownMember } from './draft/createMemberMatcher';
import { fitColumns } from './draft/fitColumns';
import { fitTask } from './draft/fitTask';
import type { ImportDraft } from './draft/ImportDraft';
import { LabelRegistry } from './draft/LabelRegistry';
import type { LabelFields } from './importLabels';
import type { ImportSource } from './reading/readSource';
import type { SourceBoard } from './SourceBoard';
import { convertTable } from './table/convertTable';
import { layOutTable, type TableChoices, type TableColumn } from './table/layOutTable';
import type { MoneyFormat } from './table/parseMoney';
import type { AmbiguousDate } from './table/readDateColumn';
import { convertTrelloBoard } from './trello/convertTrelloBoard';

export interface ImportChoices extends TableChoices {
  /** An index in the source's `tables`. */
  tableIndex?: number;
  isDoneByColumnKey?: ReadonlyMap<string, boolean>;
}

/** The workspace and the region in which a source is read. */
export interface ImportEnvironment {
  members: readonly KnownMember[];
  labels: readonly LabelFields[];
  categories: readonly LabelFields[];
  moneyFormat: MoneyFormat;
}

export interface ImportPreview extends ImportDraft {
  /** Empty for a Trello board. */
  tableColumns: TableColumn[];
  /** When defined, the import needs `dateOrder`. */
  ambiguousDate?: AmbiguousDate;
}

/** Returns what importing `source` with the user's `choices` would create. */
export function previewImport(
  source: ImportSource,
  choices: ImportChoices,
  environment: ImportEnvironment,
): ImportPreview {
  if (source.kind === 'trello') {
    return {
      ...buildDraft(convertTrelloBoard(source.board), choices, environment),
      tableColumns: [],
    };
  }
  const table = source.tables[choices.tableIndex ?? 0] ?? source.tables[0];
  const layout = layOutTable(table, choices);
  const draft = buildDraft(convertTable(layout, environment.moneyFormat), choices, environment);
  const sheetNotes = source.tables
    .filter(other => other !== table)
    .map(({ name }) => ({
      location: `Sheet “${name}”`,
      message: `Only “${table.name}” is imported. Choose another sheet under Columns.`,
    }));
  return {
    ...draft,
    notes: [...sheetNotes, ...draft.notes],
    tableColumns: layout.columns,
    ambiguousDate: layout.columns.map(column => column.dates?.ambiguousDate).find(Boolean),
  };
}

function buildDraft(
  board: SourceBoard,
  { isDoneByColumnKey }: ImportChoices,
  environment: ImportEnvironment,
): ImportDraft {
  const context = {
    columns: fitColumns(board.columns),
    labels: new LabelRegistry('labels', environment.labels),
    categories: new LabelRegistry('categories', environment.categories),
    findMember: createMemberMatcher(environment.members),
  };
  const results = board.tasks.map(task => fitTask(task, context));
  return {
    columns: context.columns.columns.map(column => ({
      ...column,
      is_done: isDoneByColumnKey?.get(column.key) ?? column.is_done,
    })),
    labels: context.labels.listUsedLabels(),
    categories: context.categories.listUsedLabels(),
    tasks: results.map(result => result.task),
    notes: [...board.notes, ...results.flatMap(result => result.notes)],
  };
}
