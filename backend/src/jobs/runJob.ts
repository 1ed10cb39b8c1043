import type { WriteContext } from '@tidelane/domain/commands/context';
import { deriveId } from '@tidelane/domain/commands/deriveId';
import { JOBS, REACTIONS } from '@tidelane/domain/commands/registry';
import type { Transaction } from '@tidelane/domain/data/Transaction';
import type { Instant } from '@tidelane/domain/model/base';
import * as logger from 'firebase-functions/logger';
import { fetchDocuments } from '../firestore/fetchDocuments';
import { runDomainTransaction } from '../firestore/runDomainTransaction';
import { queryStalledJobs } from './jobQueries';

/** Runs job `jobId` to completion. Concurrent and repeated calls are safe: each step is atomic. */
export async function runJob(jobId: string): Promise<void> {
  let hasMoreSteps = true;
  while (hasMoreSteps) hasMoreSteps = await runJobStep(jobId);
}

/** Runs the next step of job `jobId`. Returns whether another step remains. */
export function runJobStep(jobId: string): Promise<boolean> {
  return runDomainTransaction((transaction, now) => applyJobStep(transaction, jobId, now));
}

/** Finishes the jobs that have made no progress since `stalledSince`. */
export async function resumeStalledJobs(stalledSince: Instant): Promise<void> {
  for (const job of await fetchDocuments(queryStalledJobs(stalledSince))) {
    await runJob(job.id).catch(error =>
      logger.error(`Job ${job.id} of type ${job.type} failed`, error),
    );
  }
}

function applyJobStep(transaction: Transaction, jobId: string, now: Instant): boolean {
  const job = transaction.get('jobs', { id: jobId });
  if (!job) return false;
  const definition = JOBS.find(({ type }) => type === job.type);
  if (!definition) throw new Error(`Job ${jobId} has the unknown type "${job.type}"`);

  const context: WriteContext = {
    transaction,
    operationId: deriveId(job.id, `step/${job.step_count}`),
    jobType: job.type,
    workspaceId: job.workspace_id,
    actorId: job.actor_id,
    now,
  };
  const params = definition.runStep(context, job.params);
  REACTIONS.forEach(react => react(context));

  if (params === null) transaction.delete('jobs', job);
  else transaction.update('jobs', job, { params, step_count: job.step_count + 1 });
  return params !== null;
}
