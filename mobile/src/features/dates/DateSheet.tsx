import { addDays, getWeekRange } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import { spacing } from '@tidelane/theme';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/AppServices';
import { useDayFormat } from '../../store/useDayFormat';
import { useToday } from '../../store/useToday';
import { InlineNotice } from '../../ui/InlineNotice';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';

const MONDAY = 1;

interface DateSheetProps {
  title: string;
  value: Day | null;
  /** True when several tasks have different dates: "Clear" is offered although `value` is null. */
  isMixed?: boolean;
  onChange(day: Day): void;
  /** Offers "Clear" while there is a value. */
  onClear?(): void;
  /** Returns the message that blocks `day`, or null to accept it. */
  findError?(day: Day): string | null;
  onClose(): void;
}

/** Picks a day from shortcuts or the device's picker, then closes. Mount it to open it. */
export function DateSheet({
  title,
  value,
  isMixed = false,
  onChange,
  onClear,
  findError,
  onClose,
}: DateSheetProps): ReactElement {
  const { DatePicker } = useServices().device;
  const today = useToday();
  const { formatDay } = useDayFormat();
  const [isPickerShown, setIsPickerShown] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const shortcuts = [
    { label: 'Today', icon: Sun, day: today },
    { label: 'Tomorrow', icon: Sunrise, day: addDays(today, 1) },
    { label: 'Next week', icon: CalendarArrowUp, day: addDays(getWeekRange(today, MONDAY).to, 1) },
  ];

  function pickDay(day: Day): void {
    const dayError = findError?.(day) ?? null;
    setIsPickerShown(false);
    setError(dayError);
    if (dayError) return;
    onClose();
    onChange(day);
  }

  function clearDay(): void {
    onClose();
    onClear?.();
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {error !== null && <InlineNotice tone="danger" message={error} />}
      {isPickerShown && (
        <DatePicker
          value={value ?? today}
          onPick={pickDay}
          onDismiss={() => setIsPickerShown(false)}
        />
      )}
      <View role="menu" style={styles.menu}>
        {shortcuts.map(({ day, ...option }) => (
          <OptionRow
            key={option.label}
            role="menuitem"
            option={{ ...option, description: formatDay(day, 'weekdayDayMonth') }}
            isSelected={day === value}
            onPress={() => pickDay(day)}
          />
        ))}
        <OptionRow
          role="menuitem"
          option={{ label: 'Choose a date', icon: CalendarDays }}
          onPress={() => setIsPickerShown(true)}
        />
        {onClear && (value !== null || isMixed) && (
          <OptionRow
            role="menuitem"
            option={{ label: 'Clear', icon: CalendarOff }}
            onPress={clearDay}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ menu: { marginHorizontal: -spacing.lg } });
