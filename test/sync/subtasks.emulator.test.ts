import { queryByTask } from '@tidelane/domain/data/scopeQueries';
import { comparePositions } from '@tidelane/domain/ordering';
import { getSubtaskReference } from '@tidelane/domain/subtasks/requireSubtask';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { addSubtasks, createTestTask } from '../../dev/data/taskContent';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';

afterEach(disposeTestDevices);

/** Creates a task whose only subtask has `items`. */
async function createChecklist(items: Record<string, boolean>) {
  const { workspace, task } = await createTestTask();
  const [subtask] = await addSubtasks(workspace, task, [{ title: 'Write', items }]);
  const reference = getSubtaskReference(subtask!);
  const fetchItems = async () =>
    (await workspace.fetchAll('checklist_items')).sort(comparePositions);
  return {
    workspace,
    task,
    reference,
    fetchItems,
    itemReferences: (await fetchItems()).map(item => ({ ...reference, item_id: item.id })),
    execute: workspace.admin.execute.bind(workspace.admin, workspace.id),
    async fetchCardProgress() {
      const { subtask_done_count, subtask_count } = (await workspace.fetchTask(task))!;
      return `${subtask_done_count}/${subtask_count}`;
    },
  };
}

test('two devices each check one of the last two items at once: the card shows 1/1 on both', async () => {
  const { workspace, task, reference, itemReferences } = await createChecklist({
    A: false,
    B: false,
  });
  const accounts = [workspace.admin, await workspace.addMember('member')];
  const devices = await Promise.all(
    accounts.map(account => createTestDevice(account, workspace.id)),
  );
  for (const device of devices) {
    device.session.watchQuery(queryByTask('subtasks', task));
    device.session.watchQuery(queryByTask('checklist_items', task));
    await device.waitForTables(tables => tables.subtasks.size + tables.checklist_items.size === 3);
  }

  devices.forEach((device, index) =>
    device.commands.dispatch('checklist_item.set_done', { ...itemReferences[index]!, done: true }),
  );

  for (const device of devices) {
    await device.commands.waitUntilSent();
    await device.waitForTables(tables => tables.subtasks.get(reference.subtask_id)!.done);
    await device.waitForTables(tables => tables.tasks.get(task.id)!.subtask_done_count === 1);
  }
  expect(await workspace.fetchTask(task)).toMatchObject({
    subtask_count: 1,
    subtask_done_count: 1,
  });
});

test('unchecking an item reopens its subtask', async () => {
  const { execute, itemReferences, fetchCardProgress } = await createChecklist({
    A: true,
    B: true,
  });
  await execute('checklist_item.set_done', { ...itemReferences[0]!, done: false });
  expect(await fetchCardProgress()).toBe('0/1');
});

test('adding an item reopens its subtask', async () => {
  const { execute, reference, fetchCardProgress } = await createChecklist({ A: true });
  await execute('checklist_item.create', { ...reference, item_id: randomUUID(), text: 'B' });
  expect(await fetchCardProgress()).toBe('0/1');
});

test('deleting the last open item completes its subtask', async () => {
  const { execute, itemReferences, fetchCardProgress } = await createChecklist({
    A: true,
    B: false,
  });
  await execute('checklist_item.delete', itemReferences[1]!);
  expect(await fetchCardProgress()).toBe('1/1');
});

test('deleting the only item leaves its subtask open', async () => {
  const { execute, itemReferences, fetchCardProgress } = await createChecklist({ A: false });
  await execute('checklist_item.delete', itemReferences[0]!);
  expect(await fetchCardProgress()).toBe('0/1');
});

test("checking a subtask checks its items and keeps the task's version", async () => {
  const { workspace, task, execute, reference, fetchItems } = await createChecklist({
    A: false,
    B: true,
  });
  await execute('subtask.set_done', { ...reference, done: true });
  expect(await fetchItems()).toMatchObject([{ done: true }, { done: true }]);
  expect(await workspace.fetchTask(task)).toMatchObject({ subtask_done_count: 1, version: 1 });
});

test('a late uncheck of an already open subtask keeps its checked items', async () => {
  const { execute, reference, fetchItems } = await createChecklist({ A: false, B: true });
  await execute('subtask.set_done', { ...reference, done: false });
  expect(await fetchItems()).toMatchObject([{ done: false }, { done: true }]);
});

test('deleting a subtask deletes its items and updates the card', async () => {
  const { execute, reference, fetchItems, fetchCardProgress } = await createChecklist({ A: true });
  await execute('subtask.delete', reference);
  expect(await fetchItems()).toEqual([]);
  expect(await fetchCardProgress()).toBe('0/0');
});

test("refuses a subtask named with another task's id", async () => {
  const { workspace, execute, reference } = await createChecklist({});
  const otherTask = await createTestTask(workspace);
  await expect(execute('subtask.delete', { ...reference, ...otherTask.reference })).rejects.toThrow(
    'This subtask was deleted',
  );
});

test('refuses a 201st subtask', async () => {
  const { workspace, task, reference } = await createTestTask();
  await addSubtasks(
    workspace,
    task,
    range(200).map(index => ({ title: `Step ${index}` })),
  );
  const payload = { ...reference, subtask_id: randomUUID(), title: 'One more' };
  await expect(workspace.admin.execute(workspace.id, 'subtask.create', payload)).rejects.toThrow(
    'A task can have at most 200 subtasks',
  );
});

test('refuses a 201st checklist item', async () => {
  const { execute, reference } = await createChecklist(
    Object.fromEntries(range(200).map(index => [`Item ${index}`, false])),
  );
  await expect(
    execute('checklist_item.create', { ...reference, item_id: randomUUID(), text: 'One more' }),
  ).rejects.toThrow('A subtask can have at most 200 checklist items');
});
