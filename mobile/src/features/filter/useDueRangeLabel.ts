import type { DueRange } from '@tidelane/domain/filter/taskFilter';
import { useDayFormat } from '../../store/useDayFormat';

/** Returns the chip text of a range of deadlines, or null when both of its ends are open. */
export function useDueRangeLabel({ from, to }: DueRange): string | null {
  const { formatRelativeDay } = useDayFormat();
  if (from && to) return `${formatRelativeDay(from)} – ${formatRelativeDay(to)}`;
  if (from) return `${formatRelativeDay(from)} or later`;
  return to ? `${formatRelativeDay(to)} or earlier` : null;
}
