import { z } from 'zod';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { requireUnusedId } from '../commands/guards';
import { Refusal } from '../commands/Refusal';
import { idSchema } from '../schemas';
import { requireTask, taskReferenceSchema } from '../tasks/requireTask';
import { getTaskScope } from '../tasks/taskScope';
import { attachedFileSchema, canDeleteAttachment, getStorageKey } from './attachmentRules';
import { insertAttachment } from './insertAttachment';
import type { RemovedFiles } from './removedFiles';

const attachmentReferenceSchema = taskReferenceSchema.extend({ attachment_id: idSchema });

/** Issued after the upload of `storage_key` has succeeded. */
const createAttachment = defineCommand({
  schema: attachmentReferenceSchema.extend({
    ...attachedFileSchema.shape,
    storage_key: z.string(),
  }),
  permission: 'edit_tasks',
  summary: 'Attach a file',
  apply(context, { attachment_id: id, project_id, task_id, storage_key, ...file }): void {
    const task = requireTask(context, { project_id, task_id });
    if (storage_key !== getStorageKey(task, id)) {
      throw new Refusal('forbidden', 'This file was not uploaded to this task');
    }
    requireUnusedId(context, 'attachments', { ...getTaskScope(task), id });
    insertAttachment(context, task, id, file);
  },
});

const deleteAttachment = defineCommand({
  schema: attachmentReferenceSchema,
  permission: 'edit_tasks',
  summary: 'Delete a file',
  apply(context, { attachment_id: id, ...reference }): RemovedFiles {
    const { transaction } = context;
    const task = requireTask(context, reference);
    const attachment = transaction.get('attachments', { ...getTaskScope(task), id });
    if (attachment?.task_id !== task.id) throw new Refusal('not_found', 'This file was deleted');
    if (!canDeleteAttachment(attachment, context.actorId, context.role)) {
      throw new Refusal('forbidden', 'Only its uploader or an admin can delete a file');
    }

    transaction.delete('attachments', attachment);
    transaction.update('tasks', task, { attachment_count: task.attachment_count - 1 });
    return { removed_storage_keys: [attachment.storage_key] };
  },
});

export const attachmentsModule = {
  commands: { 'attachment.create': createAttachment, 'attachment.delete': deleteAttachment },
} satisfies FeatureModule;
