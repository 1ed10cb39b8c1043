import { getDayOfMonth } from '@tidelane/domain/days';
import type { ReactElement } from 'react';
import type { TextColor } from '../../ui/getTextColor';
import { Text } from '../../ui/Text';
import { GRID_MAX_FONT_SCALE, type DayCellProps } from './dayCellProps';

/** The day of the month in a grid cell. A selected one needs a `brand` background. */
export function DayNumber(cell: DayCellProps): ReactElement {
  return (
    <Text
      variant={cell.isSelected || cell.isToday ? 'bodyStrong' : 'body'}
      color={getNumberColor(cell)}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
    >
      {getDayOfMonth(cell.day)}
    </Text>
  );
}

function getNumberColor({ isSelected, isToday, isInPeriod }: DayCellProps): TextColor {
  if (isSelected) return 'onBrand';
  if (isToday) return 'brand';
  return isInPeriod ? 'default' : 'muted';
}
