import type { Frequency } from '@tidelane/domain/model/recurrence';
import { getActorDay } from '@tidelane/domain/recurrence/getActorDay';
import { getOccurrenceDay } from '@tidelane/domain/recurrence/getNextSchedule';
import { getTaskReference, requireTask } from '@tidelane/domain/tasks/requireTask';
import type { DemoWorkspace } from './DemoWorkspace';

const FREQUENCIES_BY_TITLE: Record<string, Frequency> = {
  'Menu board copy': 'biweekly',
  'Send the invoice summary': 'monthly',
  "Approve next month's post ideas": 'monthly',
  'Schedule the week of posts': 'weekly',
};

export function seedDemoRecurrence({ workspace, getTask }: DemoWorkspace): Promise<void> {
  return workspace.seed(context => {
    for (const [title, frequency] of Object.entries(FREQUENCIES_BY_TITLE)) {
      const task = requireTask(context, getTaskReference(getTask(title)));
      const anchor_date = getOccurrenceDay(task, getActorDay(context));
      context.transaction.update('tasks', task, { recurrence: { frequency, anchor_date } });
    }
  });
}
