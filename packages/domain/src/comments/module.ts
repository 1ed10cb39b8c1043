import type { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { requireUnusedId, requireWithinLimit } from '../commands/guards';
import { Refusal } from '../commands/Refusal';
import { LIMITS } from '../limits';
import type { Comment } from '../model/comment';
import { idSchema } from '../schemas';
import { requireTask, taskReferenceSchema } from '../tasks/requireTask';
import { getTaskScope } from '../tasks/taskScope';
import { canDeleteComment, canEditComment } from './commentAccess';
import { commentBodySchema } from './commentSchemas';
import { insertComment } from './insertComment';
import { collapseMentions, listMentionedIds } from './mentions';

const commentReferenceSchema = taskReferenceSchema.extend({ comment_id: idSchema });

function requireComment(
  context: WriteContext,
  reference: z.infer<typeof commentReferenceSchema>,
): Comment {
  const task = requireTask(context, reference);
  const key = { ...getTaskScope(task), id: reference.comment_id };
  const comment = context.transaction.get('comments', key);
  if (comment?.task_id !== task.id) throw new Refusal('not_found', 'This comment was deleted');
  return comment;
}

/** Returns the ids in `body` that belong to members or are in `earlierIds`. */
function resolveMentionIds(context: WriteContext, body: string, earlierIds: string[]): string[] {
  const ids = listMentionedIds(body);
  requireWithinLimit(ids.length, LIMITS.membersPerWorkspace, 'A comment', 'mentions');
  const keys = ids.map(id => ({ workspace_id: context.workspaceId, id }));
  const members = context.transaction.getMany('members', keys);
  return ids.filter((id, index) => members[index] || earlierIds.includes(id));
}

const createComment = defineCommand({
  schema: commentReferenceSchema.extend({ body: commentBodySchema }),
  permission: 'edit_tasks',
  summary: 'Add a comment',
  getTypedText: payload => collapseMentions(payload.body),
  apply(context, { comment_id: id, body, ...reference }): void {
    const task = requireTask(context, reference);
    requireUnusedId(context, 'comments', { ...getTaskScope(task), id });
    insertComment(context, task, { id, body, mention_ids: resolveMentionIds(context, body, []) });
  },
});

const editComment = defineCommand({
  schema: commentReferenceSchema.extend({ body: commentBodySchema }),
  permission: 'edit_tasks',
  summary: 'Edit a comment',
  getTypedText: payload => collapseMentions(payload.body),
  apply(context, { body, ...reference }): void {
    const comment = requireComment(context, reference);
    if (!canEditComment(comment, context.actorId, context.role)) {
      throw new Refusal('forbidden', 'Only its author can edit a comment');
    }
    if (body === comment.body) return;
    context.transaction.update('comments', comment, {
      body,
      mention_ids: resolveMentionIds(context, body, comment.mention_ids),
      edited_at: context.now,
    });
  },
});

const deleteComment = defineCommand({
  schema: commentReferenceSchema,
  permission: 'edit_tasks',
  summary: 'Delete a comment',
  apply(context, reference): void {
    const comment = requireComment(context, reference);
    if (!canDeleteComment(comment, context.actorId, context.role)) {
      throw new Refusal('forbidden', 'Only its author or an admin can delete a comment');
    }
    context.transaction.delete('comments', comment);
  },
});

export const commentsModule = {
  commands: {
    'comment.create': createComment,
    'comment.edit': editComment,
    'comment.delete': deleteComment,
  },
} satisfies FeatureModule;
