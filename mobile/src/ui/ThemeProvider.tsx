import { themes, type ColorScheme } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Supplies the light or dark theme to `useTheme` and `createStyles`. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}
