import { computeProgress } from '@tidelane/domain/tasks/progress';
import { spacing } from '@tidelane/theme';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectProjectTasks } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

const MAX_FONT_SCALE = 1.5;

interface BoardProgressProps {
  projectId: string;
}

/** Done cards out of all cards. The board's filter does not change it. */
export function BoardProgress({ projectId }: BoardProgressProps): ReactElement {
  const tasks = useDocuments(tables => selectProjectTasks(tables, projectId));
  const { doneCount, totalCount, fraction } = useMemo(() => computeProgress(tasks), [tasks]);
  return (
    <View style={styles.row}>
      <ProgressBar progress={fraction} label="Board progress" style={styles.bar} />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        <Text variant="captionStrong" color="muted">{`${doneCount} of ${totalCount}`}</Text> done
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
