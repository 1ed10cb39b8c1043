import { isEqual, partition, uniqBy } from 'es-toolkit';

const RANGE_OPERATORS = ['<', '<=', '>', '>='];

/** Lists the indexes that Firestore needs for `query`. One with a single field is single-field. */
function listRequiredIndexes({ collection, parent, where, orderBy }) {
  const [rangeFilters, equalityFilters] = partition(where, ([, operator]) =>
    RANGE_OPERATORS.includes(operator),
  );
  const equalityFields = equalityFilters.map(([fieldPath, operator]) =>
    operator === 'array-contains'
      ? { fieldPath, arrayConfig: 'CONTAINS' }
      : { fieldPath, order: 'ASCENDING' },
  );
  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const sortClauses = orderBy ? [orderBy, ...rangeFilters] : rangeFilters;
  const sortFields = uniqBy(sortClauses, ([fieldPath]) => fieldPath).map(([fieldPath]) => ({
    fieldPath,
    order,
  }));

  // Within one collection, Firestore merges single-field indexes for equality filters.
  const canMerge = parent !== null && sortFields.length === 0;
  const fieldLists = canMerge
    ? equalityFields.map(field => [field])
    : [[...equalityFields, ...sortFields]];
  const queryScope = parent ? 'COLLECTION' : 'COLLECTION_GROUP';
  return fieldLists.map(fields => ({ collectionGroup: collection, queryScope, fields }));
}

function hasSingleFieldIndex({ fieldOverrides }, { collectionGroup, queryScope, fields }) {
  const [{ fieldPath, ...mode }] = fields;
  const override = fieldOverrides.find(
    candidate => candidate.collectionGroup === collectionGroup && candidate.fieldPath === fieldPath,
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(index => isEqual(index, { ...mode, queryScope }));
}

/** Returns the indexes that `query` needs and `indexConfig` lacks. */
export function findMissingIndexes(indexConfig, query) {
  return listRequiredIndexes(query).filter(required =>
    required.fields.length === 1
      ? !hasSingleFieldIndex(indexConfig, required)
      : !indexConfig.indexes.some(index => isEqual(index, required)),
  );
}
