import { HEAVY_TASK_COUNT } from '@tidelane/domain/team/workload';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../ui/CardSegment';
import { Text } from '../../../ui/Text';

/** The bottom of the workload card, which says how to read it. */
export function WorkloadLegend(): ReactElement {
  return (
    <CardSegment isLast style={styles.legend}>
      <Text variant="caption" color="muted">
        {`A task counts from its start to its deadline. A day with ${HEAVY_TASK_COUNT} or more is heavy. Tap a number to see its tasks.`}
      </Text>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
