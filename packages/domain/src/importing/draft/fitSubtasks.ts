import { LIMITS } from '../../limits';
import type { ExtraValue, SourceSubtask } from '../SourceBoard';
import { formatSubtasks } from '../subtaskText';
import { fitText, joinLines } from './fitText';

/** Returns what fits `LIMITS`, and appends the rest to `extras`. */
export function fitSubtasks(subtasks: SourceSubtask[], extras: ExtraValue[]): SourceSubtask[] {
  const { subtasksPerTask, itemsPerSubtask, titleLength } = LIMITS;
  const fittingSubtasks = subtasks.slice(0, subtasksPerTask);
  const overflow = [
    ...fittingSubtasks
      .filter(subtask => subtask.items.length > itemsPerSubtask)
      .map(subtask => ({ ...subtask, items: subtask.items.slice(itemsPerSubtask) })),
    ...subtasks.slice(subtasksPerTask),
  ];
  if (overflow.length > 0) {
    extras.push({
      name: 'Checklist',
      value: formatSubtasks(overflow),
      problem: `is beyond a task’s ${subtasksPerTask} subtasks of ${itemsPerSubtask} items`,
    });
  }
  return fittingSubtasks.map(({ title, done, items }) => ({
    title: fitText('Subtask', joinLines(title), titleLength, extras),
    done,
    items: items.slice(0, itemsPerSubtask).map(item => ({
      text: fitText('Checklist item', joinLines(item.text), titleLength, extras),
      done: item.done,
    })),
  }));
}
