import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TimerTabButton } from '../features/time/TimerTabButton';
import type { TabRoutes } from '../store/routes';
import { createStyles } from '../ui/createStyles';
import { Logo } from '../ui/Logo';
import { TabButton } from './TabButton';

/** The height, above the safe area, of the floating bar and its raised button. */
export const TAB_BAR_CLEARANCE = 88;

interface TabBarProps extends BottomTabBarProps {
  isRail: boolean;
}

/** The tabs, with the timer button in the middle of the bar or at the foot of the rail. */
export function TabBar({ state, navigation, insets, isRail }: TabBarProps): ReactElement {
  const styles = useStyles();
  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabRoutes}
      isSelected={index === state.index}
      isInRail={isRail}
      onPress={() => navigation.navigate(route.name)}
    />
  ));

  // The key keeps an open My time mounted when a rotation switches between the bar and the rail.
  const timerButton = (
    <View key="timer" style={!isRail && styles.raisedButton}>
      <TimerTabButton />
    </View>
  );

  if (isRail) {
    const padding = {
      paddingTop: insets.top + spacing.md,
      paddingBottom: insets.bottom + spacing.xl,
      paddingLeft: insets.left + spacing.sm,
    };
    return (
      <View role="navigation" style={[styles.rail, padding]}>
        <Logo size={40} />
        <View style={styles.railButtons}>{buttons}</View>
        {timerButton}
      </View>
    );
  }
  const position = {
    bottom: Math.max(insets.bottom, spacing.md),
    left: insets.left + spacing.lg,
    right: insets.right + spacing.lg,
  };
  return (
    <View role="navigation" style={[styles.bar, position]}>
      <View style={styles.barSurface} />
      {buttons.slice(0, 2)}
      {timerButton}
      {buttons.slice(2)}
    </View>
  );
}

const BAR_HEIGHT = 64;
const RAISED_HEIGHT = 12;

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    height: BAR_HEIGHT + RAISED_HEIGHT,
    paddingTop: RAISED_HEIGHT,
    pointerEvents: 'box-none',
  },
  barSurface: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: BAR_HEIGHT,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  raisedButton: { marginTop: -RAISED_HEIGHT, paddingHorizontal: spacing.xxs },
  rail: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  railButtons: { flex: 1, gap: spacing.sm },
}));
