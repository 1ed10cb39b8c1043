import { palette } from '@tidelane/theme';
import { suggestColor } from './suggestColor';

test('suggests the first color that no label has', () => {
  const labels = [{ color: palette[0].hex.toLowerCase() }, { color: palette[2].hex }];
  expect(suggestColor(labels)).toBe(palette[1].hex);
});
