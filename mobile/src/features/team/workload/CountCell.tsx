import { formatCount } from '@tidelane/domain/formatCount';
import { HEAVY_TASK_COUNT, type WorkloadCell } from '@tidelane/domain/team/workload';
import { mixColors, type Theme } from '@tidelane/theme';
import { clamp } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../ui/createStyles';
import type { TextColor } from '../../../ui/getTextColor';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useTheme } from '../../../ui/useTheme';
import { GRID_MAX_FONT_SCALE } from './useGridLayout';
import type { GridColumn } from './useWorkloadColumns';

/** The accent's share in the darkest cell, on which text still has a contrast of 4.5:1. */
const MAX_ACCENT_WEIGHT = 0.52;
const MIN_ACCENT_WEIGHT = 0.13;
const DARKEST_DAY_COUNT = HEAVY_TASK_COUNT - 1;
const DARKEST_WEEK_COUNT = 10;

interface CountCellProps {
  assigneeName: string;
  column: GridColumn;
  cell: WorkloadCell;
  isExpanded: boolean;
  onPress(): void;
}

/** The number of one person's tasks in one column. It darkens with the count. */
export function CountCell({
  assigneeName,
  column,
  cell,
  isExpanded,
  onPress,
}: CountCellProps): ReactElement {
  const styles = useStyles();
  const { backgroundColor, textColor } = getCellColors(useTheme(), column, cell);
  const taskCount = cell.tasks.length;
  if (taskCount === 0) return <View style={styles.cell} />;

  const description = `${formatCount(taskCount, 'task')}${cell.isHeavy ? ', heavy' : ''}`;
  return (
    <Touchable
      aria-label={`${assigneeName}, ${column.name}: ${description}`}
      aria-expanded={isExpanded}
      haptic="selection"
      onPress={() => onPress()}
      style={[styles.cell, { backgroundColor }, isExpanded && styles.expanded]}
    >
      <Text
        variant="bodyStrong"
        color={textColor}
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {taskCount}
      </Text>
      {cell.isHeavy && <Icon icon={TriangleAlert} size="xs" color="warning" />}
    </Touchable>
  );
}

function getCellColors(
  { colors, tones }: Theme,
  { kind }: GridColumn,
  { tasks, isHeavy }: WorkloadCell,
): { backgroundColor: string; textColor: TextColor } {
  if (kind === 'overdue') return { backgroundColor: tones.danger.background, textColor: 'danger' };
  if (isHeavy) return { backgroundColor: tones.warning.background, textColor: 'warning' };
  const darkestCount = kind === 'week' ? DARKEST_WEEK_COUNT : DARKEST_DAY_COUNT;
  const weight = clamp(
    (MAX_ACCENT_WEIGHT * tasks.length) / darkestCount,
    MIN_ACCENT_WEIGHT,
    MAX_ACCENT_WEIGHT,
  );
  return {
    backgroundColor: mixColors(colors.accent, colors.surface, weight),
    textColor: 'default',
  };
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  // The border in the card's color is the gap between cells, so that it is part of the target.
  cell: {
    flex: 1,
    // Yoga adds `minWidth` to a cell's share, so buttons would be wider than empty cells.
    minWidth: 0,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  expanded: { borderColor: colors.text },
}));
