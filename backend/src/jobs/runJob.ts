import { applyJobStep } from '@tidelane/domain/commands/applyJobStep';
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
