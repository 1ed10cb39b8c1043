import type { Task } from '@tidelane/domain/model/task';
import { hasBothDates } from '@tidelane/domain/scheduling/taskRange';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { radii, spacing } from '@tidelane/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/useTheme';
import { getTaskTone } from '../calendar/getTaskTone';
import { MemberAvatars } from '../tasks/MemberAvatars';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { getBarFrame, type Axis, type BarEdges } from './barGeometry';

const MIN_WIDTH_FOR_ICON = 40;
const AVATAR_SIZE = 22;
/** Three avatars and the count of the rest. */
const MAX_AVATAR_SLOT_COUNT = 4;

interface TaskBarProps {
  task: Task;
  edges: BarEdges;
  axis: Axis;
  hasHandles: boolean;
}

/** Fills its parent with a bar in the task's priority. A task with one date is a diamond. */
export function TaskBar({ task, edges, axis, hasHandles }: TaskBarProps): ReactElement {
  const tone = getTaskTone(task);
  const { background, solid } = useTheme().tones[tone];
  if (!hasBothDates(task)) {
    return <View testID="timeline-marker" style={[styles.marker, { backgroundColor: solid }]} />;
  }

  // The content stays within the days of the axis when the bar continues beyond them.
  const { left, width } = getBarFrame(edges, axis);
  const marginLeft = Math.max(0, -left);
  const marginRight = Math.max(0, left + width - axis.width);
  const spareWidth = width - marginLeft - marginRight - MIN_WIDTH_FOR_ICON;
  const avatarsWidth = AVATAR_SIZE * Math.min(task.assignee_ids.length, MAX_AVATAR_SLOT_COUNT);

  return (
    <View testID="timeline-bar" style={[styles.bar, { backgroundColor: background }]}>
      {spareWidth >= 0 && (
        <View style={[styles.content, { marginLeft, marginRight }]}>
          <Icon
            icon={isOpen(task) ? PRIORITY_STYLES[task.priority].icon : Check}
            size="sm"
            color={tone}
          />
          {spareWidth >= avatarsWidth && (
            <MemberAvatars userIds={task.assignee_ids} size={AVATAR_SIZE} />
          )}
        </View>
      )}
      {hasHandles && (
        <>
          <View style={[styles.handle, styles.startHandle, { backgroundColor: solid }]} />
          <View style={[styles.handle, styles.endHandle, { backgroundColor: solid }]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'center', borderRadius: 10, overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
  },
  handle: { position: 'absolute', width: 2, height: 12, borderRadius: radii.pill, opacity: 0.6 },
  startHandle: { left: spacing.xs },
  endHandle: { right: spacing.xs },
  marker: {
    alignSelf: 'center',
    width: 16,
    height: 16,
    marginVertical: 'auto',
    borderRadius: spacing.xs,
    transform: [{ rotate: '45deg' }],
  },
});
