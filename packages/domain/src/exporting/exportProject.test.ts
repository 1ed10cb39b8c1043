import { omit } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { getSamplePath, previewContent } from '../../test/importSamples';
import { MemoryImporter } from '../../test/MemoryImporter';

const EVERY_FIELD_CSV = Papa.unparse([
  {
    Title: 'Ação',
    Description: '- one\n- "two"',
    Status: 'Paid',
    Labels: '"Print, large", 2027',
    Category: 'A; B',
    Completed: '1970-01-01',
    Archived: 'Yes',
    Repeats: 'Every two weeks',
    Subtasks: '[x] Call\n[ ] Proofs\n  [x] First\n  [ ] Second',
    What: 'Train',
    Why: '=why',
    Where: 'Shop',
    When: '2027-05-10',
    Who: 'Ana',
    How: 'Slowly',
    'How much': 'KWD 1.1250',
  },
]);

/** Leaves out what a CSV states less exactly: the hour of completion and a comment's author. */
function describeTasks(content) {
  const { tasks, columns } = previewContent(content);
  return tasks
    .map(task => ({
      ...omit(task, ['column_index', 'completed_at', 'comments']),
      column: omit(columns[task.column_index], ['key']),
      commentCount: task.comments.length,
    }))
    .sort((a, b) => a.title.localeCompare(b.title));
}

test.each([
  ['every field', EVERY_FIELD_CSV],
  ...['tasks.csv', 'trello.json', 'todoist.csv'].map(name => [
    name,
    readFileSync(getSamplePath(name)),
  ]),
])('a project made from %s exports and imports back to the same tasks', async (_name, content) => {
  const importer = new MemoryImporter();
  const { projectId } = await importer.importContent(content);
  expect(describeTasks(await importer.exportCsv(projectId))).toEqual(describeTasks(content));
});

describe.each(['=SUM(A1)', '+55 11', '@ana', '007', '1/2', '1E5', "'=quoted"])(
  'the title %s',
  title => {
    function exportTitle() {
      const importer = new MemoryImporter();
      importer.board.seedTasks('To Do', [title]);
      return importer.exportCsv(importer.board.projectId);
    }

    test('stays text in a spreadsheet', async () => {
      expect(Papa.parse(await exportTitle()).data[1][0]).toBe(`'${title}`);
    });

    test('imports back unchanged', async () => {
      expect(previewContent(await exportTitle()).tasks[0].title).toBe(title);
    });
  },
);
