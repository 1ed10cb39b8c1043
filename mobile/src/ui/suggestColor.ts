import { palette } from '@tidelane/theme';
import { countBy, minBy } from 'es-toolkit';

/** Returns the first of the palette's colors that the fewest `items` have. */
export function suggestColor(items: readonly { color: string }[]): string {
  const countsByColor = countBy(items, item => item.color.toUpperCase());
  const leastUsed = minBy(palette, ({ hex }) => countsByColor[hex] ?? 0) ?? palette[0];
  return leastUsed.hex;
}
