import Papa from 'papaparse';
import { formatCsv } from './csv';

function parseRows(csv: string) {
  return Papa.parse<string[]>(csv).data.slice(1);
}

test('starts with a byte-order mark', () => {
  expect(formatCsv(['Note'], [['Ação']])).toBe('\uFEFFNote\r\nAção');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'escapes the formula %j',
  text => {
    expect(parseRows(formatCsv(['Note'], [[text]]))).toEqual([[`'${text}`]]);
  },
);

test('writes a negative number unescaped', () => {
  expect(parseRows(formatCsv(['Change'], [[-1.5]]))).toEqual([['-1.5']]);
});

test('round-trips commas, quotes and line breaks', () => {
  const row = ['a, b', 'say "hi"', 'one\ntwo'];
  expect(parseRows(formatCsv(['A', 'B', 'C'], [row]))).toEqual([row]);
});
