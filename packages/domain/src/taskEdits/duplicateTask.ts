import { requireColumn } from '../columns/requireColumn';
import type { WriteContext } from '../commands/context';
import { requireUnusedId } from '../commands/guards';
import { LIMITS } from '../limits';
import type { Task } from '../model/task';
import { insertTask } from '../tasks/insertTask';
import { copyTaskFields } from '../tasks/taskFields';

/** Creates task `copyId` with the fields of `source`, at the end of the same column. */
export function duplicateTask(context: WriteContext, source: Task, copyId: string): Task {
  requireUnusedId(context, 'tasks', { ...source, id: copyId });
  const copyTitle = `${source.title} (copy)`;
  return insertTask(context, requireColumn(context, source), {
    ...copyTaskFields(context, source),
    id: copyId,
    title: copyTitle.length <= LIMITS.titleLength ? copyTitle : source.title,
    source_task_id: source.id,
  });
}
