import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import type { HapticKind } from '../services/DeviceServices';
import { createStyles } from './createStyles';
import { useHaptics } from './useHaptics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** Played on press. */
  haptic?: HapticKind;
  ref?: Ref<View>;
}

/** The base of every control: a button with a 44 pt target and pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle,
  disabled,
  haptic,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={event => {
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && (pressedStyle ?? styles.pressed),
      ]}
    />
  );
}

const useStyles = createStyles(({ opacities, sizes }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
