import { isOverdue } from '@tidelane/domain/tasks/progress';
import { spacing } from '@tidelane/theme';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../store/useToday';
import { Icon } from '../../ui/Icon';
import { FieldRow } from '../tasks/FieldRow';
import type { TaskSectionProps } from '../tasks/taskProps';
import { DateButton } from './DateButton';

/** The Dates row of the field card: the start, then the deadline. */
export function DatesRow(props: TaskSectionProps): ReactElement {
  const isLate = isOverdue(props.task, useToday());
  return (
    <FieldRow icon={isLate ? CalendarX : Calendar} label="Dates">
      <View style={styles.dates}>
        <DateButton
          {...props}
          field="start_date"
          label="Start"
          trailing={<Icon icon={ArrowRight} size="xs" color="muted" />}
        />
        <DateButton {...props} field="due_date" label="Deadline" isLate={isLate} />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  dates: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
