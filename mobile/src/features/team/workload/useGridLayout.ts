import { sizes, spacing } from '@tidelane/theme';
import { clamp } from 'es-toolkit';
import { useContext } from 'react';
import { ContentWidthContext, useContentInsets } from '../../../ui/useContentInsets';
import { useLayout } from '../../../ui/useLayout';

/** On a phone each name is above its cells, so there is no name column. */
const PHONE_METRICS = { nameWidth: 0, padding: spacing.md };
const TABLET_METRICS = { nameWidth: 180, padding: spacing.lg };
const CARD_BORDER_WIDTH = 1;
/** The columns for overdue and undated tasks. */
const FIXED_COLUMN_COUNT = 2;
const MAX_PERIOD_COUNT = 14;

/** Cells have a fixed width, so their text scales less than the rest. */
export const GRID_MAX_FONT_SCALE = 1.3;

interface GridLayout {
  nameWidth: number;
  /** Between the card's border and its content. */
  padding: number;
  /** The number of days or weeks that fit, with each cell a full touch target. */
  periodCount: number;
}

export function useGridLayout(): GridLayout {
  const { nameWidth, padding } = useLayout().isTablet ? TABLET_METRICS : PHONE_METRICS;
  const sideInset = useContentInsets('wide').paddingHorizontal + CARD_BORDER_WIDTH + padding;
  const cellsWidth = useContext(ContentWidthContext) - 2 * sideInset - nameWidth;
  const columnCount = Math.floor(cellsWidth / sizes.touchTarget);
  return {
    nameWidth,
    padding,
    periodCount: clamp(columnCount - FIXED_COLUMN_COUNT, 1, MAX_PERIOD_COUNT),
  };
}
