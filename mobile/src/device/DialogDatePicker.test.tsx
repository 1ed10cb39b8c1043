import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DialogDatePicker } from './DialogDatePicker';

const props = { value: '2027-05-10', onPick: jest.fn(), onDismiss: jest.fn() };
let dialog;

beforeEach(() => {
  render(<DialogDatePicker {...props} />);
  [dialog] = DateTimePickerAndroid.open.mock.lastCall;
});

test('opens on the given day in the local time zone', () => {
  expect(dialog.value).toEqual(new Date(2027, 4, 10));
});

test('reports the picked day in the local time zone', () => {
  dialog.onValueChange({}, new Date(2027, 4, 12, 23, 30));

  expect(props.onPick).toHaveBeenCalledWith('2027-05-12');
});

test('reports a dismissal', () => {
  dialog.onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reopen when a callback changes', () => {
  screen.rerender(<DialogDatePicker {...props} onPick={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
