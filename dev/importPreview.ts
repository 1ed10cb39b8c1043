// Prints, as JSON, what the app would import from a file into an empty workspace.
import { Refusal } from '@tidelane/domain/commands/Refusal';
import { requireImportableSize } from '@tidelane/domain/importing/importLimits';
import { previewImport, type ImportPreview } from '@tidelane/domain/importing/previewImport';
import { readImportFile } from '@tidelane/domain/importing/reading/readSource';
import { DATE_ORDERS } from '@tidelane/domain/importing/table/parseDay';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const USAGE = 'Usage: npm run -s import:preview -- FILE [day-first|month-first]';

const EMPTY_WORKSPACE = {
  members: [],
  labels: [],
  categories: [],
  moneyFormat: { currency: 'USD', decimalSeparator: '.' },
};

function formatPreview(preview: ImportPreview): object {
  const { columns, labels, tasks, notes } = preview;
  return {
    columns: columns.map(({ name, is_done }) => ({ name, is_done })),
    labels,
    tasks: tasks.map(
      ({ title, column_index, label_names, category_name, comments, ...fields }) => ({
        title,
        column: columns[column_index]?.name,
        labels: label_names,
        category: category_name,
        ...fields,
        comments: comments.map(comment => comment.body),
      }),
    ),
    notes: notes.map(({ location, message }) => `${location}: ${message}`),
  };
}

function previewFile([fileName, orderName]: string[]): object {
  const dateOrder = DATE_ORDERS.find(order => order === orderName);
  if (!fileName || orderName !== dateOrder) throw new Refusal('invalid', USAGE);
  // npm runs scripts in the package's directory, and reports the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Refusal('not_found', `${filePath} is not a file`);
  requireImportableSize(stats.size);
  const source = readImportFile(path.basename(filePath), readFileSync(filePath));
  return formatPreview(previewImport(source, { dateOrder }, EMPTY_WORKSPACE));
}

try {
  console.log(JSON.stringify(previewFile(process.argv.slice(2)), null, 2));
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
