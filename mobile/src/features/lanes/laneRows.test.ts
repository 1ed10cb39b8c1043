import { getColumnLayout } from '../board/layout/columnLayout';
import { findLaneAt, listLaneRanges } from './findLaneAt';
import { countCardRows, listLaneRows, listLanes, wouldHideCards } from './laneRows';
import { listPreviewColumnIndexes } from './listPreviewColumnIndexes';

const MEMBERS = [
  { id: 'ana', display_name: 'Ana' },
  { id: 'jo', display_name: 'Jo' },
];
const SHARED_TASK = { id: 'shared', assignee_ids: ['ana', 'jo'] };
const SOLO_TASK = { id: 'solo', assignee_ids: ['ana'] };
const OPTIONS = { previewColumnIndexes: [0], collapsedKeys: [], isCellExpanded: () => false };
const ROW_HEIGHT = 100;

function findLane(lanes, position) {
  const rowSpans = listLaneRows(lanes).map((_row, index) => ({
    index,
    start: index * ROW_HEIGHT,
    size: ROW_HEIGHT,
  }));
  return findLaneAt(listLaneRanges(lanes), rowSpans, position);
}

test('a task with two assignees is in both of their lanes', () => {
  expect(listLanes(MEMBERS, [[SHARED_TASK], [SOLO_TASK]], OPTIONS)).toMatchObject([
    { name: 'Ana', cells: [[SHARED_TASK], [SOLO_TASK]] },
    { name: 'Jo', cells: [[SHARED_TASK], []] },
    { name: 'Unassigned', cells: [[], []] },
  ]);
});

test("a position on a lane's header selects all of its rows of cards", () => {
  const lanes = listLanes(MEMBERS, [[SHARED_TASK, SOLO_TASK]], OPTIONS);

  expect(findLane(lanes, 50)).toEqual({ assigneeId: 'ana', start: 100, size: 200 });
});

test('a collapsed lane takes drops on its header', () => {
  const lanes = listLanes(MEMBERS, [[SHARED_TASK]], { ...OPTIONS, collapsedKeys: ['jo'] });

  expect(findLane(lanes, 250)).toEqual({ assigneeId: 'jo', start: 200, size: 100 });
});

test('a position below the last lane is in no lane', () => {
  expect(findLane(listLanes(MEMBERS, [[]], OPTIONS), 650)).toBeNull();
});

describe("a lane's preview", () => {
  function createLane(taskCounts, options = {}) {
    const columnTasks = taskCounts.map(count => Array(count).fill(SOLO_TASK));
    return listLanes(MEMBERS, columnTasks, { ...OPTIONS, ...options })[0];
  }

  test('has one row when its cards are all outside the preview columns', () => {
    expect(countCardRows(createLane([0, 5]))).toBe(1);
  });

  test('has at most three rows', () => {
    expect(countCardRows(createLane([8, 5]))).toBe(3);
  });

  test('grows to the cards of an expanded cell only', () => {
    const lane = createLane([0, 5, 40], { isCellExpanded: (_laneKey, index) => index === 1 });

    expect(countCardRows(lane)).toBe(5);
  });

  test('hides the cards past its last row', () => {
    const lane = createLane([2, 1]);

    expect([wouldHideCards(lane, 1, 2), wouldHideCards(lane, 1, 3)]).toEqual([false, true]);
  });

  test.each([
    [320, [0]],
    [820, [0, 1]],
    [1180, [0, 1, 2]],
  ])('at a width of %d follows the open columns %j', (width, expectedIndexes) => {
    const columns = ['a', 'b', 'c', 'done'].map(id => ({ id, is_done: id === 'done' }));
    const layout = getColumnLayout(columns, width);

    expect(listPreviewColumnIndexes(columns, layout)).toEqual(expectedIndexes);
  });
});
