import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { comparePositions } from '@tidelane/domain/ordering';
import { hasPermission } from '@tidelane/domain/permissions';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { groupBy } from 'es-toolkit';
import { createSelector } from 'reselect';

/** Creates a memoized selector for `useDocuments`. */
export const createTableSelector = createSelector.withTypes<Tables>();

const nameCollator = new Intl.Collator('en', { numeric: true });
const NO_COLUMNS: Column[] = [];
const NO_TASKS: Task[] = [];

export function sortByName<Item>(items: Iterable<Item>, getName: (item: Item) => string): Item[] {
  return [...items].sort((a, b) => nameCollator.compare(getName(a), getName(b)));
}

/** By name, archived ones included. */
export const selectProjects = createTableSelector([tables => tables.projects], projects =>
  sortByName(projects.values(), project => project.name).filter(project => !project.deleted),
);

export const selectActiveProjects = createTableSelector([selectProjects], projects =>
  projects.filter(project => !project.archived),
);

export const selectMembers = createTableSelector([tables => tables.members], members =>
  sortByName(members.values(), member => member.display_name),
);

export const selectAssignableMembers = createTableSelector([selectMembers], members =>
  members.filter(member => hasPermission(member.role, 'edit_tasks')),
);

export const selectLabels = createTableSelector([tables => tables.labels], labels =>
  sortByName(labels.values(), label => label.name),
);

export const selectCategories = createTableSelector([tables => tables.categories], categories =>
  sortByName(categories.values(), category => category.name),
);

/** In board order, without the columns that are being deleted. */
export const selectColumnsByProject = createTableSelector([tables => tables.columns], columns =>
  groupBy(
    [...columns.values()].filter(column => !column.merge_target_id).sort(comparePositions),
    column => column.project_id,
  ),
);

export function selectProjectColumns(tables: Tables, projectId: string): Column[] {
  return selectColumnsByProject(tables)[projectId] ?? NO_COLUMNS;
}

/** Unarchived tasks, in no particular order. */
const selectTasksByProject = createTableSelector([tables => tables.tasks], tasks =>
  groupBy(
    [...tasks.values()].filter(task => !task.archived),
    task => task.project_id,
  ),
);

export function selectProjectTasks(tables: Tables, projectId: string): Task[] {
  return selectTasksByProject(tables)[projectId] ?? NO_TASKS;
}

/** The unarchived tasks of the unarchived projects, done ones included. */
export const selectActiveTasks = createTableSelector(
  [selectActiveProjects, selectTasksByProject],
  (projects, tasksByProject) => projects.flatMap(project => tasksByProject[project.id] ?? []),
);
