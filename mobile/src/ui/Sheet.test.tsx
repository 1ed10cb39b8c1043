import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StackNavigator } from '../navigation/StackNavigator';
import { AppServicesContext } from '../services/AppServices';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { UiProvider } from './UiProvider';

jest.setTimeout(120_000);
jest.useFakeTimers();

function FormScreen({ navigation }) {
  const [isOpen, setIsOpen] = useState(true);

  function saveForm() {
    setIsOpen(false);
    navigation.navigate('Next');
  }

  return (
    <Sheet visible={isOpen} title="New project" hasUnsavedChanges onClose={() => setIsOpen(false)}>
      <Button label="Save" onPress={saveForm} />
    </Sheet>
  );
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => {
  render(
    <AppServicesContext value={{ device: { playHaptic: jest.fn() } }}>
      <UiProvider scheme="light">
        <StackNavigator screens={{ Form: FormScreen, Next: () => null }} />
      </UiProvider>
    </AppServicesContext>,
  );
});

test('stays open when the user keeps editing', async () => {
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByText('New project')).toBeOnTheScreen();
});

test('closes when the user discards the changes', async () => {
  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByText('New project')).toBeNull();
});

test('asks nothing when its owner closes it and navigates', async () => {
  await pressButton('Save');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
