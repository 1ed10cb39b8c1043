import fc from 'fast-check';
import { findExcerpt, splitByMatches } from './highlights';

describe('splitByMatches', () => {
  test('marks the whole word that contains a term', () => {
    expect(splitByMatches('Plano de Ação anual', ['aca'])).toEqual([
      { text: 'Plano de ', isMatch: false },
      { text: 'Ação', isMatch: true },
      { text: ' anual', isMatch: false },
    ]);
  });

  test('preserves any text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), text => {
      const segments = splitByMatches(text, ['a']);
      expect(segments.map(segment => segment.text).join('')).toBe(text);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('findExcerpt', () => {
  test('starts four words before the first match', () => {
    expect(findExcerpt('Um dois três quatro cinco\nseis Ação fim', ['acao'])).toBe(
      '…três quatro cinco seis Ação fim',
    );
  });

  test('returns null without a match', () => {
    expect(findExcerpt('Um dois', ['acao'])).toBeNull();
  });
});
