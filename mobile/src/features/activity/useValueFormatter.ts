import type { Recurrence } from '@tidelane/domain/model/recurrence';
import type { Priority } from '@tidelane/domain/model/task';
import { FREQUENCY_LABELS } from '@tidelane/domain/recurrence/frequencyLabels';
import { useDayFormat } from '../../store/useDayFormat';
import { useUserLookup } from '../../store/useUserLookup';
import { PRIORITY_LABELS } from '../tasks/priorityLabels';
import type { ValueFormatter } from './describeChange';

export function useValueFormatter(): ValueFormatter {
  const { formatDay } = useDayFormat();
  const getUser = useUserLookup();
  return (field, value) => {
    switch (field) {
      case 'priority':
        return PRIORITY_LABELS[value as Priority];
      case 'recurrence':
        return FREQUENCY_LABELS[value as Recurrence['frequency']];
      case 'start_date':
      case 'due_date':
        return formatDay(value, 'dayMonthYear');
      case 'assignees':
        return getUser(value).name;
      default:
        return value;
    }
  };
}
