import { encodeFields } from '@tidelane/domain/data/codec';
import { getDocumentPath } from '@tidelane/domain/data/paths';
import { addDays, getLocalDay } from '@tidelane/domain/days';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import { PRIORITIES, type Task } from '@tidelane/domain/model/task';
import { palette } from '@tidelane/theme';
import { chunk, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { SeededRandom } from './random';
import { database } from './server';
import { createTestWorkspace, type TestWorkspace } from './testWorkspace';

const BENCH_COLUMN_NAMES = ['To Do', 'In Progress', 'Review', 'Approved', 'Done'];

/** Each task has two of these ten, so one label keeps a fifth of the tasks. */
const BENCH_LABEL_NAMES = [
  'Design',
  'Copy',
  'Social',
  'Client',
  'Video',
  'Print',
  'Web',
  'Email',
  'Legal',
  'Events',
];

const MEMBER_COUNT = 50;
const FIRST_NAMES = ['Jo', 'Rui', 'Tomo', 'Mia', 'Noor', 'Eli', 'Sam'];
const LAST_NAMES = ['Silva', 'Matos', 'Kato', 'Berg', 'Haddad', 'Novak', 'Okafor'];
const VERBS = ['Draft', 'Review', 'Publish', 'Storyboard', 'Retouch', 'Estimate', 'Translate'];
const SUBJECTS = [
  'the landing page',
  'launch emails',
  'the teaser video for all channels',
  'a press kit',
];
const HOUR_MS = 60 * 60 * 1000;

interface BenchWorkspaceOptions {
  taskCount: number;
  seed: number;
}

/** Stores `documents` as they are, so that a seed can backdate `updated_at`. */
export async function writeDocuments<C extends Collection>(
  collection: C,
  documents: Documents[C][],
): Promise<void> {
  for (const page of chunk(documents, 500)) {
    const batch = database.batch();
    page.forEach(document =>
      batch.set(database.doc(getDocumentPath(collection, document)), encodeFields(document)),
    );
    await batch.commit();
  }
}

/** Creates 50 members and one board of five columns whose tasks last changed an hour ago. */
export async function createBenchWorkspace({
  taskCount,
  seed,
}: BenchWorkspaceOptions): Promise<TestWorkspace> {
  const random = new SeededRandom(seed);
  const workspace = await createTestWorkspace({ project: { columnNames: BENCH_COLUMN_NAMES } });
  const names = FIRST_NAMES.flatMap(first => LAST_NAMES.map(last => `${first} ${last}`)).slice(
    0,
    MEMBER_COUNT - 1,
  );
  const members = [
    workspace.admin,
    ...(await Promise.all(names.map(name => workspace.addMember('member', { name })))),
  ];
  const labels = await Promise.all(
    BENCH_LABEL_NAMES.map((name, index) => workspace.addLabel(name, palette[index]?.hex)),
  );
  const firstTasks = await workspace.addTasks(
    BENCH_COLUMN_NAMES.map(column => ({ title: column, column })),
  );
  const today = getLocalDay(Date.now());

  const tasks = firstTasks.flatMap((firstTask, columnIndex) =>
    range(columnIndex, taskCount, firstTasks.length).map((taskIndex, rowIndex): Task => {
      const firstLabel = random.pickItem(labels);
      const secondLabel = random.pickItem(labels.filter(label => label !== firstLabel));
      const assigneeIds = [rowIndex === 0 ? workspace.admin.id : random.pickItem(members).id];
      return {
        ...firstTask,
        id: rowIndex === 0 ? firstTask.id : randomUUID(),
        title: `${random.pickItem(VERBS)} ${random.pickItem(SUBJECTS)} ${taskIndex + 1}`,
        position: rowIndex + 1,
        priority: random.pickItem(PRIORITIES),
        label_ids: [firstLabel.id, secondLabel.id],
        assignee_ids: assigneeIds,
        completed_by_ids: firstTask.completed_at ? assigneeIds : [],
        due_date: addDays(today, random.nextInteger(-10, 50)),
        updated_at: Date.now() - HOUR_MS,
      };
    }),
  );
  await writeDocuments('tasks', tasks);
  return workspace;
}
