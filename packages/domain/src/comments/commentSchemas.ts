import { z } from 'zod';
import { LIMITS } from '../limits';
import { createRequiredTextSchema } from '../schemas';
import { collapseMentions } from './mentions';

/** A comment as its author types it. */
export const commentTextSchema = createRequiredTextSchema('comment', LIMITS.textLength);

/** A comment as it is stored. The user ids in its mentions do not count toward the limit. */
export const commentBodySchema = z
  .string()
  .trim()
  .superRefine((body, context) => {
    const { error } = commentTextSchema.safeParse(collapseMentions(body));
    error?.issues.forEach(issue => context.addIssue(issue.message));
  });
