import { recordActivity } from '../activity/recordActivity';
import type { Transaction } from '../data/Transaction';
import type { Instant } from '../model/base';
import { notifyOfMoves } from '../notifications/notifyOfTaskChanges';
import type { WriteContext } from './context';
import { deriveId } from './deriveId';
import { JOBS, REACTIONS } from './registry';

/** Buffers the next step of job `jobId`. Returns whether another step remains. */
export function applyJobStep(transaction: Transaction, jobId: string, now: Instant): boolean {
  const job = transaction.get('jobs', { id: jobId });
  if (!job) return false;
  const definition = JOBS.find(({ type }) => type === job.type);
  if (!definition) throw new Error(`Job ${jobId} has the unknown type "${job.type}"`);

  const context: WriteContext = {
    transaction,
    operationId: deriveId(job.id, `step/${job.step_count}`),
    actionId: job.action_id,
    jobType: job.type,
    workspaceId: job.workspace_id,
    actorId: job.actor_id,
    now,
  };
  const params = definition.runStep(context, job.params);
  REACTIONS.forEach(react => react(context));
  recordActivity(context, definition.getDeletedNames?.(job.params));
  notifyOfMoves(context);

  if (params === null) transaction.delete('jobs', job);
  else transaction.update('jobs', job, { params, step_count: job.step_count + 1 });
  return params !== null;
}
