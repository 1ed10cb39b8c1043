import { FlashList } from '@shopify/flash-list';
import type { Task } from '@tidelane/domain/model/task';
import { getTaskRange } from '@tidelane/domain/scheduling/taskRange';
import type { TimelineItem } from '@tidelane/domain/scheduling/timelineItems';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { GRID_MAX_FONT_SCALE } from '../calendar/dayCellProps';
import type { LiftItem } from '../drag/useDrag';
import { AxisGuides } from './AxisGuides';
import { CHART_PADDING, type Axis } from './barGeometry';
import { TimelineRow } from './TimelineRow';

interface TimelineListProps {
  items: TimelineItem[];
  axis: Axis;
  isReadOnly: boolean;
  onPress(task: Task): void;
  onLift: LiftItem<Task>;
}

/** The chart's groups and rows, as a recycled list. */
export const TimelineList = memo(function TimelineList({
  items,
  ...rowProps
}: TimelineListProps): ReactElement {
  const styles = useStyles();
  const hasBars = items.some(item => item.kind === 'task' && getTaskRange(item.task) !== null);

  function renderItem({ item, index }: { item: TimelineItem; index: number }): ReactElement {
    if (item.kind === 'task') return <TimelineRow {...rowProps} task={item.task} />;
    return (
      <View style={[styles.group, index > 0 && styles.divider]}>
        <Text
          role="heading"
          variant="overline"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {item.name}
        </Text>
      </View>
    );
  }

  const emptyState = (
    <EmptyState
      icon={ChartGantt}
      title="Nothing on these days"
      message="Tasks with a start or a deadline show up here. Use the arrows to see other days."
    />
  );
  const list = (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      ListHeaderComponent={hasBars ? null : emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
  return hasBars ? <AxisGuides axis={rowProps.axis}>{list}</AxisGuides> : list;
});

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { paddingBottom: spacing.md },
  group: { marginHorizontal: CHART_PADDING, paddingTop: spacing.md },
  divider: { marginTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
