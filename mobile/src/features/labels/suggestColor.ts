import type { Label } from '@tidelane/domain/model/label';
import { palette } from '@tidelane/theme';
import { countBy, minBy } from 'es-toolkit';

/** Returns the first of the palette's colors that the fewest `labels` have. */
export function suggestColor(labels: readonly Pick<Label, 'color'>[]): string {
  const countsByColor = countBy(labels, label => label.color.toUpperCase());
  const leastUsed = minBy(palette, ({ hex }) => countsByColor[hex] ?? 0) ?? palette[0];
  return leastUsed.hex;
}
