import { isOpen } from '@tidelane/domain/tasks/progress';
import { countOverdue } from '@tidelane/domain/team/load';
import { fonts, spacing } from '@tidelane/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useToday } from '../../store/useToday';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { AssigneeAvatar } from '../team/AssigneeAvatar';
import { useLaneActions } from './laneContext';
import type { Lane } from './laneRows';

interface LaneHeaderProps {
  lane: Lane;
  width: number;
  /** The columns' offset, which the header follows in order to stay in view. */
  scrollOffset: DerivedValue<number>;
}

/** A lane's person and counts. A tap collapses or expands the lane. */
export function LaneHeader({ lane, width, scrollOffset }: LaneHeaderProps): ReactElement {
  const { toggleCollapsed } = useLaneActions();
  const { assigneeId, member, name, isCollapsed } = lane;
  const tasks = lane.cells.flat().filter(isOpen);
  const overdueCount = countOverdue(tasks, useToday());
  const summary = `${tasks.length} open${overdueCount > 0 ? ` · ${overdueCount} overdue` : ''}`;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset.get() }],
  }));

  return (
    <Animated.View style={[{ width }, animatedStyle]}>
      <Touchable
        aria-expanded={!isCollapsed}
        onPress={() => toggleCollapsed(lane.key)}
        style={styles.header}
      >
        <AssigneeAvatar assignee={{ id: assigneeId, member, name, tasks }} size="small" />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5} style={styles.summary}>
          {summary}
        </Text>
        <Icon icon={isCollapsed ? ChevronDown : ChevronUp} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  name: { flexShrink: 1, fontFamily: fonts.bold },
  summary: { flexGrow: 1, flexShrink: 0 },
});
