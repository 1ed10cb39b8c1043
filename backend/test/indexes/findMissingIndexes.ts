import { isEqual, partition, uniqBy } from 'es-toolkit';

const RANGE_OPERATORS = ['<', '<=', '>', '>='];

/** Lists the indexes that Firestore needs for `query`. One with a single field is single-field. */
function listRequiredIndexes(indexConfig, { collection, parent, where, orderBy }) {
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

  const queryScope = parent ? 'COLLECTION' : 'COLLECTION_GROUP';
  const createIndex = fields => ({ collectionGroup: collection, queryScope, fields });
  const compositeIndex = createIndex([...equalityFields, ...sortFields]);

  // Within one collection, Firestore merges single-field indexes for equality filters.
  const canMerge = parent !== null && sortFields.length === 0;
  return canMerge && !hasCompositeIndex(indexConfig, compositeIndex)
    ? equalityFields.map(field => createIndex([field]))
    : [compositeIndex];
}

function hasCompositeIndex({ indexes }, required) {
  return indexes.some(index => isEqual(index, required));
}

function hasSingleFieldIndex({ fieldOverrides }, { collectionGroup, queryScope, fields }) {
  const [{ fieldPath, ...mode }] = fields;
  const overrides = fieldOverrides.filter(
    candidate => candidate.collectionGroup === collectionGroup,
  );
  const override =
    overrides.find(candidate => candidate.fieldPath === fieldPath) ??
    overrides.find(candidate => candidate.fieldPath === '*');
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(index => isEqual(index, { ...mode, queryScope }));
}

/** Returns the indexes that `query` needs and `indexConfig` lacks. */
export function findMissingIndexes(indexConfig, query) {
  return listRequiredIndexes(indexConfig, query).filter(required =>
    required.fields.length === 1
      ? !hasSingleFieldIndex(indexConfig, required)
      : !hasCompositeIndex(indexConfig, required),
  );
}
