import { DocumentStore } from './DocumentStore';

const key = { id: 'task-1', workspace_id: 'workspace-1', project_id: 'project-1' };
const storedTask = { ...key, column_id: 'todo', subtask_count: 0, revision: 1 };
const moveWrite = { kind: 'update', collection: 'tasks', key, fields: { column_id: 'done' } };

function createStore() {
  const store = new DocumentStore();
  store.setWorkspace(key.workspace_id);
  store.mergeDocuments('tasks', [storedTask]);
  return store;
}

const getTask = store => store.tables.getState().tasks.get(key.id);

function receiveReply(store, write, revision) {
  store.confirmWrites([write], revision);
  store.setPendingWrites([]);
}

test('a pending write shows on top of the confirmed document', () => {
  const store = createStore();
  store.setPendingWrites([moveWrite]);
  expect(getTask(store).column_id).toBe('done');
});

test('removing a pending write rolls the document back', () => {
  const store = createStore();
  store.setPendingWrites([moveWrite]);
  store.setPendingWrites([]);
  expect(getTask(store)).toEqual(storedTask);
});

test('a write stays visible when the reply arrives before the listener', () => {
  const store = createStore();
  store.setPendingWrites([moveWrite]);
  receiveReply(store, moveWrite, 2);
  expect(getTask(store).column_id).toBe('done');
});

test('a count is not raised twice when the listener arrives before the reply', () => {
  const store = createStore();
  store.setPendingWrites([{ ...moveWrite, fields: { subtask_count: 1 } }]);
  store.mergeDocuments('tasks', [{ ...storedTask, subtask_count: 1, revision: 2 }]);
  expect(getTask(store).subtask_count).toBe(1);
});

test("a late reply does not undo another user's newer change", () => {
  const store = createStore();
  store.setPendingWrites([moveWrite]);
  store.mergeDocuments('tasks', [{ ...storedTask, column_id: 'review', revision: 3 }]);
  receiveReply(store, moveWrite, 2);
  expect(getTask(store).column_id).toBe('review');
});

test("the server's document replaces the prediction of the same revision", () => {
  const store = createStore();
  receiveReply(store, moveWrite, 2);
  store.mergeDocuments('tasks', [{ ...storedTask, column_id: 'done', position: 7, revision: 2 }]);
  expect(getTask(store).position).toBe(7);
});

test('an older page does not overwrite a newer document', () => {
  const store = createStore();
  store.mergeDocuments('tasks', [{ ...storedTask, column_id: 'done', revision: 2 }]);
  store.mergeDocuments('tasks', [storedTask]);
  expect(getTask(store).column_id).toBe('done');
});

test('an older snapshot does not restore a deleted document', () => {
  const store = createStore();
  receiveReply(store, { ...moveWrite, kind: 'delete', fields: {} }, 2);
  store.mergeDocuments('tasks', [storedTask]);
  expect(getTask(store)).toBeUndefined();
});

test('a pending write of another workspace is not shown', () => {
  const store = new DocumentStore();
  store.setWorkspace('workspace-2');
  store.setPendingWrites([{ ...moveWrite, kind: 'create', fields: storedTask }]);
  expect(getTask(store)).toBeUndefined();
});

test('a late reply does not restore a document that the listener has removed', () => {
  const store = createStore();
  store.mergeDocuments('tasks', [], [key.id]);
  receiveReply(store, { ...moveWrite, kind: 'create', fields: storedTask }, storedTask.revision);
  expect(getTask(store)).toBeUndefined();
});
