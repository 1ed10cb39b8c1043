import { queryTaskActivity } from '@tidelane/domain/activity/activityQueries';
import { spacing } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useIsOnline } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { LoadingState } from '../shell/LoadingState';
import type { TaskSectionProps } from '../tasks/taskProps';
import { ActivityRow } from './ActivityRow';
import { describeChange, isTextChange } from './describeChange';
import { TextChange } from './TextChange';
import { useValueFormatter } from './useValueFormatter';

const PAGE_SIZE = 20;

/** Who changed what in a task, and when: newest first, in pages, ending with its creation. */
export function ActivitySection({ task }: TaskSectionProps): ReactElement {
  const formatValue = useValueFormatter();
  const isOnline = useIsOnline();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // One extra document shows whether there is another page.
  const { documents, status } = useLiveQuery({ ...queryTaskActivity(task), limit: rowCount + 1 });
  const hasNextPage = documents.length > rowCount;
  const isLoading = status === 'loading';

  return (
    <Card style={styles.stack}>
      <SectionHeader title="Activity" />
      <View role="list" aria-label="Activity" style={styles.stack}>
        {documents.slice(0, rowCount).map(({ id, actor_id, created_at, changes }) => (
          <ActivityRow
            key={id}
            actorId={actor_id}
            time={created_at}
            text={changes.map(change => describeChange(change, formatValue)).join(' and ')}
          >
            {changes.filter(isTextChange).map(change => (
              <TextChange key={change.field} change={change} />
            ))}
          </ActivityRow>
        ))}
        {!isLoading && !hasNextPage && (
          <ActivityRow actorId={task.created_by} time={task.created_at} text="created this task" />
        )}
      </View>
      {isLoading && <LoadingState rowCount={2} />}
      {hasNextPage && (
        <Button
          variant="tinted"
          size="small"
          label="Show older activity"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {!isOnline && !isLoading && (
        <Text variant="caption" color="muted">
          Some changes may be missing until you are back online.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
