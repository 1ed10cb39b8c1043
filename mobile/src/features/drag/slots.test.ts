import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { findSlot, getItemShift, NO_INDEX } from './slots';

function createSpans(sizes) {
  return sizes.map((size, index) => ({ index, size, start: sum(sizes.slice(0, index)) }));
}

test('an empty list has one slot', () => {
  expect(findSlot([], { index: NO_INDEX, size: 80 }, 500)).toEqual({ index: 0, start: 0 });
});

test.each([
  [29, { index: 0, start: 0 }],
  [31, { index: 1, start: 60 }],
  [159, { index: 1, start: 60 }],
  [161, { index: 2, start: 260 }],
])('an item from another list at %d takes the nearest slot', (position, expected) => {
  expect(findSlot(createSpans([60, 200]), { index: NO_INDEX, size: 80 }, position)).toEqual(
    expected,
  );
});

test('an item that has not moved keeps its slot', () => {
  const spans = createSpans([60, 200, 90]);

  expect(findSlot(spans, spans[1], spans[1].start)).toEqual({ index: 1, start: 60 });
});

test('a window of rows below the lifted item accounts for the gap that it left', () => {
  const spans = createSpans(Array(500).fill(100)).slice(300, 320);

  expect(findSlot(spans, { index: 2, size: 100 }, 30_510)).toEqual({ index: 305, start: 30_500 });
});

test('the shifted items and the slot tile the list, for items of any size', () => {
  const sizesArbitrary = fc.array(fc.integer({ min: 44, max: 300 }), { minLength: 1 });
  const property = fc.property(
    sizesArbitrary,
    fc.nat(),
    fc.integer({ min: -200, max: 3000 }),
    (sizes, choice, position) => {
      const spans = createSpans(sizes);
      const lifted = spans[choice % spans.length];
      const slot = findSlot(spans, lifted, position);

      const shown = spans
        .filter(span => span !== lifted)
        .map(({ index, start, size }) => ({
          size,
          start: start + getItemShift(index, lifted, slot.index),
        }));
      shown.splice(slot.index, 0, { size: lifted.size, start: slot.start });

      expect(createSpans(shown.map(span => span.size))).toMatchObject(shown);
    },
  );

  fc.assert(property, { seed: 3 });
});
