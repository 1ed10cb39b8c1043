import { findDateError } from '@tidelane/domain/tasks/taskFields';
import { spacing } from '@tidelane/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayFormat } from '../../store/useDayFormat';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { DateSheet } from '../dates/DateSheet';
import type { TaskSectionProps } from '../tasks/taskProps';
import { useTaskEditor } from './useTaskEditor';

interface DateButtonProps extends TaskSectionProps {
  field: 'start_date' | 'due_date';
  label: string;
  isLate?: boolean;
  /** After the date, inside its touch target. */
  trailing?: ReactNode;
}

/** Shows one of a task's dates, and opens the sheet that changes it. */
export function DateButton({
  task,
  isReadOnly,
  field,
  label,
  isLate = false,
  trailing,
}: DateButtonProps): ReactElement {
  const { saveChanges } = useTaskEditor(task);
  const { formatRelativeDay } = useDayFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const value = task[field];
  const text = value ? formatRelativeDay(value) : `No ${label.toLowerCase()}`;
  const textColor = value ? 'default' : 'muted';
  const accessibleName = `${label}: ${text}${isLate ? ', overdue' : ''}`;

  const content = (
    <>
      <Text color={isLate ? 'danger' : textColor}>{text}</Text>
      {isLate && <Pill tone="danger" label="Overdue" />}
      {trailing}
    </>
  );
  if (isReadOnly) {
    return (
      <View accessible aria-label={accessibleName} style={styles.date}>
        {content}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={accessibleName}
        onPress={() => setIsSheetOpen(true)}
        style={styles.date}
      >
        {content}
      </Touchable>
      {isSheetOpen && (
        <DateSheet
          title={label}
          value={value}
          findError={day => findDateError({ ...task, [field]: day })}
          onChange={day => saveChanges({ [field]: day })}
          onClear={() => saveChanges({ [field]: null })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
});
