import {
  areFiltersEqual,
  countFilterValues,
  EMPTY_FILTER,
  NONE_ID,
  removeUnknownIds,
  taskFilterSchema,
  type TaskFilter,
} from './taskFilter';

const FILTER: TaskFilter = {
  assignee_ids: ['ana', 'former', NONE_ID],
  label_ids: ['copy', 'deleted'],
  category_ids: ['deleted'],
  priorities: ['urgent', 'low'],
  due: { kind: ['today'], from: '2031-07-01', to: '2031-07-31' },
};

test('removeUnknownIds drops deleted members, labels and categories', () => {
  const references = {
    members: new Map([['ana', {}]]),
    labels: new Map([['copy', {}]]),
    categories: new Map(),
  };

  expect(removeUnknownIds(FILTER, references)).toEqual({
    ...FILTER,
    assignee_ids: ['ana', NONE_ID],
    label_ids: ['copy'],
    category_ids: [],
  });
});

test('countFilterValues counts a range as one value', () => {
  expect(countFilterValues({ ...EMPTY_FILTER, due: FILTER.due })).toBe(2);
});

describe('areFiltersEqual', () => {
  test('ignores the order of values', () => {
    expect(areFiltersEqual(FILTER, { ...FILTER, priorities: ['low', 'urgent'] })).toBe(true);
  });

  test.each([{ label_ids: ['copy'] }, { due: { ...FILTER.due, to: null } }])(
    'detects the difference %j',
    difference => {
      expect(areFiltersEqual(FILTER, { ...FILTER, ...difference })).toBe(false);
    },
  );
});

describe('taskFilterSchema', () => {
  test('parses a null due as no deadline filter', () => {
    expect(taskFilterSchema.parse({ ...EMPTY_FILTER, due: null })).toEqual(EMPTY_FILTER);
  });

  test.each([
    { priorities: ['critical'] },
    { label_ids: [7] },
    { due: { ...FILTER.due, to: 'soon' } },
    { due: { ...FILTER.due, to: '2031-06-30' } },
  ])('rejects %j', fields => {
    expect(taskFilterSchema.safeParse({ ...FILTER, ...fields }).success).toBe(false);
  });
});
