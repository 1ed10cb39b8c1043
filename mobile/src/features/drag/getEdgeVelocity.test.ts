import { getEdgeVelocity } from './getEdgeVelocity';

test('a finger away from the edges does not scroll', () => {
  expect(getEdgeVelocity(200, 0, 400)).toBe(0);
});

test('scrolling is faster nearer the edge', () => {
  expect(getEdgeVelocity(350, 0, 400)).toBeGreaterThan(0);
  expect(getEdgeVelocity(390, 0, 400)).toBeGreaterThan(getEdgeVelocity(350, 0, 400));
});

test('the start edge scrolls backward', () => {
  expect(getEdgeVelocity(10, 0, 400)).toBe(-getEdgeVelocity(390, 0, 400));
});

test('the speed stops growing beyond the edge', () => {
  expect(getEdgeVelocity(900, 0, 400)).toBe(getEdgeVelocity(400, 0, 400));
});
