import { evaluateQuery, type Query } from '@tidelane/domain/data/query';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import type { WatchStatus } from '@tidelane/sync/watches/Watch';
import { useEffect, useMemo, useState } from 'react';
import { useDocuments } from './useDocuments';
import { useSession } from './useSession';

interface LiveQueryResult<C extends Collection> {
  documents: Documents[C][];
  status: WatchStatus;
}

/**
 * Listens to `query` while mounted. The result includes pending changes and is saved for offline
 * reading. To load an older page, raise `query.limit`.
 */
export function useLiveQuery<C extends Collection>(query: Query<C>): LiveQueryResult<C> {
  const session = useSession();
  const queryJson = JSON.stringify(query);
  const stableQuery = useMemo(() => JSON.parse(queryJson) as Query<C>, [queryJson]);
  const [watched, setWatched] = useState<{ query: Query; status: WatchStatus } | null>(null);

  useEffect(() => {
    const watch = session.watchQuery(stableQuery);
    const updateStatus = (status: WatchStatus): void => setWatched({ query: stableQuery, status });
    updateStatus(watch.status.getState());
    const unsubscribe = watch.status.subscribe(updateStatus);
    return () => {
      unsubscribe();
      watch.release();
    };
  }, [session, stableQuery]);

  const table = useDocuments(tables => tables[query.collection]);
  const documents = useMemo(
    () => evaluateQuery<C>(table.values(), stableQuery),
    [table, stableQuery],
  );
  return { documents, status: watched?.query === stableQuery ? watched.status : 'loading' };
}
