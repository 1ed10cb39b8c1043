import { formatCount } from '@tidelane/domain/formatCount';
import type { Task } from '@tidelane/domain/model/task';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { getHandOverVerb, HandOverSelect } from './HandOverSelect';
import type { Assignee } from './useTeam';

interface HandOverBarProps {
  assignee: Assignee;
  selectedTasks: Task[];
  onClearSelection(): void;
}

/** Hands over the selected tasks or, while none is selected, all of the assignee's. */
export function HandOverBar({
  assignee,
  selectedTasks,
  onClearSelection,
}: HandOverBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSelection = selectedTasks.length > 0;
  const subject = hasSelection ? formatCount(selectedTasks.length, 'task') : 'all';
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.row}>
        {hasSelection ? (
          <Button label="Clear selection" variant="ghost" onPress={onClearSelection} />
        ) : (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} style={styles.hint}>
            Or select some tasks
          </Text>
        )}
        <HandOverSelect
          tasks={hasSelection ? selectedTasks : assignee.tasks}
          sourceId={assignee.id}
          onHandedOver={onClearSelection}
          renderTrigger={openList => (
            <Button label={`${getHandOverVerb(assignee.id)} ${subject}`} onPress={openList} />
          )}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  hint: { flex: 1 },
}));
