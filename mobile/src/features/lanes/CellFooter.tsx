import { sizes } from '@tidelane/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { CARD_GAP } from '../board/layout/columnLayout';
import { useLaneActions } from './laneContext';
import { countCardRows, type Lane } from './laneRows';

interface CellFooterProps {
  lane: Lane;
  cellName: string;
  columnIndex: number;
}

/**
 * Shows or hides a cell's cards past the lane's preview. In such a lane, every cell with a card
 * reserves the height, so that it does not change when another column mounts.
 */
export function CellFooter({ lane, cellName, columnIndex }: CellFooterProps): ReactElement | null {
  const { toggleCell } = useLaneActions();
  const { key, cells, previewRowCount, expandedIndexes } = lane;
  const taskCount = cells[columnIndex]?.length ?? 0;
  if (taskCount === 0 || cells.every(tasks => tasks.length <= previewRowCount)) return null;

  const hiddenCount = taskCount - countCardRows(lane);
  const isExpanded = expandedIndexes.includes(columnIndex) && taskCount > previewRowCount;
  const label = isExpanded ? 'Show fewer' : `${hiddenCount} more`;
  return (
    <View style={styles.footer}>
      {(isExpanded || hiddenCount > 0) && (
        <Button
          label={label}
          aria-label={`${label}: ${cellName}`}
          icon={isExpanded ? ChevronUp : ChevronDown}
          variant="ghost"
          size="small"
          onPress={() => toggleCell(key, columnIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    height: sizes.touchTarget,
    marginTop: 'auto',
    marginBottom: -CARD_GAP,
  },
});
