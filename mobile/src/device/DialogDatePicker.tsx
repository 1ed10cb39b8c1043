import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../services/DeviceServices';
import { convertDateToDay, convertDayToDate } from './pickerDate';

/** Android's system date dialog, open while this component is mounted. */
export function DialogDatePicker({ value, onPick, onDismiss }: DatePickerProps): null {
  // Opening the dialog again resets its selection, so new callbacks must not rerun the effect.
  const handlePick = useEffectEvent(onPick);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertDayToDate(value),
      onValueChange: (_event, date) => handlePick(convertDateToDay(date)),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);

  return null;
}
