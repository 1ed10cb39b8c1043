import fc from 'fast-check';
import { range, sortBy } from 'es-toolkit';
import Papa from 'papaparse';
import { generateCsv, previewContent } from '../../test/importSamples';
import { MemoryImporter } from '../../test/MemoryImporter';

async function importRows(rows) {
  const importer = new MemoryImporter();
  importer.board.now = Date.parse('2027-01-01');
  await importer.importContent(Papa.unparse(rows));
  return importer;
}

test('the note on an unknown assignee says how to keep them', () => {
  const [note] = previewContent('Title,Owner\nBrief,Zoe').notes;
  expect(note.message).toContain('import after they join');
});

describe('the completion of a done row', () => {
  test('is on its past deadline when the row has no completion date', async () => {
    const importer = await importRows([{ Title: 'A', Status: 'Done', Deadline: '2020-03-04' }]);
    expect(importer.listTasks()[0].completed_at).toBe(Date.parse('2020-03-04T12:00Z'));
  });

  test('is on its completion date when the row has both', async () => {
    const importer = await importRows([
      { Title: 'A', Deadline: '2020-03-04', Completed: '2020-03-09' },
    ]);
    expect(importer.listTasks()[0].completed_at).toBe(Date.parse('2020-03-09T12:00Z'));
  });

  test('is at the import when its deadline is in the future', async () => {
    const importer = await importRows([{ Title: 'A', Status: 'Done', Deadline: '2090-03-04' }]);
    const [task] = importer.listTasks();
    expect(task.completed_at).toBe(task.created_at);
  });
});

describe('values over a limit lose nothing', () => {
  test('a long title is whole in the description', async () => {
    const title = '🌊'.repeat(501);
    const [task] = (await importRows([{ Title: title }])).listTasks();
    expect(task).toMatchObject({ title: `${'🌊'.repeat(499)}…`, description: `Title: ${title}` });
  });

  test('a long description continues in comments', async () => {
    const text = range(120_000).join('');
    const importer = await importRows([{ Title: 'A', Description: text }]);
    const comments = sortBy(importer.list('comments'), ['created_at']);
    expect(
      importer.listTasks()[0].description + comments.map(comment => comment.body).join(''),
    ).toBe(text);
  });

  test('the 51st status is in the description, and the done column survives', async () => {
    const statuses = [...range(1, 51).map(number => `Stage ${number}`), 'Done'];
    const tasks = (await importRows(statuses.map(Status => ({ Title: 'A', Status })))).listTasks();
    expect(tasks[49]).toMatchObject({
      description: 'Status: Stage 50',
      column_id: tasks[0].column_id,
    });
    expect(tasks[50].completed_at).not.toBeNull();
  });

  test('the 31st label of a task is in the description', async () => {
    const [task] = (
      await importRows([
        {
          Title: 'A',
          Labels: range(1, 32)
            .map(number => `L${number}`)
            .join(),
        },
      ])
    ).listTasks();
    expect(task.label_ids).toHaveLength(30);
    expect(task.description).toBe('Label: L31');
  });

  test('the 501st label of a workspace is in the description', async () => {
    const importer = await importRows(
      range(1, 502).map(number => ({ Title: 'A', Labels: `L${number}` })),
    );
    expect(importer.list('labels')).toHaveLength(500);
    expect(importer.listTasks()[500].description).toBe('Label: L501');
  });

  test('the 201st subtask is in the description', async () => {
    const [task] = (
      await importRows([
        {
          Title: 'A',
          Subtasks: range(1, 202)
            .map(number => `Step ${number}`)
            .join('\n'),
        },
      ])
    ).listTasks();
    expect(task).toMatchObject({ subtask_count: 200, description: 'Checklist: [ ] Step 201' });
  });
});

describe('an interrupted import', () => {
  const csv = generateCsv(500);

  async function interruptImport(failure) {
    const importer = new MemoryImporter();
    await expect(importer.importContent(csv, failure)).rejects.toThrow('Connection lost');
    return importer;
  }

  test.each(range(3).flatMap(index => [{ lostRequestIndex: index }, { lostReplyIndex: index }]))(
    'gives one complete project when retried after %j',
    async failure => {
      const importer = await interruptImport(failure);
      await importer.importContent(csv);
      expect(importer.listImportedProjects()).toMatchObject([{ archived: false }]);
      expect(importer.listTasks().map(task => task.title)).toEqual(
        range(1, 501).map(number => `Task ${number}`),
      );
      expect(importer.list('labels')).toHaveLength(6);
    },
  );

  test('cannot be restored as a finished project', async () => {
    const importer = await interruptImport({ lostRequestIndex: 2 });
    const [{ id, archived }] = importer.listImportedProjects();
    expect(archived).toBe(true);
    expect(() =>
      importer.board.execute('project.set_archived', { project_id: id, archived: false }),
    ).toThrow('not finished');
  });
});

test('the same file under another name makes a second project', async () => {
  const importer = new MemoryImporter();
  await importer.importContent(generateCsv(2));
  await importer.importContent(generateCsv(2), { name: 'Second client' });
  expect(importer.listImportedProjects()).toHaveLength(2);
});

test('the server accepts whatever the cells of a table hold', async () => {
  const header = [
    'Title',
    'Status',
    'Labels',
    'Category',
    'Assignee',
    'Start',
    'Due',
    'Subtasks',
    'Comment',
    'Cost',
    'Done',
  ];
  const cell = fc.oneof(
    fc.string(),
    fc.lorem({ maxCount: 20 }),
    fc.constantFrom('', '2027-05-10', '1/2/2027', '1950-01-01', 'yes', '"" , ""', '1,5'),
  );
  const row = fc.array(cell, { minLength: header.length, maxLength: header.length });
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1 }), async rows => {
      expect((await importRows([header, ...rows])).listTasks()).toHaveLength(rows.length);
    }),
    { seed: 1, numRuns: 50 },
  );
});
