import { spacing } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { SectionHeader } from '../../../ui/SectionHeader';
import { BarRow, type BarRowContent } from './BarRow';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 50;

export interface BarChartProps {
  title: string;
  rows: BarRowContent[];
}

/** A card of horizontal bars. */
export function BarChart({ title, rows }: BarChartProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, rows.length - visibleCount);
  const maxValue = Math.max(...rows.map(row => row.value));
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SectionHeader title={title} />
      {rows.slice(0, visibleCount).map(row => (
        <BarRow key={row.id} row={row} maxValue={maxValue} />
      ))}
      {nextPageSize > 0 && (
        <Button
          label={`Show ${nextPageSize} more`}
          variant="ghost"
          size="small"
          onPress={() => setVisibleCount(visibleCount + nextPageSize)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.xs } });
