import { formatCount } from '@tidelane/domain/formatCount';
import type { WorkloadCell } from '@tidelane/domain/team/workload';
import { spacing } from '@tidelane/theme';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../ui/CardSegment';
import { IconButton } from '../../../ui/IconButton';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { GRID_MAX_FONT_SCALE } from './useGridLayout';

interface CellTitleProps {
  title: string;
  cell: WorkloadCell;
  onCollapse(): void;
}

/** The heading above the tasks of the expanded cell. */
export function CellTitle({ title, cell, onCollapse }: CellTitleProps): ReactElement {
  const countText = formatCount(cell.tasks.length, 'task');
  return (
    <CardSegment style={styles.row}>
      <Text
        role="heading"
        variant="bodyStrong"
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {cell.isHeavy ? (
        <Pill label={`Heavy: ${countText}`} tone="warning" />
      ) : (
        <Pill label={countText} />
      )}
      <IconButton
        icon={ChevronUp}
        label="Hide tasks"
        color="muted"
        size="md"
        onPress={onCollapse}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
