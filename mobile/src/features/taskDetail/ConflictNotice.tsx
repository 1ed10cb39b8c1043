import type { Task } from '@tidelane/domain/model/task';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDayFormat } from '../../store/useDayFormat';
import { useSession } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { createStyles } from '../../ui/createStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useContentInsets } from '../../ui/useContentInsets';
import { describeConflict } from './describeConflict';
import { useConflicts } from './useConflicts';

interface ConflictNoticeProps {
  task: Task;
}

/** Keeps the user's conflicting changes above the reloaded task, to apply again or discard. */
export function ConflictNotice({ task }: ConflictNoticeProps): ReactElement | null {
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  const { documents } = useSession();
  const { formatRelativeDay } = useDayFormat();
  const { entries, reapplyChanges, discardChanges } = useConflicts(task);
  if (entries.length === 0) return null;

  const tables = documents.tables.getState();
  const lines = entries.flatMap(({ command }) =>
    describeConflict(command, tables, formatRelativeDay),
  );
  return (
    <View role="alert" aria-label="Edit conflict" style={[styles.notice, { paddingHorizontal }]}>
      <View style={styles.row}>
        <Icon icon={TriangleAlert} color="warning" />
        <Text variant="bodyStrong" color="warning">
          Updated by someone else
        </Text>
      </View>
      <ScrollView style={styles.changes} contentContainerStyle={styles.changesContent}>
        <Text variant="overline" color="muted">
          {lines.length === 1 ? 'Your change' : 'Your changes'}
        </Text>
        <Text selectable>{lines.join('\n')}</Text>
      </ScrollView>
      <View style={styles.row}>
        <Button size="small" label="Apply again" onPress={reapplyChanges} />
        <Button size="small" variant="secondary" label="Discard" onPress={discardChanges} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, tones }) => ({
  notice: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: tones.warning.background,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  changes: { flexGrow: 0, maxHeight: 140, borderRadius: radii.md, backgroundColor: colors.surface },
  changesContent: { gap: spacing.xxs, padding: spacing.md },
}));
