import type { Collection } from '@tidelane/domain/model/collections';
import { isEqual, keyBy } from 'es-toolkit';
import { checkEach, type Check } from './Check';
import type { ServerState } from './serverState';
import type { SoakClient } from './SoakClient';
import { isApplied, type CommandRecord } from './SoakLog';

interface Creation {
  type: string;
  collection: Collection;
  idField: string;
  /** The command that removes the document. A deleted task remains as a tombstone. */
  deleteType?: string;
  isDeletedWithTask?: boolean;
}

const CREATIONS: Creation[] = [
  { type: 'task.create', collection: 'tasks', idField: 'task_id' },
  { type: 'task.duplicate', collection: 'tasks', idField: 'new_task_id' },
  { type: 'label.create', collection: 'labels', idField: 'id', deleteType: 'label.delete' },
  {
    type: 'timer.start',
    collection: 'time_entries',
    idField: 'entry_id',
    deleteType: 'time_entry.delete',
  },
  {
    type: 'time_entry.create',
    collection: 'time_entries',
    idField: 'entry_id',
    deleteType: 'time_entry.delete',
  },
  {
    type: 'comment.create',
    collection: 'comments',
    idField: 'comment_id',
    deleteType: 'comment.delete',
    isDeletedWithTask: true,
  },
  {
    type: 'subtask.create',
    collection: 'subtasks',
    idField: 'subtask_id',
    deleteType: 'subtask.delete',
    isDeletedWithTask: true,
  },
];

/** Tests that every command was applied exactly once or visibly refused. */
export function checkCommands(
  records: CommandRecord[],
  clients: SoakClient[],
  server: ServerState,
): Check[] {
  const entries = clients.flatMap(({ device }) => device.session.outbox.store.getState().entries);
  const entriesById = keyBy(entries, entry => entry.command.id);
  return [
    // A second execution is refused, or has a later revision than the first.
    checkEach(
      'Every command was executed once',
      records,
      ({ outcomes }) =>
        outcomes.length > 0 && outcomes.every(outcome => isEqual(outcome, outcomes[0])),
    ),
    checkEach(
      'The outboxes list exactly the refusals',
      records,
      ({ command, outcomes: [outcome] }) => {
        const entry = entriesById[command.id];
        return outcome?.status === 'refused'
          ? entry?.error?.message === outcome.message
          : entry === undefined;
      },
    ),
    checkEach(
      'Created documents exist until deleted',
      CREATIONS.flatMap(creation => listCreatedDocuments(creation, records, server)),
      ({ isStored, isExpected }) => isStored === isExpected,
    ),
  ];
}

function getPayloadId({ command }: CommandRecord, field: string): string {
  return String((command.payload as Record<string, unknown>)[field]);
}

function listCreatedDocuments(
  { type, collection, idField, deleteType, isDeletedWithTask }: Creation,
  records: CommandRecord[],
  { listDocuments }: ServerState,
): { record: CommandRecord; isStored: boolean; isExpected: boolean }[] {
  const storedIds = new Set(listDocuments(collection).map(({ id }) => id));
  const deletedTaskIds = new Set(
    listDocuments('tasks')
      .filter(task => task.deleted)
      .map(({ id }) => id),
  );
  const deletions = records.filter(
    record => record.command.type === deleteType && isApplied(record),
  );
  const deletedIds = new Set(deletions.map(record => getPayloadId(record, idField)));

  return records
    .filter(record => record.command.type === type)
    .map(record => {
      const id = getPayloadId(record, idField);
      const isDeleted =
        deletedIds.has(id) ||
        (isDeletedWithTask && deletedTaskIds.has(getPayloadId(record, 'task_id')));
      return { record, isStored: storedIds.has(id), isExpected: isApplied(record) && !isDeleted };
    });
}
