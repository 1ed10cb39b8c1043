import DateTimePicker from '@react-native-community/datetimepicker';
import { radii, sizes, spacing, themes } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import type { DatePickerProps } from '../services/DeviceServices';
import { convertDateToDay, convertDayToDate } from './pickerDate';

/**
 * The iOS calendar, with a Done button. The calendar alone cannot confirm a day: it reports a
 * change when the month wheel turns, and none when the selected day is tapped.
 */
export function InlineDatePicker({ value, onPick, onDismiss }: DatePickerProps): ReactElement {
  const { colors, opacities, typography } = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [selectedDate, setSelectedDate] = useState(() => convertDayToDate(value));
  const actions = [
    { label: 'Cancel', onPress: (): void => onDismiss() },
    { label: 'Done', onPress: (): void => onPick(convertDateToDay(selectedDate)) },
  ];

  return (
    <View style={[styles.container, { backgroundColor: colors.surface }]}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        accentColor={colors.brand}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            onPress={onPress}
            style={({ pressed }) => [styles.action, pressed && { opacity: opacities.pressed }]}
          >
            <Text style={[typography.bodyStrong, { color: colors.brand }]}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', borderRadius: radii.control },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
