import { findLaneAt, listLaneRanges } from './findLaneAt';
import { listLaneRows, listLanes } from './laneRows';

const MEMBERS = [
  { id: 'ana', display_name: 'Ana' },
  { id: 'jo', display_name: 'Jo' },
];
const SHARED_TASK = { id: 'shared', assignee_ids: ['ana', 'jo'] };
const SOLO_TASK = { id: 'solo', assignee_ids: ['ana'] };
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
  expect(listLanes(MEMBERS, [[SHARED_TASK], [SOLO_TASK]], [])).toMatchObject([
    { name: 'Ana', cells: [[SHARED_TASK], [SOLO_TASK]] },
    { name: 'Jo', cells: [[SHARED_TASK], []] },
    { name: 'Unassigned', cells: [[], []] },
  ]);
});

test("a position on a lane's header selects all of its rows of cards", () => {
  const lanes = listLanes(MEMBERS, [[SHARED_TASK, SOLO_TASK]], []);

  expect(findLane(lanes, 50)).toEqual({ assigneeId: 'ana', start: 100, size: 200 });
});

test('a collapsed lane takes drops on its header', () => {
  const lanes = listLanes(MEMBERS, [[SHARED_TASK]], ['jo']);

  expect(findLane(lanes, 250)).toEqual({ assigneeId: 'jo', start: 200, size: 100 });
});

test('a position below the last lane is in no lane', () => {
  expect(findLane(listLanes(MEMBERS, [[]], []), 650)).toBeNull();
});
