import type { Task } from '@tidelane/domain/model/task';
import { isOpen } from '@tidelane/domain/tasks/progress';
import type { Tone } from '@tidelane/theme';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';

/** Returns the tone of the task's priority, or `success` once it is done. */
export function getTaskTone(task: Task): Tone {
  return isOpen(task) ? PRIORITY_STYLES[task.priority].tone : 'success';
}
