import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { AppServicesContext } from '../../services/AppServices';
import { Input } from '../Input';
import { Sheet } from '../Sheet';
import { UiProvider } from '../UiProvider';

jest.setTimeout(120_000);
jest.useFakeTimers();

const setNativeText = jest.fn();

/** Adds what Jest's TextInput omits: after each commit, `value` overwrites a different native text. */
function SheetTextInput({ value, onChangeText, ...inputProps }) {
  const [lastNativeText, setLastNativeText] = useState(value);

  useLayoutEffect(() => {
    if (lastNativeText === value) return;
    setNativeText(value);
    setLastNativeText(value);
  }, [lastNativeText, value]);

  function handleChangeText(text) {
    onChangeText(text);
    setLastNativeText(text);
  }

  return <TextInput {...inputProps} value={value} onChangeText={handleChangeText} />;
}

/** Renders an input whose state is held above its sheet and set to `transformText(typedText)`. */
function renderSheet(transformText) {
  function SheetOwner() {
    const [text, setText] = useState('');
    return (
      <Sheet visible title="Add a card" onClose={jest.fn()}>
        <Input
          aria-label="Title"
          value={text}
          onChangeText={typedText => setText(transformText(typedText))}
        />
      </Sheet>
    );
  }

  render(
    <AppServicesContext value={{ device: { SheetTextInput } }}>
      <UiProvider scheme="light">
        <SheetOwner />
      </UiProvider>
    </AppServicesContext>,
  );
}

test('does not overwrite typed text that the owner accepts', () => {
  renderSheet(text => text);

  fireEvent.changeText(screen.getByLabelText('Title'), 'a');

  expect(setNativeText).not.toHaveBeenCalled();
});

test.each([
  ['changes', text => text.toUpperCase(), 'A'],
  ['rejects', () => '', ''],
])('overwrites typed text that the owner %s, once', (_verb, transformText, expected) => {
  renderSheet(transformText);

  fireEvent.changeText(screen.getByLabelText('Title'), 'a');

  expect(setNativeText.mock.calls).toEqual([[expected]]);
});
