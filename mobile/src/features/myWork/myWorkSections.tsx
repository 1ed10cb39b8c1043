import type { Day } from '@tidelane/domain/model/base';
import type { Project } from '@tidelane/domain/model/project';
import { PRIORITIES, type Task } from '@tidelane/domain/model/task';
import { compareUrgency } from '@tidelane/domain/team/compareUrgency';
import {
  DUE_GROUPS,
  getDueGroup,
  UPCOMING_DAY_COUNT,
  type DueGroup,
} from '@tidelane/domain/team/dueGroups';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { Pill } from '../../ui/Pill';
import type { CardSection } from '../../ui/SectionCardList';
import { SectionHeader } from '../../ui/SectionHeader';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';

export const groupingSchema = z.enum(['date', 'priority', 'project']);

type Grouping = z.infer<typeof groupingSchema>;

const DUE_GROUP_TITLES: Record<DueGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: `Next ${UPCOMING_DAY_COUNT} days`,
  later: 'Later',
  undated: 'No deadline',
};

/** Splits `openTasks` by `grouping`, with the most urgent first in each section. */
export function listMyWorkSections(
  openTasks: Task[],
  grouping: Grouping,
  projects: Project[],
  today: Day,
): CardSection<Task>[] {
  const tasks = [...openTasks].sort(compareUrgency);
  switch (grouping) {
    case 'date': {
      const groups = groupBy(tasks, task => getDueGroup(task.due_date, today));
      return DUE_GROUPS.map(key => createSection(key, DUE_GROUP_TITLES[key], groups[key]));
    }
    case 'priority': {
      const groups = groupBy(tasks, task => task.priority);
      return PRIORITIES.map(key => createSection(key, PRIORITY_STYLES[key].label, groups[key]));
    }
    case 'project': {
      const groups = groupBy(tasks, task => task.project_id);
      return projects.map(({ id, name }) => createSection(id, name, groups[id]));
    }
  }
}

function createSection(key: string, title: string, items: Task[] = []): CardSection<Task> {
  const header =
    key === 'overdue' ? (
      <SectionHeader title={title} trailing={<Pill label={items.length} tone="danger" />} />
    ) : (
      <SectionHeader title={title} detail={items.length} />
    );
  return { key, header, items };
}
