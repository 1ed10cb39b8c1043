import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { ArchiveAction } from './actions/ArchiveAction';
import { AssignAction } from './actions/AssignAction';
import { CategoryAction } from './actions/CategoryAction';
import { DeadlineAction } from './actions/DeadlineAction';
import { LabelAction } from './actions/LabelAction';
import { MoveAction } from './actions/MoveAction';
import { PriorityAction } from './actions/PriorityAction';
import { endSelection } from './selectionStore';
import { useSelectedTasks } from './useSelectedTasks';

interface SelectionToolbarProps {
  projectId: string;
}

/** The number of selected cards above the actions on them, which scroll when they do not fit. */
export function SelectionToolbar({ projectId }: SelectionToolbarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tasks = useSelectedTasks(projectId);
  const actionProps = { projectId, tasks };

  return (
    <View
      role="toolbar"
      aria-label="Selected cards"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.content}>
        <View style={styles.summary}>
          <Text aria-live="polite" variant="bodyStrong" style={styles.count}>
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
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.actions}
        >
          <MoveAction {...actionProps} />
          <AssignAction {...actionProps} />
          <LabelAction {...actionProps} />
          <PriorityAction {...actionProps} />
          <CategoryAction {...actionProps} />
          <DeadlineAction {...actionProps} />
          <ArchiveAction {...actionProps} />
        </ScrollView>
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
  actions: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
