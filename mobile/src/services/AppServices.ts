import type { FirebaseClient } from '@tidelane/sync/firebaseClient';
import { createContext, useContext } from 'react';
import type { DeviceServices } from './DeviceServices';
import type { FileStore } from './FileStore';
import type { PushGateway } from './PushGateway';

/** The props of `App`: what an entry point hands in. */
export interface AppServices {
  firebase: FirebaseClient;
  device: DeviceServices;
  pushGateway?: PushGateway;
  fileStore?: FileStore;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useServices requires an AppServicesContext provider');
  return services;
}
