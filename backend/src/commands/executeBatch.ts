import type { Account } from '@tidelane/domain/commands/context';
import type {
  BatchRequest,
  BatchResponse,
  CommandOutcome,
} from '@tidelane/domain/commands/protocol';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import { isAccountDeleted } from '../account/isAccountDeleted';
import { executeCommand } from './executeCommand';

/** After this long the batch answers with what it has, well before the function's timeout. */
const BATCH_TIME_LIMIT_MS = 15_000;

/** A smaller offset is network latency or a cold start, not a wrong device clock. */
const MIN_CLOCK_OFFSET_MS = 60_000;

/** Executes the commands in order, and stops at the first one on which the server fails. */
export async function executeBatch(batch: BatchRequest, account: Account): Promise<BatchResponse> {
  if (batch.user_id !== account.id) {
    throw new Refusal('forbidden', 'These changes belong to another account');
  }
  if (batch.commands.some(({ type }) => type === 'profile.create'))
    await requireLiveAccount(account);
  const startTime = Date.now();
  const measuredOffset = startTime - batch.sent_at;
  const clockOffset = Math.abs(measuredOffset) < MIN_CLOCK_OFFSET_MS ? 0 : measuredOffset;

  const outcomes: CommandOutcome[] = [];
  for (const command of batch.commands) {
    const issued_at = Math.max(0, command.issued_at + clockOffset);
    const outcome = await executeCommand({ ...command, issued_at }, account);
    outcomes.push(outcome);
    if (outcome.status === 'failed' || Date.now() - startTime > BATCH_TIME_LIMIT_MS) break;
  }
  return { server_time: startTime, outcomes };
}

/** A deleted user's token stays valid for up to an hour, and must not bring the profile back. */
async function requireLiveAccount(account: Account): Promise<void> {
  if (await isAccountDeleted(account.id))
    throw new Refusal('forbidden', 'This account was deleted');
}
