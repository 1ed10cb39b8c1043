import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { openLink } from './features/links/linkStore';
import { CrashBoundary } from './features/shell/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { AppServicesContext, type AppServices } from './services/AppServices';
import { queryClient } from './store/queryClient';
import { useActiveScheme, useThemeStore } from './store/themeStore';
import { followToday } from './store/useToday';
import { UiProvider } from './ui/UiProvider';

/** The root component. An entry point passes the Firebase client and the device adapters. */
export function App(services: AppServices): ReactElement {
  const scheme = useActiveScheme();
  const preference = useThemeStore(state => state.preference);
  useEffect(() => services.device.setColorScheme(preference), [services.device, preference]);
  useEffect(() => services.device.onOpenUrl(openLink), [services.device]);
  useEffect(() => followToday(), []);
  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <UiProvider scheme={scheme}>
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
        </UiProvider>
      </QueryClientProvider>
    </AppServicesContext>
  );
}
