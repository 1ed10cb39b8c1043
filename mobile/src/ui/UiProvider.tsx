import type { ColorScheme } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './DialogHost';
import { OverlayHost } from './overlay/OverlayHost';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';

interface UiProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Supplies what the components need, and hosts the sheets, dialogs and toasts. */
export function UiProvider({ scheme, children }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider scheme={scheme}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <OverlayHost>{children}</OverlayHost>
            <DialogHost />
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
