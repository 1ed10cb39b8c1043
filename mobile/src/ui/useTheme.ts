import { themes, type Theme } from '@tidelane/theme';
import { createContext, useContext } from 'react';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
