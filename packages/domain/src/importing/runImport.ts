import { v4 as createUuid } from 'uuid';
import { deriveId } from '../commands/deriveId';
import type { CommandPayload, CommandResult, CommandType } from '../commands/registry';
import { LIMITS } from '../limits';
import type { ProjectFields } from '../projects/insertProject';
import type { DraftTask, ImportDraft } from './draft/ImportDraft';
import { countWrites, MAX_CHUNK_WRITES, type ImportRecord } from './importSchemas';

/** Leaves room for the command's other fields and for the commas between records. */
const MAX_CHUNK_LENGTH = LIMITS.batchLength - 1000;

interface ImportOptions {
  workspaceId: string;
  project: ProjectFields;
  execute<Type extends CommandType>(
    type: Type,
    payload: CommandPayload<Type>,
  ): Promise<CommandResult<Type>>;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface ImportResult {
  projectId: string;
  wasAlreadyImported: boolean;
}

/** Writes `draft` as a project. After a rejection, another call continues where this one stopped. */
export async function runImport(
  draft: ImportDraft,
  { workspaceId, project, execute, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const records = draft.tasks.flatMap((task, index) => listRecords(task, index + 1));
  const columns = draft.columns.map(({ name, is_done }) => ({ name, is_done, wip_limit: null }));
  const { project_id, imported_count } = await execute('import.start', {
    ...project,
    project_id: createUuid(),
    fingerprint: deriveId(workspaceId, JSON.stringify([columns, records])),
    record_count: records.length,
    columns,
    labels: draft.labels,
    categories: draft.categories,
  });

  let offset = imported_count;
  for (const chunk of splitIntoChunks(records.slice(offset))) {
    await execute('import.add_records', { project_id, offset, records: chunk });
    offset += chunk.length;
    onProgress?.(offset / records.length);
  }
  return { projectId: project_id, wasAlreadyImported: imported_count === records.length };
}

function listRecords(
  { subtasks, comments, ...fields }: DraftTask,
  position: number,
): ImportRecord[] {
  const getPositions = (index: number): { task_position: number; position: number } => ({
    task_position: position,
    position: index + 1,
  });
  return [
    { kind: 'task', position, ...fields },
    ...subtasks.map((subtask, index) => ({
      kind: 'subtask' as const,
      ...getPositions(index),
      ...subtask,
    })),
    ...comments.map((comment, index) => ({
      kind: 'comment' as const,
      ...getPositions(index),
      ...comment,
    })),
  ];
}

function splitIntoChunks(records: ImportRecord[]): ImportRecord[][] {
  const chunks: ImportRecord[][] = [];
  let freeLength = 0;
  let freeWrites = 0;
  for (const record of records) {
    const length = JSON.stringify(record).length;
    const writeCount = countWrites(record);
    if (length > freeLength || writeCount > freeWrites) {
      chunks.push([]);
      freeLength = MAX_CHUNK_LENGTH;
      freeWrites = MAX_CHUNK_WRITES;
    }
    chunks[chunks.length - 1]?.push(record);
    freeLength -= length;
    freeWrites -= writeCount;
  }
  return chunks;
}
