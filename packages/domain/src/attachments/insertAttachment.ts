import type { z } from 'zod';
import type { WriteContext } from '../commands/context';
import type { Task } from '../model/task';
import { getTaskScope } from '../tasks/taskScope';
import {
  getStorageKey,
  requireAttachmentCapacity,
  type attachedFileSchema,
} from './attachmentRules';

/** Creates attachment `id` from the actor, and counts it on `task`. */
export function insertAttachment(
  { transaction, actorId, now }: WriteContext,
  task: Task,
  id: string,
  file: z.output<typeof attachedFileSchema>,
): void {
  requireAttachmentCapacity(task);
  transaction.create('attachments', {
    ...getTaskScope(task),
    ...file,
    id,
    storage_key: getStorageKey(task, id),
    uploaded_by: actorId,
    created_at: now,
  });
  transaction.update('tasks', task, { attachment_count: task.attachment_count + 1 });
}
