import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { InlineDatePicker } from './InlineDatePicker';

const props = { value: '2027-05-10', onPick: jest.fn(), onDismiss: jest.fn() };

function selectDate(date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  render(<InlineDatePicker {...props} />);
});

test('Done picks the initial day', () => {
  pressButton('Done');

  expect(props.onPick).toHaveBeenCalledWith('2027-05-10');
});

test('Done picks the selected day in the local time zone', () => {
  selectDate(new Date(2027, 5, 1, 23, 30));
  pressButton('Done');

  expect(props.onPick).toHaveBeenCalledWith('2027-06-01');
});

test('a selection alone picks nothing', () => {
  selectDate(new Date(2027, 5, 1));

  expect(props.onPick).not.toHaveBeenCalled();
});

test('Cancel dismisses the picker', () => {
  pressButton('Cancel');

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
