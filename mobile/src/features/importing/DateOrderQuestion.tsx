import { DATE_ORDERS, type DateOrder } from '@tidelane/domain/importing/table/parseDay';
import { spacing } from '@tidelane/theme';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import type { ReviewProps } from './useImportPreview';

/** Each answer is written in the order that it stands for, whatever the device's region. */
const ANSWER_FORMATS: Record<DateOrder, string> = {
  'day-first': 'D MMMM YYYY',
  'month-first': 'MMMM D, YYYY',
};

/** Asks whether the day or the month comes first, when a column's dates do not show it. */
export function DateOrderQuestion({
  preview,
  choices,
  onChange,
}: ReviewProps): ReactElement | null {
  if (!preview.ambiguousDate) return null;
  const { text, readings } = preview.ambiguousDate;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={CalendarDays} tone={choices.dateOrder ? 'success' : 'warning'} />}
        title={`Which date is ${text}?`}
        subtitle="Dates like it are read the same way"
      />
      <ChipRow role="radiogroup" label="Date order">
        {DATE_ORDERS.map(dateOrder => (
          <Chip
            key={dateOrder}
            role="radio"
            label={moment(readings[dateOrder]).format(ANSWER_FORMATS[dateOrder])}
            isSelected={choices.dateOrder === dateOrder}
            onPress={() => onChange({ ...choices, dateOrder })}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
