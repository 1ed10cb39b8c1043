import type { Day } from '@tidelane/domain/model/base';
import { countOverdue } from '@tidelane/domain/team/load';
import { sortBy } from 'es-toolkit';
import type { Assignee } from './useTeam';

export const TEAM_ORDER_OPTIONS = [
  { value: 'name', label: 'By name' },
  { value: 'open', label: 'Most open tasks first' },
  { value: 'overdue', label: 'Most overdue first' },
] as const;

export type TeamOrder = (typeof TEAM_ORDER_OPTIONS)[number]['value'];

/** `assignees` must be in name order, which also breaks ties. */
export function sortAssignees(assignees: Assignee[], order: TeamOrder, today: Day): Assignee[] {
  switch (order) {
    case 'name':
      return assignees;
    case 'open':
      return sortBy(assignees, [({ tasks }) => -tasks.length]);
    case 'overdue':
      return sortBy(assignees, [({ tasks }) => -countOverdue(tasks, today)]);
  }
}
