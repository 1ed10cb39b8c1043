import type { Query } from '../data/query';
import type { WriteContext } from './context';
import type { JobDefinition } from './definitions';
import { deriveId } from './deriveId';

/** The number of documents that one job step processes. */
export const JOB_PAGE_SIZE = 400;

/** A task or a plan holds up to 80 kB, and a commit's 10 MiB limit counts deleted documents too. */
export const LARGE_DOCUMENT_PAGE_SIZE = 100;

/** Commits a job with the current transaction. The server runs it to completion afterward. */
export function enqueueJob<Params>(
  context: WriteContext,
  job: JobDefinition<Params>,
  params: Params,
): void {
  context.transaction.create('jobs', {
    id: deriveId(context.operationId, JSON.stringify([job.type, context.workspaceId, params])),
    type: job.type,
    workspace_id: context.workspaceId,
    actor_id: context.actorId,
    action_id: context.actionId ?? context.operationId,
    params,
    step_count: 0,
  });
}

/** Runs the first step in the current transaction, so that a small change needs no job. */
export function startJob<Params>(
  context: WriteContext,
  job: JobDefinition<Params>,
  params: Params,
): void {
  const nextParams = job.runStep(context, params);
  if (nextParams !== null) enqueueJob(context, job, nextParams);
}

/** Deletes up to one page of the documents that `queries` select. Returns whether any may remain. */
export function deletePage({ transaction }: WriteContext, queries: Query[]): boolean {
  let remainingCount = LARGE_DOCUMENT_PAGE_SIZE;
  for (const query of queries) {
    const documents = transaction.query({ ...query, limit: remainingCount });
    documents.forEach(document => transaction.delete(query.collection, document));
    remainingCount -= documents.length;
    if (remainingCount === 0) return true;
  }
  return false;
}
