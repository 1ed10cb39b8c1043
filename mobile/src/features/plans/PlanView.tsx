import { countAnswers } from '@tidelane/domain/plans/planAnswers';
import { QUESTIONS } from '@tidelane/domain/plans/planText';
import { spacing } from '@tidelane/theme';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../store/useSession';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { SkeletonList } from '../../ui/SkeletonList';
import { Text } from '../../ui/Text';
import { AnswerList } from './AnswerList';
import type { PlanState } from './usePlan';

interface PlanViewProps extends PlanState {
  /** Undefined for a read-only plan. */
  onEdit?(): void;
}

const EMPTY_TEXTS = {
  title: 'No plan yet',
  message: 'A 5W2H plan answers what, why, where, when, who, how and how much.',
};

const OFFLINE_TEXTS = {
  title: 'No plan on this device',
  message: 'If this task has one, it will load when you are back online.',
};

/** The reading view of a plan, or its loading or empty state. */
export function PlanView({ answers, isLoaded, onEdit }: PlanViewProps): ReactElement {
  const isOnline = useIsOnline();
  const answerCount = countAnswers(answers);
  if (!isLoaded && isOnline) return <SkeletonList rowCount={3} />;
  if (answerCount === 0) {
    return (
      <Card padding="none">
        <EmptyState
          icon={ClipboardList}
          {...(isLoaded ? EMPTY_TEXTS : OFFLINE_TEXTS)}
          action={onEdit && { label: 'Write the plan', onPress: onEdit }}
        />
      </Card>
    );
  }
  return (
    <>
      <View style={styles.progress}>
        <ProgressBar
          label="Questions answered"
          progress={answerCount / QUESTIONS.length}
          style={styles.bar}
        />
        <Text variant="caption" color="muted">
          <Text variant="captionStrong" color="muted">
            {answerCount} of {QUESTIONS.length}
          </Text>{' '}
          answered
        </Text>
      </View>
      <AnswerList answers={answers} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
