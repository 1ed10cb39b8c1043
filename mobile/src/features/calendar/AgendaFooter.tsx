import { spacing } from '@tidelane/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { CalendarPage } from './useCalendarPage';

interface AgendaFooterProps {
  page: CalendarPage;
  isListEmpty: boolean;
  unscheduledCount: number;
  isReadOnly: boolean;
}

/** Ends the list with what to do next, and the way to the tasks without a deadline. */
export function AgendaFooter(props: AgendaFooterProps): ReactElement {
  const { page, unscheduledCount } = props;
  const hint = getHint(props);
  return (
    <View style={styles.footer}>
      {hint !== null && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
      {!page.isUnscheduledShown && unscheduledCount > 0 && (
        <Card
          aria-label={`No deadline, ${unscheduledCount}`}
          onPress={page.showUnscheduled}
          style={styles.link}
        >
          <Text variant="bodyStrong" style={styles.linkTitle}>
            No deadline
          </Text>
          <Text variant="caption" color="muted">
            {unscheduledCount}
          </Text>
          <Icon icon={ChevronRight} />
        </Card>
      )}
    </View>
  );
}

function getHint({ page, isListEmpty, isReadOnly }: AgendaFooterProps): string | null {
  if (!isListEmpty) return isReadOnly ? null : 'Hold a card and drag it onto a day.';
  if (page.isUnscheduledShown) return 'Every open task has a deadline.';
  return isReadOnly
    ? 'Nothing is due. Choose a marked day.'
    : 'Nothing is due. Tap + to add a task.';
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  linkTitle: { flex: 1 },
});
