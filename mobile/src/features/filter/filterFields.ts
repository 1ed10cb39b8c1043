import {
  DUE_KINDS,
  NONE_ID,
  type DueKind,
  type TaskFilter,
} from '@tidelane/domain/filter/taskFilter';
import type { Label } from '@tidelane/domain/model/label';
import type { Member } from '@tidelane/domain/model/member';
import { PRIORITIES } from '@tidelane/domain/model/task';
import { hasPermission } from '@tidelane/domain/permissions';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { selectCategories, selectLabels, selectMembers } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useUserId } from '../../store/useSession';
import type { AvatarUser } from '../../ui/Avatar';
import { getAvatarUser } from '../tasks/getAvatarUser';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';

interface FilterOption {
  value: string;
  label: string;
  color?: string;
  /** Shown as an avatar in the filter sheet. */
  user?: AvatarUser;
  /** Offered only while the filter already has its value. */
  isHidden?: boolean;
}

/** A field of `TaskFilter` with the options that the workspace has for it. */
export interface FilterField {
  title: string;
  options: FilterOption[];
  getValues(filter: TaskFilter): string[];
  replaceValues(filter: TaskFilter, values: string[]): TaskFilter;
}

const DUE_LABELS: Record<DueKind, string> = {
  overdue: 'Overdue',
  today: 'Today',
  this_week: 'This week',
  none: 'No deadline',
};

const PRIORITY_FIELD: FilterField = {
  title: 'Priority',
  options: PRIORITIES.map(value => ({ value, label: PRIORITY_STYLES[value].label })),
  getValues: filter => filter.priorities,
  replaceValues: (filter, values) => ({
    ...filter,
    priorities: PRIORITIES.filter(priority => values.includes(priority)),
  }),
};

export const DUE_FIELD: FilterField = {
  title: 'Due',
  options: DUE_KINDS.map(value => ({ value, label: DUE_LABELS[value] })),
  getValues: filter => filter.due.kind,
  replaceValues: (filter, values) => ({
    ...filter,
    due: { ...filter.due, kind: DUE_KINDS.filter(kind => values.includes(kind)) },
  }),
};

/** Returns the fields in display order. */
export function useFilterFields(): FilterField[] {
  const userId = useUserId();
  const members = useDocuments(selectMembers);
  const labels = useDocuments(selectLabels);
  const categories = useDocuments(selectCategories);

  return useMemo(
    () => [
      createIdField('Assignee', 'assignee_ids', listAssigneeOptions(members, userId)),
      PRIORITY_FIELD,
      createIdField('Label', 'label_ids', listLabelOptions(labels, 'No label')),
      createIdField('Category', 'category_ids', listLabelOptions(categories, 'No category')),
      DUE_FIELD,
    ],
    [userId, members, labels, categories],
  );
}

function createIdField(
  title: string,
  key: 'assignee_ids' | 'label_ids' | 'category_ids',
  options: FilterOption[],
): FilterField {
  return {
    title,
    options,
    getValues: filter => filter[key],
    replaceValues: (filter, values) => ({ ...filter, [key]: values }),
  };
}

export function listAssigneeOptions(members: Member[], userId: string): FilterOption[] {
  const [ownMembers, otherMembers] = partition(members, member => member.user_id === userId);
  const isHidden = (member: Member): boolean => !hasPermission(member.role, 'edit_tasks');
  return [
    ...ownMembers.map(member => ({ value: userId, label: 'Me', isHidden: isHidden(member) })),
    ...otherMembers.map(member => ({
      value: member.user_id,
      label: member.display_name,
      user: getAvatarUser(member),
      isHidden: isHidden(member),
    })),
    { value: NONE_ID, label: 'Unassigned' },
  ];
}

function listLabelOptions(labels: Label[], noneLabel: string): FilterOption[] {
  return [
    ...labels.map(({ id, name, color }) => ({ value: id, label: name, color })),
    { value: NONE_ID, label: noneLabel, isHidden: labels.length === 0 },
  ];
}
