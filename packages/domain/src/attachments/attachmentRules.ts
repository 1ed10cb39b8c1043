import { z } from 'zod';
import { requireWithinLimit } from '../commands/guards';
import { LIMITS } from '../limits';
import type { Attachment } from '../model/attachment';
import type { Role } from '../model/member';
import type { Task } from '../model/task';
import { hasPermission } from '../permissions';
import { createRequiredTextSchema } from '../schemas';
import type { TaskKey } from '../tasks/taskScope';
import { formatFileSize } from './formatFileSize';

const MAX_MIME_LENGTH = 255;

export const attachedFileSchema = z.strictObject({
  file_name: createRequiredTextSchema('file name', LIMITS.titleLength),
  mime: z.string().min(1).max(MAX_MIME_LENGTH),
  size_bytes: z
    .int()
    .nonnegative()
    .max(
      LIMITS.attachmentBytes,
      `A file can be at most ${formatFileSize(LIMITS.attachmentBytes, '.')}`,
    ),
});

export function getStorageKey(task: TaskKey, attachmentId: string): string {
  return `${task.workspace_id}/${task.id}/${attachmentId}`;
}

/** Refuses when `task` cannot take one more attachment. */
export function requireAttachmentCapacity(task: Task): void {
  requireWithinLimit(task.attachment_count + 1, LIMITS.attachmentsPerTask, 'A task', 'attachments');
}

export function canDeleteAttachment(
  attachment: Attachment,
  userId: string,
  role: Role | undefined,
): boolean {
  return hasPermission(role, attachment.uploaded_by === userId ? 'edit_tasks' : 'moderate');
}
