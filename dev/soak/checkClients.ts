import { evaluateQuery, type Query } from '@tidelane/domain/data/query';
import { queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import { isEqual, keyBy, union } from 'es-toolkit';
import { checkEach, type Check } from './Check';
import type { ServerState } from './serverState';
import type { SoakClient } from './SoakClient';

const STRUCTURE_COLLECTIONS = ['projects', 'columns', 'members', 'labels'] as const;

/** Compares every field of every document that a client shows with the server's. */
export function checkClients(clients: SoakClient[], server: ServerState): Check {
  const pairs = clients.flatMap((client, clientIndex) =>
    listVisibleQueries(client).flatMap(query => {
      const { collection } = query;
      const actualById = keyBy(client.device.session.documents.reader.query(query), ({ id }) => id);
      const expectedById = keyBy(
        evaluateQuery(server.listDocuments(collection), query),
        ({ id }) => id,
      );
      return union(Object.keys(actualById), Object.keys(expectedById)).map(id => ({
        clientIndex,
        collection,
        actual: actualById[id],
        expected: expectedById[id],
      }));
    }),
  );
  return checkEach('Every client equals the server', pairs, ({ actual, expected }) =>
    isEqual(actual, expected),
  );
}

function listVisibleQueries(client: SoakClient): Query[] {
  const allTasks = queryByWorkspace('tasks', client.workspaceId);
  return [
    { ...allTasks, where: [...allTasks.where, ['archived', '==', false]] },
    ...STRUCTURE_COLLECTIONS.map(collection => queryByWorkspace(collection, client.workspaceId)),
    ...client.listWatchedQueries(),
  ];
}
