import type { Task } from '@tidelane/domain/model/task';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { useOpenTask } from '../tasks/useOpenTask';
import { DeadlineButton } from './DeadlineButton';

interface TaskRowProps {
  task: Task;
  /** Follows the priority, such as the name of the task's project. */
  caption?: string;
  /** Controls at the start and the end of the row. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A task in a list. The row opens the task, and its deadline reschedules it. */
export function TaskRow({ task, caption, leading, trailing }: TaskRowProps): ReactElement {
  const styles = useStyles();
  const openTask = useOpenTask();
  const priority = PRIORITY_STYLES[task.priority];
  const isNarrow = useIsNarrow();
  const captionText = caption ? (
    <Text variant="caption" color="muted" numberOfLines={1} style={styles.caption}>
      {caption}
    </Text>
  ) : null;

  return (
    <View style={styles.row}>
      {/* The button lies behind the content, because a button must not contain other controls. */}
      <Touchable
        aria-label={compact([task.title, `${priority.label} priority`, caption]).join(', ')}
        onPress={() => openTask(task)}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
      />
      <View style={styles.slot}>{leading}</View>
      <View style={styles.content}>
        <View aria-hidden style={styles.title}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {task.title}
          </Text>
          {isNarrow && captionText}
        </View>
        <View style={[styles.details, isNarrow && styles.wrappedDetails]}>
          <View aria-hidden style={[styles.facts, !isNarrow && styles.flexibleFacts]}>
            <Pill {...priority} />
            {!isNarrow && captionText}
          </View>
          <DeadlineButton task={task} />
        </View>
      </View>
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xxs },
  pressed: { borderRadius: radii.card, backgroundColor: tones.neutral.background },
  slot: { minWidth: 14, pointerEvents: 'box-none' },
  content: { flex: 1, paddingTop: spacing.md, pointerEvents: 'box-none' },
  // The details line is as tall as a touch target, which is more than its text needs.
  title: { marginBottom: -6, pointerEvents: 'none' },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  wrappedDetails: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
  },
  flexibleFacts: { flex: 1 },
  facts: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  caption: { flexShrink: 1 },
}));
