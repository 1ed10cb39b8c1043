import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import type { Task } from '../model/task';
import { idSchema, userIdSchema } from '../schemas';

const completionsSchema = z.record(
  idSchema,
  z.strictObject({ completed_at: z.number().nullable(), completed_by_ids: z.array(userIdSchema) }),
);

/** The result of a move: the completion fields that its tasks had before it, by task id. */
export type Completions = z.infer<typeof completionsSchema>;

export function getCompletions(tasks: Task[]): Completions {
  return Object.fromEntries(
    tasks.map(task => [task.id, pick(task, ['completed_at', 'completed_by_ids'])]),
  );
}

/**
 * Reads the result of command `moveId` from its receipt, so that a client cannot choose a completion
 * time. The phone holds no receipts, and predicts a new completion until the server answers.
 */
export function readCompletions(
  { transaction, actorId }: WriteContext,
  moveId: string,
): Completions {
  const outcome = transaction.get('receipts', { user_id: actorId, id: moveId })?.outcome;
  if (outcome?.status !== 'applied') return {};
  return completionsSchema.safeParse(outcome.result).data ?? {};
}
