import { compact, uniq } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Task } from '../model/task';
import { requireActiveProject } from '../projects/requireProject';
import type { TaskReference } from '../tasks/requireTask';

/**
 * Returns the tasks of `references` by id, in their order, without the deleted ones. Refuses a
 * repeated task, a task of an archived project, and `references` of which no task exists.
 */
export function findTasks(context: WriteContext, references: TaskReference[]): Map<string, Task> {
  const { transaction, workspaceId: workspace_id } = context;
  if (uniq(references.map(({ task_id }) => task_id)).length < references.length) {
    throw new Refusal('invalid', 'A change can name each task only once');
  }

  const projectKeys = uniq(references.map(({ project_id }) => project_id)).map(id => ({
    workspace_id,
    id,
  }));
  const projects = compact(transaction.getMany('projects', projectKeys));
  const projectIds = new Set(projects.filter(project => !project.deleted).map(({ id }) => id));
  projectIds.forEach(projectId => requireActiveProject(context, projectId));

  const taskKeys = references
    .filter(({ project_id }) => projectIds.has(project_id))
    .map(({ project_id, task_id }) => ({ workspace_id, project_id, id: task_id }));
  const tasks = compact(transaction.getMany('tasks', taskKeys)).filter(task => !task.deleted);
  if (tasks.length === 0) throw new Refusal('not_found', 'These tasks were deleted');
  return new Map(tasks.map(task => [task.id, task]));
}

/** `findTasks` for the tasks of one project. */
export function findProjectTasks(
  context: WriteContext,
  projectId: string,
  taskIds: string[],
): Map<string, Task> {
  return findTasks(
    context,
    taskIds.map(task_id => ({ project_id: projectId, task_id })),
  );
}
