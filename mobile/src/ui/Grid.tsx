import { spacing } from '@tidelane/theme';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from './useLayout';

interface GridProps {
  children: ReactNode;
  phoneColumnCount?: number;
  tabletColumnCount?: number;
}

/** Lays out its children in equal columns. A child with `flexGrow: 1` fills its row's height. */
export function Grid({
  children,
  phoneColumnCount = 1,
  tabletColumnCount = 2,
}: GridProps): ReactElement {
  const { isTablet } = useLayout();
  const columnCount = isTablet ? tabletColumnCount : phoneColumnCount;
  // Rounded down, so that floating-point error cannot wrap the last cell of a row.
  const widthPercent = Math.floor(10000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.cell, { width: `${widthPercent}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
