import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../../ui/createStyles';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';
import { COLUMN_HEADER_HEIGHT, NARROW_COLUMN_WIDTH } from '../layout/columnLayout';

const TITLE_LENGTH = 184;

interface NarrowColumnProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** Laid out in a row that reads from top to bottom. */
  children: ReactNode;
}

/** A button in the shape of a collapsed column. */
export function NarrowColumn({
  icon,
  label,
  onPress,
  style,
  children,
}: NarrowColumnProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.column, style]}>
      <View style={styles.icon}>
        <Icon icon={icon} color="muted" />
      </View>
      <View style={styles.title}>{children}</View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  column: {
    width: NARROW_COLUMN_WIDTH,
    height: COLUMN_HEADER_HEIGHT + TITLE_LENGTH + spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  icon: { height: COLUMN_HEADER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  title: {
    position: 'absolute',
    top: COLUMN_HEADER_HEIGHT + (TITLE_LENGTH - NARROW_COLUMN_WIDTH) / 2,
    left: (NARROW_COLUMN_WIDTH - TITLE_LENGTH) / 2,
    width: TITLE_LENGTH,
    height: NARROW_COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    transform: [{ rotate: '90deg' }],
    pointerEvents: 'none',
  },
}));
