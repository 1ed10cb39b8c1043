import { LABEL_KINDS } from '@tidelane/domain/labels/labelKinds';
import type { Label, LabelCollection } from '@tidelane/domain/model/label';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { countBy } from 'es-toolkit';
import { createTableSelector, selectCategories, selectLabels } from '../../store/selectors';

/** By name. */
export function selectLabelList(tables: Tables, collection: LabelCollection): Label[] {
  return collection === 'labels' ? selectLabels(tables) : selectCategories(tables);
}

/** The number of unarchived tasks by label or category id. An unused id is absent. */
export const selectTaskCounts = createTableSelector(
  [tables => tables.tasks, (_tables, collection: LabelCollection) => collection],
  (tasks, collection) =>
    countBy(
      [...tasks.values()].filter(task => !task.archived).flatMap(LABEL_KINDS[collection].listIds),
      id => id,
    ),
);
