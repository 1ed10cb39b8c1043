import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppServicesContext, type AppServices } from './services/AppServices';

/** The root component. An entry point passes the Firebase client and the device adapters. */
export function App(services: AppServices): ReactElement {
  return (
    <AppServicesContext value={services}>
      <Text>Tidelane</Text>
    </AppServicesContext>
  );
}
