import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './createStyles';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `rows` suits a list of `ListRow`s, which have their own vertical padding. */
  padding?: 'regular' | 'rows' | 'none';
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?(): void;
}

/** A rounded surface that groups related content. */
export function Card({
  padding = 'regular',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, padding !== 'none' && styles[padding], style];
  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  regular: { padding: spacing.lg },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
