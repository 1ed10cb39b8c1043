import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../../mobile/src/services/DeviceServices';

/** A date input in place of the native calendar. `min` rejects a partially typed year. */
export function BrowserDatePicker({ value, onPick, onDismiss }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Pick a date"
      className="system-date-input"
      required
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => {
        if (target.validity.valid) onPick(target.value);
      }}
      onKeyDown={({ key, currentTarget }) => {
        if (key === 'Enter' && currentTarget.validity.valid) onPick(currentTarget.value);
        if (key === 'Escape') onDismiss();
      }}
    />
  );
}
