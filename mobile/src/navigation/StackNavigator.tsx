import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { CrashBoundary } from '../features/shell/CrashBoundary';
import type { ScreenProps, StackRoutes } from '../store/routes';
import { useTheme } from '../ui/useTheme';

/** The first entry is the initial route. */
export type ScreenMap = { [Name in keyof StackRoutes]?: ComponentType<ScreenProps<Name>> };

interface StackNavigatorProps {
  screens: ScreenMap;
  /** Mounted once the navigator is ready, for effects that navigate. */
  children?: ReactNode;
}

const Stack = createNativeStackNavigator();

/** iOS 26 lets a back swipe start anywhere, which would compete with sideways scrolling. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A themed native stack. Each screen draws its own header and contains its own crashes. */
export function StackNavigator({ screens, children }: StackNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ navigation, children: screen }) => (
          <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {screen}
          </CrashBoundary>
        )}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}
