import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { setThemePreference } from '../../store/themeStore';
import { IconButton } from '../../ui/IconButton';
import { useTheme } from '../../ui/useTheme';

/** Switches between the light and the dark theme. */
export function ThemeToggle(): ReactElement {
  const nextScheme = useTheme().scheme === 'dark' ? 'light' : 'dark';
  return (
    <IconButton
      icon={nextScheme === 'dark' ? Moon : Sun}
      label={`Use the ${nextScheme} theme`}
      onPress={() => setThemePreference(nextScheme)}
    />
  );
}
