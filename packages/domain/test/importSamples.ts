import { utils, write } from '@e965/xlsx';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  previewImport,
  type ImportChoices,
  type ImportEnvironment,
} from '../src/importing/previewImport';
import { readImportFile } from '../src/importing/reading/readSource';

export const IMPORT_ENVIRONMENT: ImportEnvironment = {
  members: [{ id: 'ana', display_name: 'Ana Lima', email: 'ana@tidelane.test', role: 'admin' }],
  labels: [],
  categories: [],
  moneyFormat: { currency: 'USD', decimalSeparator: '.' },
};

export function getSamplePath(fileName: string) {
  return path.join(__dirname, 'samples', fileName);
}

export function previewContent(
  content: string | Uint8Array,
  choices: ImportChoices = {},
  environment: Partial<ImportEnvironment> = {},
) {
  const source = readImportFile('tasks.csv', new Uint8Array(Buffer.from(content)));
  return previewImport(source, choices, { ...IMPORT_ENVIRONMENT, ...environment });
}

export function previewSample(fileName: string, environment?: Partial<ImportEnvironment>) {
  return previewContent(readFileSync(getSamplePath(fileName)), {}, environment);
}

/** Returns a CSV of "Task 1" to "Task `rowCount`", each with a status, two labels and a deadline. */
export function generateCsv(rowCount: number) {
  const statuses = ['To Do', 'In Progress', 'Done'];
  const rows = Array.from({ length: rowCount }, (_value, index) => {
    const deadline = new Date(Date.UTC(2027, 0, 1 + (index % 90))).toISOString().slice(0, 10);
    return `Task ${index + 1},Notes on task ${index + 1},${statuses[index % 3]},"Design, Round ${index % 5}",${deadline}`;
  });
  return ['Title,Description,Status,Labels,Deadline', ...rows].join('\n');
}

export function createWorkbook(rowsBySheet: Record<string, unknown[][]>, properties = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: properties } };
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: 'buffer', bookType: 'xlsx', compression: true });
}
