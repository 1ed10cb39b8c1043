import { BOARD_PADDING, getColumnLayout, getRevealOffset, getSnapOffset } from './columnLayout';

const COLUMNS = ['a', 'b', 'c', 'd'].map(id => ({ id }));

test("the columns fill a tablet's width", () => {
  const { contentWidth } = getColumnLayout(COLUMNS, 1180, {
    hasAddButton: true,
    collapsedIds: ['b'],
  });

  expect(contentWidth).toBeLessThanOrEqual(1180);
  expect(contentWidth).toBeGreaterThan(1180 - COLUMNS.length);
});

test.each([320, 390, 430])('a phone of width %d shows part of the next column', width => {
  const [, second] = getColumnLayout(COLUMNS, width).spans;

  expect(width - second.start).toBeGreaterThan(40);
});

test('a board whose columns are all collapsed has a finite width', () => {
  expect(getColumnLayout(COLUMNS, 390, { collapsedIds: ['a', 'b', 'c', 'd'] }).contentWidth).toBe(
    246,
  );
});

test('a column snaps to the left edge', () => {
  const layout = getColumnLayout(COLUMNS, 390);

  expect(getSnapOffset(layout, layout.spans[1])).toBe(layout.spans[1].start - BOARD_PADDING);
});

test('the last column snaps to the end of the content', () => {
  const layout = getColumnLayout(COLUMNS, 390);

  expect(getSnapOffset(layout, layout.spans[3])).toBe(layout.contentWidth - 390);
});

test('revealing a visible column does not scroll', () => {
  const layout = getColumnLayout(COLUMNS, 820);

  expect(getRevealOffset(layout, layout.spans[1], 100)).toBe(100);
});
