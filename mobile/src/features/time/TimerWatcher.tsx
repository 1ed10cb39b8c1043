import { queryByUser } from '@tidelane/domain/data/scopeQueries';
import { queryRunningEntries } from '@tidelane/domain/time/timeQueries';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useUserId } from '../../store/useSession';
import { useOpenWorkspaceId, useWorkspace } from '../../store/useWorkspace';
import { useRecentEntries } from './useLiveEntries';

/** Keeps the user's timer in the local copy, with or without an open workspace. */
export function TimerWatcher(): ReactElement | null {
  const workspaceId = useOpenWorkspaceId();
  useLiveQuery(queryByUser('state', useUserId()));
  return workspaceId ? <WorkspaceEntryWatcher key={workspaceId} /> : null;
}

/** Keeps every running entry and the user's recent ones in the local copy, also for offline use. */
function WorkspaceEntryWatcher(): null {
  useLiveQuery(queryRunningEntries(useWorkspace().id));
  useRecentEntries();
  return null;
}
