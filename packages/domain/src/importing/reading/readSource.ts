import { sortBy } from 'es-toolkit';
import { Refusal } from '../../commands/Refusal';
import { requireImportableSize } from '../importLimits';
import { createTable, type Table } from '../table/Table';
import { parseTrelloExport, type TrelloExport } from '../trello/parseTrelloExport';
import { decodeText } from './decodeText';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';

/** `name` is the suggested name of the project. `tables` has the likeliest one first. */
export type ImportSource =
  | { kind: 'tables'; name: string; tables: [Table, ...Table[]] }
  | { kind: 'trello'; name: string; board: TrelloExport };

/** The first bytes of a ZIP archive (.xlsx) and of a compound file (.xls, or an encrypted .xlsx). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const JSON_START = /^\s*(\{\s*["}]|\[\s*[[\]{"])/;
const OTHER_FORMAT_START = /^\s*(%PDF|\{\\rtf|<[!?a-z])/i;
const TABLE_EXTENSION = /\.[ct]sv$/i;

/** Recognizes a file by its content. Throws a `Refusal` that names what is wrong with it. */
export function readImportFile(fileName: string, bytes: Uint8Array): ImportSource {
  requireImportableSize(bytes.length);
  const name = fileName.replace(/\.\w+$/, '').replace(/_/g, ' ');
  const isWorkbook = WORKBOOK_SIGNATURES.some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) return createTableSource(name, readWorkbook(bytes));

  const text = decodeText(bytes);
  if (JSON_START.test(text)) return createTrelloSource(text);
  if (!text.includes('\0') && !OTHER_FORMAT_START.test(text)) {
    const table = createTable(name, readDelimitedText(text));
    if (table.header || TABLE_EXTENSION.test(fileName)) return createTableSource(name, [table]);
  }
  throw new Refusal(
    'invalid',
    'This file is not a spreadsheet or a Trello export. Choose a CSV, TSV, .xlsx or Trello JSON file.',
  );
}

/** Reads rows copied from a spreadsheet, a list with a task on each line, or a Trello export. */
export function readPastedText(text: string): ImportSource {
  requireImportableSize(text.length);
  if (JSON_START.test(text)) return createTrelloSource(text);
  return createTableSource('', [createTable('', readDelimitedText(text, '\t'))]);
}

function createTrelloSource(json: string): ImportSource {
  const board = parseTrelloExport(json);
  return { kind: 'trello', name: board.name, board };
}

function createTableSource(name: string, tables: Table[]): ImportSource {
  const [first, ...others] = sortBy(
    tables.filter(table => table.rows.length > (table.header ? table.header.index + 1 : 0)),
    [table => -(table.header?.fieldCount ?? 0)],
  );
  if (!first) throw new Refusal('invalid', 'There are no rows to import. Add a row for each task.');
  return { kind: 'tables', name, tables: [first, ...others] };
}
