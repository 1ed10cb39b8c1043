import type { ActionPlanRow } from '@tidelane/domain/plans/actionPlan';
import { countAnswers } from '@tidelane/domain/plans/planAnswers';
import { QUESTIONS } from '@tidelane/domain/plans/planText';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { spacing } from '@tidelane/theme';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../store/routes';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { TaskFact } from '../tasks/TaskFact';
import { useAnswerFormat } from './useAnswerFormat';

/** The summary of one plan. It opens the whole plan. */
export function ActionPlanCard({ task, answers }: ActionPlanRow): ReactElement {
  const navigation = useAppNavigation();
  const texts = useAnswerFormat()(answers);
  const answerCount = countAnswers(answers);
  const summary = texts.what === '' || texts.what === task.title ? texts.why : texts.what;

  return (
    <Card
      onPress={() => navigation.navigate('Plan', { projectId: task.project_id, taskId: task.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {task.title}
        </Text>
        <View style={styles.pills}>
          {!isOpen(task) && <Pill tone="success" icon={Check} label="Done" />}
          <Pill
            tone={answerCount === QUESTIONS.length ? 'brand' : 'neutral'}
            label={`${answerCount} of ${QUESTIONS.length}`}
          />
        </View>
      </View>
      {summary !== '' && (
        <Text color="muted" numberOfLines={2}>
          {summary}
        </Text>
      )}
      <View style={styles.facts}>
        {texts.when !== '' && <TaskFact icon={Calendar} text={texts.when} />}
        {texts.who_id !== '' && <TaskFact icon={User} text={texts.who_id} />}
        {texts.how_much !== '' && (
          <Text variant="bodyStrong" style={styles.amount}>
            {texts.how_much}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.xs },
  title: { flexGrow: 1, flexBasis: '55%' },
  pills: { flexDirection: 'row', gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  amount: { marginLeft: 'auto' },
});
