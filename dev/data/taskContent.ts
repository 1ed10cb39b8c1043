import { insertAttachment } from '@tidelane/domain/attachments/insertAttachment';
import { insertComment, type NewComment } from '@tidelane/domain/comments/insertComment';
import type { Comment } from '@tidelane/domain/model/comment';
import type { Plan } from '@tidelane/domain/model/plan';
import type { Subtask } from '@tidelane/domain/model/subtask';
import type { Task } from '@tidelane/domain/model/task';
import { insertPlan } from '@tidelane/domain/plans/insertPlan';
import type { PlanAnswers } from '@tidelane/domain/plans/planAnswers';
import { insertSubtask } from '@tidelane/domain/subtasks/insertSubtask';
import { updateSubtaskCounts } from '@tidelane/domain/subtasks/updateSubtaskCounts';
import {
  getTaskReference,
  requireTask,
  type TaskReference,
} from '@tidelane/domain/tasks/requireTask';
import { randomUUID } from 'node:crypto';
import { createTestWorkspace, type TestWorkspace } from './testWorkspace';

export interface TestSubtask {
  title: string;
  done?: boolean;
  /** Whether each item is done, by its text. */
  items?: Record<string, boolean>;
}

/** Writes the first subtasks of `task` directly, with the counts that its card shows. */
export function addSubtasks(
  workspace: TestWorkspace,
  task: Task,
  testSubtasks: TestSubtask[],
): Promise<Subtask[]> {
  return workspace.seed(context => {
    const subtasks = testSubtasks.map(({ title, done = false, items = {} }, index) =>
      insertSubtask(context, task, {
        id: randomUUID(),
        title,
        done,
        position: index + 1,
        items: Object.entries(items).map(([text, isDone]) => ({ text, done: isDone })),
      }),
    );
    updateSubtaskCounts(context);
    return subtasks;
  });
}

/** Writes comments directly, by default from the workspace's admin. Nobody is notified. */
export function addComments(
  workspace: TestWorkspace,
  task: Task,
  comments: Omit<NewComment, 'id'>[],
): Promise<Comment[]> {
  return workspace.seed(context =>
    comments.map(comment => insertComment(context, task, { ...comment, id: randomUUID() })),
  );
}

export function addPlan(
  workspace: TestWorkspace,
  task: Task,
  answers: Partial<PlanAnswers>,
): Promise<Plan> {
  return workspace.seed(context => insertPlan(context, task, answers));
}

/** Writes an image attachment whose file is in no store. */
export function addMissingAttachment(
  workspace: TestWorkspace,
  task: Task,
  fileName: string,
): Promise<void> {
  const file = { file_name: fileName, mime: 'image/png', size_bytes: 480_000 };
  return workspace.seed(context =>
    insertAttachment(context, requireTask(context, getTaskReference(task)), randomUUID(), file),
  );
}

interface WorkspaceWithTask {
  workspace: TestWorkspace;
  task: Task;
  reference: TaskReference;
}

/** Adds the task "Launch email" to `workspace`, which defaults to a new one. */
export async function createTestTask(workspace?: TestWorkspace): Promise<WorkspaceWithTask> {
  workspace ??= await createTestWorkspace();
  const [task] = (await workspace.addTasks([{ title: 'Launch email' }])) as [Task];
  return { workspace, task, reference: getTaskReference(task) };
}
