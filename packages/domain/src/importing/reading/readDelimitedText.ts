import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { Refusal } from '../../commands/Refusal';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from '../table/findHeader';

/** The tab is first, so that it wins a tie and a single column keeps its commas. */
const DELIMITERS = ['\t', ',', ';', '|'];

/**
 * Splits `text` into rows with the delimiter that reveals a header. Without a header it uses
 * `defaultDelimiter`, or else Papa Parse's guess.
 */
export function readDelimitedText(text: string, defaultDelimiter?: string): string[][] {
  const unixText = text.replace(/\r\n?/g, '\n');
  const delimiter = findHeaderDelimiter(unixText) ?? defaultDelimiter;
  const { data, errors, meta } = Papa.parse<string[]>(unixText.trimEnd(), { delimiter });
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (!quoteError) return data;
  // In tab-separated text, spreadsheets leave a cell's own quotes unescaped.
  if (meta.delimiter === '\t') {
    return Papa.parse<string[]>(unixText, { delimiter: '\t', fastMode: true }).data;
  }
  throw new Refusal(
    'invalid',
    `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that is not closed properly. Fix it and try again.`,
  );
}

function findHeaderDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const header = findHeader(data);
    return header ? { delimiter, fieldCount: header.fieldCount } : [];
  });
  return maxBy(candidates, candidate => candidate.fieldCount)?.delimiter;
}
