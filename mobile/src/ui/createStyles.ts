import type { Theme } from '@tidelane/theme';
import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme';

/** Returns a `useStyles` hook. `buildStyles` runs once per theme, not once per component. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create<Styles>(buildStyles(theme)));
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
