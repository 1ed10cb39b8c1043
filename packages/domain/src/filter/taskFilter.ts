import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { PRIORITIES } from '../model/task';
import { daySchema } from '../schemas';

/** In a list of ids, matches the tasks that have no assignee, no label or no category. */
export const NONE_ID = '_none';

export const DUE_KINDS = ['overdue', 'today', 'this_week', 'none'] as const;

export type DueKind = (typeof DUE_KINDS)[number];

/** An inclusive range of deadlines. A null end is open. */
export const dueRangeSchema = z
  .object({ from: daySchema.nullable(), to: daySchema.nullable() })
  .refine(({ from, to }) => from === null || to === null || from <= to, {
    path: ['to'],
    error: 'The last day must be on or after the first day',
  });

export type DueRange = z.infer<typeof dueRangeSchema>;

/** A deadline matches when it is in the range or fits any value of `kind`. */
const dueFilterSchema = dueRangeSchema.safeExtend({ kind: z.array(z.enum(DUE_KINDS)) });

export type DueFilter = z.infer<typeof dueFilterSchema>;

export const NO_DUE_RANGE: DueRange = { from: null, to: null };

const EMPTY_DUE_FILTER: DueFilter = { kind: [], ...NO_DUE_RANGE };

export const taskFilterSchema = z.object({
  assignee_ids: z.array(z.string()),
  label_ids: z.array(z.string()),
  category_ids: z.array(z.string()),
  priorities: z.array(z.enum(PRIORITIES)),
  due: dueFilterSchema.nullable().transform(due => due ?? EMPTY_DUE_FILTER),
});

export type TaskFilter = z.infer<typeof taskFilterSchema>;

export const EMPTY_FILTER: TaskFilter = {
  assignee_ids: [],
  label_ids: [],
  category_ids: [],
  priorities: [],
  due: EMPTY_DUE_FILTER,
};

/** The documents, by id, that a filter can name. */
type FilterReferences = Record<'members' | 'labels' | 'categories', ReadonlyMap<string, unknown>>;

export function hasDueRange({ from, to }: DueRange): boolean {
  return from !== null || to !== null;
}

/** Counts the chosen values of all fields. A date range is one value. */
export function countFilterValues(filter: TaskFilter): number {
  return listValuesByField(filter).flat().length + (hasDueRange(filter.due) ? 1 : 0);
}

/** Compares two filters regardless of the order in which their values were chosen. */
export function areFiltersEqual(a: TaskFilter, b: TaskFilter): boolean {
  const listValueSets = (filter: TaskFilter): Set<string>[] =>
    listValuesByField(filter).map(values => new Set(values));
  return (
    a.due.from === b.due.from &&
    a.due.to === b.due.to &&
    isEqual(listValueSets(a), listValueSets(b))
  );
}

/** Drops the ids of members, labels and categories that are not in `references`. */
export function removeUnknownIds(filter: TaskFilter, references: FilterReferences): TaskFilter {
  const keepKnownIds = (ids: string[], collection: keyof FilterReferences): string[] =>
    ids.filter(id => id === NONE_ID || references[collection].has(id));
  return {
    ...filter,
    assignee_ids: keepKnownIds(filter.assignee_ids, 'members'),
    label_ids: keepKnownIds(filter.label_ids, 'labels'),
    category_ids: keepKnownIds(filter.category_ids, 'categories'),
  };
}

function listValuesByField(filter: TaskFilter): string[][] {
  const { assignee_ids, label_ids, category_ids, priorities, due } = filter;
  return [assignee_ids, label_ids, category_ids, priorities, due.kind];
}
