import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';

/** Loading an entry transforms the whole app, which is slow while Jest's cache is empty. */
export const ENTRY_TIMEOUT_MS = 300_000;

/** Evaluates the entry module at `entryPath` and returns the root component that it registers. */
export function loadEntry(entryPath: string): ComponentType {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(entryPath);
  const [registeredName, getComponent] = registerComponent.mock.lastCall ?? [];
  if (registeredName !== appName || !getComponent) {
    throw new Error(`${entryPath} did not register the component ${appName}`);
  }
  return getComponent();
}
