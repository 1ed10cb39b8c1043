import { COLLECTIONS } from '@tidelane/domain/model/collections';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const SOURCE_DIRECTORIES = [
  'backend/src',
  'mobile/src',
  'packages/domain/src',
  'packages/sync/src',
];

/** Stands for any argument: an index depends on a query's fields, not on its values. */
const ANY_VALUE = new Proxy(() => ANY_VALUE, {
  get: (_target, key) => (key === Symbol.toPrimitive ? () => 1 : ANY_VALUE),
});

/** Combinations of a generic query and a collection that no code runs. */
const UNUSED_QUERY_NAMES = [
  'queryById(activity)',
  'queryById(plans)',
  'queryById(time_totals)',
  'queryByTask(tasks)',
  'queryProjectPage(activity)',
];

export function listSourceFiles() {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter(file => /\.tsx?$/.test(file) && !file.includes('.test.'))
      .map(file => path.join(ROOT_DIRECTORY, directory, file)),
  );
}

/** Calls every `query…` function of every `*Queries.ts` file, and returns `[name, query]` pairs. */
export function listQueries(loadModule) {
  return listSourceFiles()
    .filter(file => file.endsWith('Queries.ts'))
    .flatMap(file => Object.entries(loadModule(file)))
    .filter(([name]) => name.startsWith('query'))
    .flatMap(([name, buildQuery]) => {
      const otherArguments = Array(buildQuery.length).fill(ANY_VALUE);
      const query = buildQuery(...otherArguments);
      if (query.collection !== ANY_VALUE) return [[name, query]];
      return COLLECTIONS.map(collection => [
        `${name}(${collection})`,
        buildQuery(collection, ...otherArguments),
      ]);
    })
    .filter(([name]) => !UNUSED_QUERY_NAMES.includes(name));
}
