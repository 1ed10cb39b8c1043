import { decodeSnapshot } from '@tidelane/domain/data/codec';
import { getDocumentPath, type DocumentKey } from '@tidelane/domain/data/paths';
import type { Query } from '@tidelane/domain/data/query';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import type { Firestore, Unsubscribe } from 'firebase/firestore';
import * as firestoreSdk from 'firebase/firestore';
import { getRetryDelay } from '../backoff';
import { buildQuery } from './buildQuery';

export interface ListenerUpdate<C extends Collection> {
  /** The documents that were added or modified since the previous update. */
  changed: Documents[C][];
  /** Decodes the whole result, in query order. */
  listAll(): Documents[C][];
  ids: string[];
  /** False while the link is down. Such a result may lack documents that exist. */
  isFromServer: boolean;
}

export type UpdateHandler<C extends Collection> = (update: ListenerUpdate<C>) => void;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function listenToQuery<C extends Collection>(
  firestore: Firestore,
  query: Query<C>,
  handleUpdate: UpdateHandler<C>,
  handleDenial?: () => void,
): Unsubscribe {
  return subscribeWithRetry(handleError =>
    firestoreSdk.onSnapshot(
      buildQuery(firestoreSdk, firestore, query),
      LISTEN_OPTIONS,
      snapshot =>
        handleUpdate({
          changed: snapshot
            .docChanges()
            .filter(change => change.type !== 'removed')
            .map(change => decodeSnapshot<C>(change.doc)),
          listAll: () => snapshot.docs.map(document => decodeSnapshot<C>(document)),
          ids: snapshot.docs.map(document => document.id),
          isFromServer: !snapshot.metadata.fromCache,
        }),
      error => {
        handleError();
        if (error.code === 'permission-denied') handleDenial?.();
      },
    ),
  );
}

export function listenToDocument<C extends Collection>(
  firestore: Firestore,
  collection: C,
  key: DocumentKey,
  handleUpdate: UpdateHandler<C>,
): Unsubscribe {
  return subscribeWithRetry(handleError =>
    firestoreSdk.onSnapshot(
      firestoreSdk.doc(firestore, getDocumentPath(collection, key)),
      LISTEN_OPTIONS,
      snapshot => {
        const documents = snapshot.exists() ? [decodeSnapshot<C>(snapshot)] : [];
        handleUpdate({
          changed: documents,
          listAll: () => documents,
          ids: documents.map(({ id }) => id),
          isFromServer: !snapshot.metadata.fromCache,
        });
      },
      handleError,
    ),
  );
}

/** Firestore ends a listener on any error, such as a token that has not been refreshed yet. */
function subscribeWithRetry(subscribe: (handleError: () => void) => Unsubscribe): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(scheduleRetry);

  function scheduleRetry(): void {
    failureCount += 1;
    retryTimer = setTimeout(
      () => (unsubscribe = subscribe(scheduleRetry)),
      getRetryDelay(failureCount),
    );
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
