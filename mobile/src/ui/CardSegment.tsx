import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './createStyles';

interface CardSegmentProps extends ViewProps {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One row of a card that spans several items of a recycled list. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
