import { MemoryStorage } from '../../../../dev/data/MemoryStorage';
import { DocumentStore } from '../DocumentStore';
import { SavedCopy } from '../storage/SavedCopy';
import { SavedTasks } from './SavedTasks';

const key = { id: '0a', workspace_id: 'workspace-1', project_id: 'project-1' };
const archivedTask = { ...key, archived: true, revision: 2 };
const createWrite = {
  kind: 'create',
  collection: 'tasks',
  key,
  fields: { ...key, archived: false },
};

/** Saves `archivedTask`, restarts with the same `pendingWrites`, and returns the visible task. */
async function getTaskAfterRestart(pendingWrites) {
  const savedCopy = new SavedCopy(new MemoryStorage(), 'ana', key.workspace_id);
  const [firstStore, secondStore] = [new DocumentStore(), new DocumentStore()];
  for (const store of [firstStore, secondStore]) {
    store.setWorkspace(key.workspace_id);
    store.setPendingWrites(pendingWrites);
  }
  firstStore.mergeDocuments('tasks', [archivedTask]);
  new SavedTasks(firstStore, savedCopy).markComplete();
  await new SavedTasks(secondStore, savedCopy).restoreTasks();
  return secondStore.tables.getState().tasks.get(key.id);
}

test('an archived task is not saved', async () => {
  expect(await getTaskAfterRestart([])).toBeUndefined();
});

test('a task whose create is still pending stays archived after a restart', async () => {
  expect(await getTaskAfterRestart([createWrite])).toEqual(archivedTask);
});
