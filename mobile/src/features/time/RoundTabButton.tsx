import type { ReactElement } from 'react';
import { createStyles } from '../../ui/createStyles';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface RoundTabButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  /** Shown below the icon. */
  caption?: string;
  onPress(): void;
}

const DIAMETER = 64;

/** The raised round button of the tab bar and the rail. */
export function RoundTabButton({
  icon,
  label,
  caption,
  onPress,
}: RoundTabButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      haptic="impact"
      onPress={() => onPress()}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <Icon icon={icon} size={caption ? 'lg' : 'xl'} color="onBrand" />
      {caption ? (
        <Text variant="captionStrong" color="onBrand" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    boxShadow: shadows.glow,
  },
  pressed: { transform: [{ scale: 0.94 }] },
}));
