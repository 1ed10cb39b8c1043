import { formatCount } from '@tidelane/domain/formatCount';
import { countOverdue } from '@tidelane/domain/team/load';
import { spacing } from '@tidelane/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../store/useToday';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { MemberTimerLine } from '../time/MemberTimerLine';
import { AssigneeAvatar } from './AssigneeAvatar';
import { LoadBar } from './LoadBar';
import { useHeavyDayText } from './useHeavyDayText';
import type { Assignee } from './useTeam';

interface AssigneeSummaryProps {
  assignee: Assignee;
  /** The task count that fills the load bar. */
  maxTaskCount: number;
  weekHours: string | undefined;
}

/** An assignee's counts, warnings, load and running timer, as the top rows of a card. */
export function AssigneeSummary({
  assignee,
  maxTaskCount,
  weekHours,
}: AssigneeSummaryProps): ReactElement {
  const { member, name, tasks } = assignee;
  const overdueCount = countOverdue(tasks, useToday());
  const heavyDayText = useHeavyDayText(member ? tasks : []);
  const isNarrow = useIsNarrow();
  const warnings = (overdueCount > 0 || heavyDayText !== null) && (
    <View style={isNarrow ? styles.warningsBelow : styles.warningsBeside}>
      {overdueCount > 0 && <Pill label={`${overdueCount} overdue`} tone="danger" />}
      {heavyDayText !== null && <Pill label={heavyDayText} tone="warning" icon={TriangleAlert} />}
    </View>
  );

  return (
    <>
      <View style={styles.header}>
        <AssigneeAvatar assignee={assignee} />
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {member ? describeMember(tasks.length, weekHours) : describeUnassigned(tasks.length)}
          </Text>
          {isNarrow && warnings}
        </View>
        {!isNarrow && warnings}
      </View>
      {tasks.length > 0 && <LoadBar tasks={tasks} maxCount={maxTaskCount} />}
      {member && <MemberTimerLine userId={member.id} />}
    </>
  );
}

function describeMember(openCount: number, weekHours: string | undefined): string {
  return weekHours ? `${openCount} open · ${weekHours} this week` : `${openCount} open`;
}

function describeUnassigned(openCount: number): string {
  if (openCount === 0) return 'Every task has someone';
  return `${formatCount(openCount, 'task needs', 'tasks need')} someone`;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  warningsBelow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  warningsBeside: { alignItems: 'flex-end', gap: spacing.xxs, maxWidth: '40%' },
});
