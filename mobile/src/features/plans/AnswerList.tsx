import type { PlanAnswers } from '@tidelane/domain/plans/planAnswers';
import { QUESTION_LABELS, QUESTIONS, type Question } from '@tidelane/domain/plans/planText';
import Calendar from 'lucide-react-native/icons/calendar';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { createStyles } from '../../ui/createStyles';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { LinkedText } from '../../ui/LinkedText';
import { Text } from '../../ui/Text';
import { useAnswerFormat } from './useAnswerFormat';

const ICONS: Record<Question, IconComponent> = {
  what: Target,
  why: Lightbulb,
  where: MapPin,
  when: Calendar,
  who_id: User,
  how: Route,
  how_much: Wallet,
};

interface AnswerListProps {
  answers: PlanAnswers;
}

/** The seven questions with their answers. */
export function AnswerList({ answers }: AnswerListProps): ReactElement {
  const styles = useStyles();
  const texts = useAnswerFormat()(answers);
  return (
    <Card padding="rows">
      {QUESTIONS.map((question, index) => (
        <View
          key={question}
          role="group"
          aria-label={QUESTION_LABELS[question]}
          style={[styles.row, index > 0 && styles.divided]}
        >
          <IconTile icon={ICONS[question]} tone={texts[question] ? 'brand' : 'neutral'} />
          <View style={styles.texts}>
            <Text variant="overline" color="muted">
              {QUESTION_LABELS[question]}
            </Text>
            {texts[question] ? (
              <LinkedText selectable variant={question === 'how_much' ? 'bodyStrong' : 'body'}>
                {texts[question]}
              </LinkedText>
            ) : (
              <Text color="muted">Not answered yet</Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  texts: { flex: 1, gap: spacing.xxs },
}));
