import { queryByUser, queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import {
  WORKSPACE_COLLECTIONS,
  type Collection,
  type Documents,
} from '@tidelane/domain/model/collections';
import { uniq } from 'es-toolkit';
import { fetchDocuments } from '../data/server';
import type { SoakClient } from './SoakClient';

export interface ServerState {
  workspaceIds: string[];
  listDocuments<C extends Collection>(collection: C): Documents[C][];
}

/** Reads the documents of the clients' workspaces, and their users' timer states. */
export async function fetchServerState(clients: SoakClient[]): Promise<ServerState> {
  const workspaceIds = uniq(clients.map(client => client.workspaceId));
  const userIds = uniq(clients.map(client => client.device.account.id));
  const queries = [
    ...workspaceIds.flatMap(id =>
      WORKSPACE_COLLECTIONS.map(collection => queryByWorkspace(collection, id)),
    ),
    ...userIds.map(id => queryByUser('state', id)),
  ];
  const results = await Promise.all(queries.map(query => fetchDocuments(query)));
  return {
    workspaceIds,
    listDocuments: <C extends Collection>(collection: C) =>
      results
        .filter((_, index) => queries[index]?.collection === collection)
        .flat() as Documents[C][],
  };
}
