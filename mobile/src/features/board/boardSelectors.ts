import { groupTasksByColumn } from '@tidelane/domain/columns/groupTasksByColumn';
import { createTableSelector, selectProjectTasks } from '../../store/selectors';

/** A project's unarchived tasks by column id, in board order. Takes the project's id. */
export const selectTasksByColumn = createTableSelector(
  [selectProjectTasks, tables => tables.columns],
  groupTasksByColumn,
);
