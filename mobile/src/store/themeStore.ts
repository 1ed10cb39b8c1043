import type { ColorScheme } from '@tidelane/theme';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './deviceStorage';

export type ThemePreference = ColorScheme | 'system';

export const useThemeStore = create<{ preference: ThemePreference }>()(
  persist(() => ({ preference: 'system' as ThemePreference }), {
    name: 'theme',
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}

/** Follows the system until the user chooses. */
export function useActiveScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useThemeStore(state => state.preference);
  return preference === 'system' ? systemScheme : preference;
}
