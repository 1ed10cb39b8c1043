import { getStorageKey } from '@tidelane/domain/attachments/attachmentRules';
import type { CommandPayload } from '@tidelane/domain/commands/registry';
import { getSubtaskReference } from '@tidelane/domain/subtasks/requireSubtask';
import { getEntryReference } from '@tidelane/domain/time/requireEntry';
import { randomUUID } from 'node:crypto';
import type { Generators, PayloadSource } from './PayloadSource';

function pickItemReference(source: PayloadSource): CommandPayload<'checklist_item.delete'> {
  const { subtask_id, id } = source.pickContent('checklist_items');
  return { ...source.taskReference, subtask_id, item_id: id };
}

export const CONTENT_GENERATORS: Generators = {
  'subtask.create': [
    8,
    source => ({ ...source.taskReference, subtask_id: randomUUID(), title: source.pickText() }),
  ],
  'subtask.set_done': [
    8,
    source => ({
      ...getSubtaskReference(source.pickContent('subtasks')),
      done: source.pickBoolean(),
    }),
  ],
  'subtask.delete': [7, source => getSubtaskReference(source.pickContent('subtasks'))],
  'checklist_item.create': [
    10,
    source => ({
      ...getSubtaskReference(source.pickContent('subtasks')),
      item_id: randomUUID(),
      text: source.pickText(),
    }),
  ],
  'checklist_item.set_done': [
    10,
    source => ({ ...pickItemReference(source), done: source.pickBoolean() }),
  ],
  'checklist_item.delete': [5, pickItemReference],
  'comment.create': [
    10,
    source => ({ ...source.taskReference, comment_id: randomUUID(), body: source.pickText() }),
  ],
  'comment.edit': [
    6,
    source => ({
      ...source.taskReference,
      comment_id: source.pickContent('comments').id,
      body: source.pickText(),
    }),
  ],
  'comment.delete': [
    8,
    source => ({ ...source.taskReference, comment_id: source.pickContent('comments').id }),
  ],
  'attachment.create': [
    4,
    ({ task, taskReference }) => {
      const attachment_id = randomUUID();
      const file = { file_name: 'Brief.pdf', mime: 'application/pdf', size_bytes: 1_024 };
      return {
        ...taskReference,
        ...file,
        attachment_id,
        storage_key: getStorageKey(task, attachment_id),
      };
    },
  ],
  'attachment.delete': [
    4,
    source => ({ ...source.taskReference, attachment_id: source.pickContent('attachments').id }),
  ],
  'plan.update': [
    8,
    source => ({
      ...source.taskReference,
      answers: { [source.pickItem(['what', 'why'])]: source.pickItem([source.pickText(), '']) },
    }),
  ],
  'timer.start': [
    8,
    source => ({
      ...source.taskReference,
      entry_id: randomUUID(),
      utc_offset_min: 0,
      previous_entry_id: source.listDocuments('state')[0]?.entry_id,
    }),
  ],
  'timer.stop': [
    4,
    source => {
      const { project_id, entry_id } = source.pickItem(source.listDocuments('state'));
      return { project_id, entry_id };
    },
  ],
  'time_entry.create': [
    4,
    source => ({
      ...source.taskReference,
      entry_id: randomUUID(),
      day: source.pickDay(),
      duration_sec: source.random.nextInteger(60, 7_200),
      note: source.pickText(),
      billable: source.pickBoolean(),
    }),
  ],
  'time_entry.update': [
    4,
    source => ({
      ...getEntryReference(source.pickContent('time_entries')),
      duration_sec: source.random.nextInteger(60, 7_200),
    }),
  ],
  'time_entry.delete': [8, source => getEntryReference(source.pickContent('time_entries'))],
};
