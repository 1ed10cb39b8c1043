import { queryByProject, queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import { formatDuration } from '@tidelane/domain/time/durations';
import { sumTimes } from '@tidelane/domain/time/loggedTime';
import type { FirebaseClient } from '@tidelane/sync/firebaseClient';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';

/** Resolves to the sentence of a deletion's confirmation that states the logged hours. */
export async function describeLoggedTimeLoss(
  { firestore }: FirebaseClient,
  { workspaceId, projectId }: { workspaceId: string; projectId?: string },
): Promise<string> {
  const query = projectId
    ? queryByProject('time_totals', { workspace_id: workspaceId, project_id: projectId })
    : queryByWorkspace('time_totals', workspaceId);
  const totals = await fetchAllDocuments(firestore, query);
  const { total_sec } = sumTimes(totals.flatMap(total => Object.values(total.days)));
  if (total_sec === 0) return 'It has no logged time.';
  return `So will ${formatDuration(total_sec)} of logged time.`;
}
