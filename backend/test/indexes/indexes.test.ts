// The emulator ignores indexes, so a missing one would fail only in production.
import { readFileSync } from 'node:fs';
import indexConfig from '../../firestore.indexes.json';
import { findMissingIndexes } from './findMissingIndexes';
import { listQueries, listSourceFiles } from './listQueries';

const QUERY_CLAUSE_PATTERN = /\b(where|orderBy)(: \[|\(')/;
const QUERY_FILE_PATTERN = /(Queries|buildQuery|data\/query|WatchRegistry)\.ts$/;

test('every query has its index in firestore.indexes.json', () => {
  const missingByQuery = listQueries(jest.requireActual)
    .map(([name, query]) => [name, findMissingIndexes(indexConfig, query)])
    .filter(([, missingIndexes]) => missingIndexes.length > 0);
  expect(Object.fromEntries(missingByQuery)).toEqual({});
});

test('a query without its index is reported', () => {
  const { queryChangedTasks } = Object.fromEntries(listQueries(jest.requireActual));
  expect(findMissingIndexes({ indexes: [], fieldOverrides: [] }, queryChangedTasks)).toEqual([
    {
      collectionGroup: 'tasks',
      queryScope: 'COLLECTION_GROUP',
      fields: [
        { fieldPath: 'workspace_id', order: 'ASCENDING' },
        { fieldPath: 'updated_at', order: 'DESCENDING' },
      ],
    },
  ]);
});

test('filters and sort orders are declared only in *Queries.ts files', () => {
  const otherFiles = listSourceFiles().filter(file => !QUERY_FILE_PATTERN.test(file));
  expect(otherFiles.filter(file => QUERY_CLAUSE_PATTERN.test(readFileSync(file, 'utf8')))).toEqual(
    [],
  );
});

test.each(['receipts', 'notifications', 'tasks'])('%s expire by a TTL policy', collectionGroup => {
  expect(indexConfig.fieldOverrides).toContainEqual(
    expect.objectContaining({ collectionGroup, fieldPath: 'expires_at', ttl: true }),
  );
});

// A commit's 10 MiB limit counts index entries, and a bulk edit writes 500 documents of each.
test.each(['tasks', 'activity'])('%s has no automatic indexes', collectionGroup => {
  expect(indexConfig.fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: '*',
    indexes: [],
  });
});
