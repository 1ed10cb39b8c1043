import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/AppServices';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { IconButton } from './IconButton';

interface DateFieldProps {
  label: string;
  /** A calendar day, as `YYYY-MM-DD`. */
  value: string | null;
  onChange(day: string): void;
  /** Adds a "Clear <label>" button while there is a value. */
  onClear?(): void;
  placeholder?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const DATE_FORMAT: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };

/** Picks a day with the device's picker. Give it the full width: iOS shows a calendar below it. */
export function DateField({
  label,
  value,
  onChange,
  onClear,
  placeholder = 'Choose a date',
  error,
  disabled,
  style,
}: DateFieldProps): ReactElement {
  const { device } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formattedValue = value
    ? moment(value).toDate().toLocaleDateString(device.getRegion().locale, DATE_FORMAT)
    : undefined;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function pickDay(day: string): void {
    setIsPickerOpen(false);
    onChange(day);
  }

  return (
    <Field label={label} error={error} style={style}>
      <View style={styles.row}>
        <View style={styles.button}>
          <FieldButton
            label={label}
            value={formattedValue}
            placeholder={placeholder}
            icon={Calendar}
            isInvalid={Boolean(error)}
            disabled={disabled}
            onPress={togglePicker}
          />
        </View>
        {value && onClear && !disabled ? (
          <IconButton
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            color="muted"
            size="md"
            onPress={onClear}
          />
        ) : null}
      </View>
      {isPickerOpen && (
        <device.DatePicker
          value={value || moment().format(moment.HTML5_FMT.DATE)}
          onPick={pickDay}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
});
