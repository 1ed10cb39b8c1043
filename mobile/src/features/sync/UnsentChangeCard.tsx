import { isRetryable, type OutboxEntry } from '@tidelane/sync/outbox/OutboxEntry';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import { useMemberships, useSession } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { createStyles } from '../../ui/createStyles';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { describeCommand } from './describeCommand';
import { useDiscardEntries } from './useDiscardEntries';

interface UnsentChangeCardProps {
  entry: OutboxEntry;
}

/** One unsent change with its state, the reason and the text that the user typed. */
export function UnsentChangeCard({ entry }: UnsentChangeCardProps): ReactElement {
  const styles = useStyles();
  const { outbox } = useSession();
  const discardEntries = useDiscardEntries();
  const { command, error } = entry;
  const { summary, typedText, taskId } = describeCommand(command);
  const taskTitle = useDocuments(tables => tables.tasks.get(taskId ?? '')?.title);
  const membership = useMemberships()?.find(
    ({ workspace_id }) => workspace_id === command.workspace_id,
  );
  const subject = taskTitle && taskTitle !== typedText ? taskTitle : membership?.workspace_name;

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{summary}</Text>
          {subject !== undefined && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subject}
            </Text>
          )}
        </View>
        <Pill tone={error ? 'danger' : 'warning'} label={error ? 'Not saved' : 'Waiting'} />
      </View>
      {typedText !== undefined && (
        <View style={styles.typedText}>
          <Text selectable numberOfLines={error ? undefined : 3}>
            {typedText}
          </Text>
        </View>
      )}
      {error && (
        <View style={styles.row}>
          <Text variant="captionStrong" color="danger" style={styles.reason}>
            {error.message}
          </Text>
          <Button
            variant="secondary"
            size="small"
            label="Discard"
            onPress={() => discardEntries([entry])}
          />
          {isRetryable(entry) && (
            <Button size="small" label="Retry" onPress={() => outbox.retryEntry(entry)} />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  typedText: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  reason: { flexGrow: 1, flexBasis: 140 },
}));
