import { createAxis, findBarPart, getBarEdges, getBarFrame, moveBarEdges } from './barGeometry';

const axis = createAxis({ from: '2027-05-10', to: '2027-05-16' }, 374);

test('a bar covers its first and its last day', () => {
  const edges = getBarEdges({ from: '2027-05-11', to: '2027-05-13' }, axis);
  expect(edges).toEqual({ left: 50, right: 200 });
});

test('a bar of many years is drawn only slightly wider than the chart', () => {
  const edges = getBarEdges({ from: '2000-01-01', to: '2099-01-01' }, axis);
  expect(getBarFrame(edges, axis)).toEqual({ left: -24, width: 398 });
});

test('a dragged end stops one day from the other', () => {
  expect(moveBarEdges({ left: 50, right: 200 }, 'end', -300, axis)).toEqual({
    left: 50,
    right: 100,
  });
});

test.each([
  [35, 'start'],
  [60, 'start'],
  [125, 'both'],
  [190, 'end'],
  [215, 'end'],
  [300, 'both'],
])('a press at %i on a bar from 50 to 200 drags %s', (x, expected) => {
  expect(findBarPart({ left: 50, right: 200 }, x)).toBe(expected);
});

test('a press at the edge of a very short bar moves both dates', () => {
  expect(findBarPart({ left: 50, right: 70 }, 69)).toBe('both');
});
