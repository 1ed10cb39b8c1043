import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { useToastClearance } from '../../ui/useToastClearance';
import { ArchiveAction } from './actions/ArchiveAction';
import { AssignAction } from './actions/AssignAction';
import { CategoryAction } from './actions/CategoryAction';
import { DeadlineAction } from './actions/DeadlineAction';
import { LabelAction } from './actions/LabelAction';
import { MoveAction } from './actions/MoveAction';
import { PriorityAction } from './actions/PriorityAction';
import { endSelection } from './selectionStore';
import { useSelectedTasks } from './useSelectedTasks';

const ACTIONS = [
  MoveAction,
  AssignAction,
  LabelAction,
  PriorityAction,
  CategoryAction,
  DeadlineAction,
  ArchiveAction,
];

interface SelectionToolbarProps {
  projectId: string;
}

/** The number of selected cards above the actions on them, which take two rows when narrow. */
export function SelectionToolbar({ projectId }: SelectionToolbarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tasks = useSelectedTasks(projectId);
  const isNarrow = useIsNarrow();
  const handleLayout = useToastClearance();

  return (
    <View
      role="toolbar"
      aria-label="Selected cards"
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.content}>
        <View style={styles.summary}>
          <Text
            aria-live="polite"
            variant="bodyStrong"
            maxFontSizeMultiplier={1.5}
            style={styles.count}
          >
            {tasks.length > 0 ? `${tasks.length} selected` : 'Tap cards to select them'}
          </Text>
          <Button
            label="Done"
            aria-label="Done selecting"
            variant="ghost"
            size="small"
            onPress={endSelection}
          />
        </View>
        <View style={[styles.actions, isNarrow && styles.wrappedActions]}>
          {ACTIONS.map((Action, index) => (
            <View key={index} style={isNarrow ? styles.wrappedAction : styles.action}>
              <Action projectId={projectId} tasks={tasks} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes, spacing }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { width: '100%', maxWidth: sizes.sheetMaxWidth },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  count: { flex: 1 },
  actions: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  action: { flexGrow: 1 },
  wrappedActions: { flexWrap: 'wrap' },
  wrappedAction: { width: '25%' },
}));
