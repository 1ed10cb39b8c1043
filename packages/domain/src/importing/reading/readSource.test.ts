import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import {
  createWorkbook,
  generateCsv,
  getSamplePath,
  IMPORT_ENVIRONMENT,
  previewContent,
} from '../../../test/importSamples';
import { LIMITS } from '../../limits';
import { previewImport } from '../previewImport';
import { readImportFile, readPastedText } from './readSource';

const CLEAN_CSV = readFileSync(getSamplePath('tasks.csv'), 'utf8');
const ROWS = Papa.parse(CLEAN_CSV.trim()).data;
const [HEADER, ...BODY] = ROWS;

function listTitles(preview) {
  return preview.tasks.map(task => task.title);
}

test('reads every field of the clean file', () => {
  const { columns, tasks, notes } = previewContent(CLEAN_CSV);
  expect(columns.map(column => column.name)).toEqual(['To Do', 'In Progress', 'Done']);
  expect(tasks.map(task => task.column_index)).toEqual([0, 1, 2, 0]);
  expect(tasks[0]).toMatchObject({
    title: 'Promoção de verão',
    description: 'Banners, posts and email',
    priority: 'high',
    assignee_ids: ['ana'],
    label_names: ['Design', 'Social'],
    start_date: '2027-05-03',
    due_date: '2027-05-25',
    plan: { how_much: { amount: '1500.50', currency: 'USD' } },
  });
  expect(notes).toEqual([]);
});

test.each([
  ['semicolons', Papa.unparse(ROWS, { delimiter: ';' })],
  ['tabs', Papa.unparse(ROWS, { delimiter: '\t' })],
  ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
  ['Windows-1252', Buffer.from(CLEAN_CSV.replace('’', '\x92'), 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['empty rows', `\n${CLEAN_CSV.replaceAll('\n', '\n,,,\n\n')}`],
  ['a title above the header', `Tasks\nHarbor, May\n\n${Papa.unparse(ROWS, { delimiter: ';' })}`],
  ['a Markdown fence', `\`\`\`csv\n${CLEAN_CSV}\`\`\``],
  ['a period after a status', CLEAN_CSV.replace('To Do,Medium', 'To Do.,Medium')],
  ['upper-case headers', Papa.unparse([HEADER.map(name => name.toUpperCase()), ...BODY])],
  [
    'values in another case',
    CLEAN_CSV.replace('To Do,Medium', 'TO DO,medium').replace('Ana Lima,Design', 'ana lima,DESIGN'),
  ],
  ['an unnamed empty column', Papa.unparse(ROWS.map(row => ['', ...row]))],
  [
    'an unnamed row counter',
    Papa.unparse([['', ...HEADER], ...BODY.map((row, index) => [index, ...row])]),
  ],
  ['an unnamed title column', CLEAN_CSV.replace('Title', '')],
  ['a repeated column', Papa.unparse(ROWS.map(row => [...row, row[1], row[2]]))],
  ['a repeated header row', Papa.unparse([HEADER, BODY[0], HEADER, ...BODY.slice(1)])],
  [
    'cells of several lines',
    CLEAN_CSV.replace('Design, Social', 'Design\nSocial').replace(
      'Write the brief',
      '"Write\nthe brief"',
    ),
  ],
  ['the .xlsx format', createWorkbook({ Tasks: ROWS })],
])('a file with %s gives the same tasks', (_variant, content) => {
  expect(previewContent(content).tasks).toEqual(previewContent(CLEAN_CSV).tasks);
});

test.each(['utf8', 'latin1'])('reads the only accent of a short %s file', encoding => {
  expect(
    listTitles(previewContent(Buffer.from('Tarea\nDiseño de la portada\n', encoding))),
  ).toEqual(['Diseño de la portada']);
});

test('notes a row whose letters could not be decoded', () => {
  const { notes } = previewContent(`${generateCsv(2)}\nCaf\uFFFD menu\n`);
  expect(notes).toEqual([{ location: 'Row 4', message: expect.stringContaining('CSV UTF-8') }]);
});

test('keeps the line breaks of a description', () => {
  expect(previewContent('Title,Notes\r\nA,"One\r\nTwo"').tasks[0].description).toBe('One\nTwo');
});

test.each([
  [46517, false],
  [45055.99, true],
])('reads the date cell %d of a workbook with date1904 %s', (serial, date1904) => {
  const rows = [
    ['Title', 'Due'],
    ['A', { t: 'n', v: serial, z: 'm/d/yy' }],
  ];
  expect(previewContent(createWorkbook({ Tasks: rows }, { date1904 })).tasks[0].due_date).toBe(
    '2027-05-10',
  );
});

test('reads the exact amount of a cell whose format rounds it', () => {
  const rows = [
    ['Title', 'Cost'],
    ['A', { t: 'n', v: 1234.56, z: '"R$" #,##0' }],
  ];
  const [task] = previewContent(createWorkbook({ Tasks: rows })).tasks;
  expect(task.plan.how_much).toEqual({ amount: '1234.56', currency: 'BRL' });
});

test('starts from the sheet that has tasks, and notes the others', () => {
  const { tasks, notes } = previewContent(createWorkbook({ Cover: [['Welcome']], Tasks: ROWS }));
  expect(tasks).toHaveLength(4);
  expect(notes.map(note => note.location)).toEqual(['Sheet “Cover”']);
});

test('reads a workbook row that follows thousands of empty ones', () => {
  const rows = [['Title'], ['First'], ...Array(LIMITS.importTasks + 100).fill([]), ['Last']];
  expect(listTitles(previewContent(createWorkbook({ Tasks: rows })))).toEqual(['First', 'Last']);
});

test.each([
  ['Call Ana, then Rui\nTask\n"Big" idea', ['Call Ana, then Rui', 'Task', '"Big" idea']],
  ['Task\tStatus\nBrief\tDone\n', ['Brief']],
])('reads the pasted text %j', (text, titles) => {
  expect(listTitles(previewImport(readPastedText(text), {}, IMPORT_ENVIRONMENT))).toEqual(titles);
});

test.each([
  ['empty.csv', '', 'no rows'],
  ['header.csv', 'Title,Status\n', 'no rows'],
  ['headers.csv', 'Title,Status\nTitle,Status\n', 'no rows'],
  ['photo.csv', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'not a spreadsheet'],
  ['brief.pdf', '%PDF-1.7\n', 'not a spreadsheet'],
  ['letter.txt', 'Dear Ana,\nSee you soon.', 'not a spreadsheet'],
  ['broken.xlsx', 'PK\x03\x04broken', 'damaged'],
  ['other.json', '{"name": "tidelane"}', 'not a Trello board'],
  ['cut.json', '{"cards": [', 'cut short'],
  ['quote.csv', 'Title,Status\nA,Done\n"B,Done\nC,Done', 'Row 3 has a quotation mark'],
  ['long.csv', generateCsv(LIMITS.importTasks + 1), 'at most 10,000 tasks'],
  ['large.csv', Buffer.alloc(LIMITS.importBytes + 1), 'larger than 25 MB'],
])('refuses %s and names the cause', (fileName, content, cause) => {
  expect(() => readImportFile(fileName, new Uint8Array(Buffer.from(content)))).toThrow(cause);
});
