import { radii, spacing } from '@tidelane/theme';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  rowCount?: number;
}

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 4 }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.list}>
      {range(rowCount).map(index => (
        <Card key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="40%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
