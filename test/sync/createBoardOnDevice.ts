import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { END_OF_LIST } from '@tidelane/domain/ordering';
import { randomUUID } from 'node:crypto';
import { createTestDevice } from '../../dev/data/testDevice';
import { createTestWorkspace } from '../../dev/data/testWorkspace';

/** Creates a workspace with one task in To Do, open on a device of its admin. */
export async function createBoardOnDevice(deviceOptions = {}) {
  const workspace = await createTestWorkspace();
  const [task] = await workspace.addTasks([{ title: 'Brief' }]);
  const device = await createTestDevice(workspace.admin, workspace.id, deviceOptions);
  const { project } = workspace;

  return {
    workspace,
    task,
    device,
    dispatchMove: columnName =>
      device.commands.dispatch('task.move', {
        ...getTaskReference(task),
        ...END_OF_LIST,
        column_id: project.getColumnId(columnName),
      }),
    dispatchRename: (taskId, title) =>
      device.commands.dispatch('task.update', {
        ...getEditBase(device.tables.tasks.get(taskId)),
        changes: { title },
      }),
    dispatchCreate(title) {
      const task_id = randomUUID();
      device.commands.dispatch('task.create', {
        project_id: project.id,
        column_id: project.getColumnId('To Do'),
        task_id,
        title,
      });
      return task_id;
    },
    listOutboxEntries: () => device.session.outbox.store.getState().entries,
  };
}
