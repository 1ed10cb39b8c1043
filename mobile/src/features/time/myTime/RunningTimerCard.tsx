import type { TimerState } from '@tidelane/domain/model/timeEntry';
import { spacing } from '@tidelane/theme';
import { compact } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocuments } from '../../../store/useDocuments';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { TimerClock } from '../TimerClock';
import { TimerTitle } from '../TimerTitle';
import { useTimerActions } from '../useTimerActions';

interface RunningTimerCardProps {
  timer: TimerState;
  /** Secondary buttons below Stop. */
  children?: ReactNode;
}

/** The running timer in large digits, with its task and Stop. */
export function RunningTimerCard({ timer, children }: RunningTimerCardProps): ReactElement {
  const { stopTimer } = useTimerActions();
  const project = useDocuments(tables => tables.projects.get(timer.project_id));
  return (
    <Card role="group" aria-label="Running timer">
      <View style={styles.summary}>
        <Pill label="Running" tone="success" icon={Timer} />
        <TimerClock startedAt={timer.started_at} variant="display" />
        <TimerTitle timer={timer} variant="bodyStrong" align="center" numberOfLines={2} />
        {project && (
          <Text variant="caption" color="muted" align="center" numberOfLines={2}>
            {compact([project.name, project.client_name]).join(' · ')}
          </Text>
        )}
      </View>
      <Button label="Stop" icon={Square} onPress={stopTimer} />
      {children ? <View style={styles.secondaryActions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xxs, marginBottom: spacing.md },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
  },
});
