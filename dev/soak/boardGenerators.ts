import { PRIORITIES } from '@tidelane/domain/model/task';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { randomUUID } from 'node:crypto';
import { requirePrecondition, type Generators } from './PayloadSource';

/** Small boards make conflicts frequent, and keep the results that the emulator resends short. */
const MAX_BOARD_TASKS = 8;
const MAX_BOARD_COLUMNS = 5;
const MIN_BOARD_COLUMNS = 3;

export const BOARD_GENERATORS: Generators = {
  'task.create': [
    12,
    source => {
      requirePrecondition(source.listBoardTasks().length < MAX_BOARD_TASKS);
      return { ...source.pickColumn(), task_id: randomUUID(), title: source.pickText() };
    },
  ],
  'task.duplicate': [
    3,
    source => {
      requirePrecondition(source.listBoardTasks().length < MAX_BOARD_TASKS);
      return { ...source.taskReference, new_task_id: randomUUID() };
    },
  ],
  'task.move': [
    30,
    source => {
      const task = source.pickItem(source.listBoardTasks());
      const column = source.pickColumn();
      const siblings = source
        .listBoardTasks()
        .filter(other => other.column_id === column.column_id && other !== task);
      return { ...getTaskReference(task), ...column, ...source.pickNeighbors(siblings) };
    },
  ],
  'task.update': [
    16,
    source => ({
      ...getEditBase(source.task),
      changes: {
        title: source.pickText(),
        due_date: source.pickDay(),
        add_label_ids: source.pickIds(source.listDocuments('labels')),
      },
    }),
  ],
  'task.move_to_lane': [
    6,
    source => ({
      ...getEditBase(source.task),
      add_assignee_ids: [source.pickId('members')],
      remove_assignee_ids: source.task.assignee_ids,
    }),
  ],
  'task.set_recurrence': [
    1,
    source => ({
      ...getEditBase(source.task),
      frequency: source.listBoardTasks().length < MAX_BOARD_TASKS ? 'weekly' : null,
    }),
  ],
  'task.set_archived': [
    3,
    source => {
      const task = source.pickItem(source.listDocuments('tasks'));
      return { ...getTaskReference(task), archived: !task.archived };
    },
  ],
  'task.delete': [2, source => source.taskReference],
  'task.bulk_move': [
    2,
    source => ({ ...source.pickColumn(), task_ids: source.pickIds(source.listBoardTasks()) }),
  ],
  'task.bulk_update': [
    2,
    source => ({
      edits: source.pickIds(source.listBoardTasks()).map(task_id => ({
        ...source.taskReference,
        task_id,
        changes: { priority: source.pickItem(PRIORITIES) },
      })),
    }),
  ],
  'column.create': [
    1,
    source => {
      requirePrecondition(source.listBoardColumns().length < MAX_BOARD_COLUMNS);
      return {
        project_id: source.task.project_id,
        column_id: randomUUID(),
        name: source.pickText(),
        is_done: source.pickBoolean(),
        wip_limit: null,
      };
    },
  ],
  'column.update': [3, source => ({ ...source.pickColumn(), is_done: source.pickBoolean() })],
  'column.move': [
    2,
    source => ({ ...source.pickColumn(), ...source.pickNeighbors(source.listBoardColumns()) }),
  ],
  'column.delete': [
    2,
    source => {
      requirePrecondition(source.listBoardColumns().length > MIN_BOARD_COLUMNS);
      return { ...source.pickColumn(), target_column_id: source.pickColumn().column_id };
    },
  ],
  'label.create': [1, source => ({ id: randomUUID(), name: source.pickText(), color: '#8B5CF6' })],
  'label.delete': [1, source => ({ id: source.pickId('labels') })],
  'project.update': [
    1,
    source => ({ project_id: source.task.project_id, name: source.pickText() }),
  ],
  'member.set_role': [
    4,
    source => ({
      user_id: source.pickId('members'),
      role: source.pickItem(['admin', 'admin', 'member', 'member', 'viewer'] as const),
    }),
  ],
};
