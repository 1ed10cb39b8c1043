import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import { TimerPill } from './TimerPill';
import { selectUserRunningEntry } from './timerSelectors';
import { TimerTitle } from './TimerTitle';

interface MemberTimerLineProps {
  userId: string;
}

/** What a member is timing now, for Team. Renders nothing when no timer runs. */
export function MemberTimerLine({ userId }: MemberTimerLineProps): ReactElement | null {
  const entry = useDocuments(tables => selectUserRunningEntry(tables, userId));
  if (!entry) return null;
  return (
    <View style={styles.line}>
      <TimerPill startedAt={entry.started_at} />
      <TimerTitle timer={entry} variant="caption" numberOfLines={1} style={styles.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
