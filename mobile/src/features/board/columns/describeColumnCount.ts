import { formatCount } from '@tidelane/domain/formatCount';
import { compact } from 'es-toolkit';

export interface ColumnCountDescription {
  text: string;
  /** What a screen reader says. */
  label: string;
  /** Set at the WIP limit and over it. */
  tone: 'warning' | 'danger' | null;
}

/** `matchCount` is null without a filter. The WIP limit always applies to `totalCount`. */
export function describeColumnCount(
  wipLimit: number | null,
  totalCount: number,
  matchCount: number | null,
): ColumnCountDescription {
  const matchPrefix = matchCount === null ? '' : `${matchCount} of `;
  const tone = getLimitTone(totalCount, wipLimit);
  const limitPrefix = tone ? { warning: 'at the', danger: 'over the' }[tone] : 'under the';
  return {
    text: compact([`${matchPrefix}${totalCount}`, wipLimit]).join(' / '),
    label: compact([
      matchPrefix + formatCount(totalCount, 'card'),
      wipLimit && `${limitPrefix} limit of ${wipLimit}`,
    ]).join(', '),
    tone,
  };
}

function getLimitTone(totalCount: number, wipLimit: number | null): ColumnCountDescription['tone'] {
  if (wipLimit === null || totalCount < wipLimit) return null;
  return totalCount === wipLimit ? 'warning' : 'danger';
}
