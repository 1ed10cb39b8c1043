import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Instant } from '../model/base';
import type { AppliedOutcome, RefusedOutcome } from '../model/receipt';
import { idSchema, userIdSchema } from '../schemas';

export const COMMAND_CALLABLE = 'executeCommands';

/** The `workspace_id` of a command that is issued while no workspace is open. */
export const NO_WORKSPACE_ID = '00000000-0000-0000-0000-000000000000';

export const commandSchema = z.strictObject({
  id: idSchema,
  type: z.string().max(100),
  workspace_id: idSchema,
  /** By the device's clock. */
  issued_at: z.int().nonnegative(),
  /** Shared by the commands that one user action is split into. */
  action_id: idSchema.optional(),
  payload: z.unknown(),
});

export type Command = z.infer<typeof commandSchema>;

export const batchRequestSchema = z.strictObject({
  /** The owner of the outbox. The server rejects a batch sent with another user's token. */
  user_id: userIdSchema,
  /** By the device's clock. The server derives the clock's offset from it. */
  sent_at: z.int().nonnegative(),
  commands: z.array(commandSchema).max(LIMITS.commandsPerBatch),
});

export type BatchRequest = z.infer<typeof batchRequestSchema>;

/** `failed` is a server fault: nothing was decided, and the command may be sent again. */
export type CommandOutcome = AppliedOutcome | RefusedOutcome | { status: 'failed' };

export interface BatchResponse {
  server_time: Instant;
  /** In the order of `commands`. It ends early after a failure or at the batch's time limit. */
  outcomes: CommandOutcome[];
}
