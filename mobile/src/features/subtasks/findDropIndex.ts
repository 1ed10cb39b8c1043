/**
 * Returns the index that the row at `startIndex` takes after moving by `translation` points. It
 * passes a row once it has covered half of that row's height.
 */
export function findDropIndex(heights: number[], startIndex: number, translation: number): number {
  'worklet';
  const step = translation < 0 ? -1 : 1;
  let remainingDistance = Math.abs(translation);
  let index = startIndex;
  for (;;) {
    const nextHeight = heights[index + step];
    if (nextHeight === undefined || remainingDistance <= nextHeight / 2) return index;
    remainingDistance -= nextHeight;
    index += step;
  }
}
