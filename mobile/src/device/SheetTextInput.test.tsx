import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetTextInput } from './SheetTextInput';

function renderInSheet(input) {
  render(
    <GestureHandlerRootView>
      <BottomSheet>{input}</BottomSheet>
    </GestureHandlerRootView>,
  );
}

test('reports typed text', () => {
  const onChangeText = jest.fn();
  renderInSheet(<SheetTextInput aria-label="Title" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Launch');

  expect(onChangeText).toHaveBeenCalledWith('Launch');
});

test('exposes focus through its ref', () => {
  const ref = createRef();

  renderInSheet(<SheetTextInput ref={ref} />);

  expect(ref.current.focus).toEqual(expect.any(Function));
});
