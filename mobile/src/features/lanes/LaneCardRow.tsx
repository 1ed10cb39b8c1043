import type { Column } from '@tidelane/domain/model/column';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { CARD_GAP, COLUMN_GAP, type ColumnSpan } from '../board/layout/columnLayout';
import { CellFooter } from './CellFooter';
import { ColumnShortcuts } from './ColumnShortcuts';
import { LaneCardView } from './LaneCardView';
import { countCardRows, type Lane } from './laneRows';

interface LaneCardRowProps {
  lane: Lane;
  cardIndex: number;
  columns: readonly Column[];
  /** The consecutive columns to render. */
  spans: readonly ColumnSpan[];
}

/** One card of each of a lane's cells. The rows of a lane join into one rounded panel per cell. */
export function LaneCardRow({ lane, cardIndex, columns, spans }: LaneCardRowProps): ReactElement {
  const styles = useStyles();
  const isFirstRow = cardIndex === 0;
  const isLastRow = cardIndex === countCardRows(lane) - 1;
  const cellStyle = [styles.cell, isFirstRow && styles.first, isLastRow && styles.last];
  return (
    <View style={[styles.row, { paddingLeft: spans[0]?.start }]}>
      {spans.map(({ id, index, size }) => {
        const task = lane.cells[index]?.[cardIndex];
        const cellName = `${lane.name}, ${columns[index]?.name}`;
        return (
          <View
            key={id}
            testID={`cell:${cellName}`}
            style={[cellStyle, { width: size - COLUMN_GAP }]}
          >
            {task && <LaneCardView task={task} assigneeId={lane.assigneeId} cellName={cellName} />}
            {!task && isFirstRow && index === 0 && (
              <ColumnShortcuts lane={lane} columns={columns} />
            )}
            {isLastRow && <CellFooter lane={lane} cellName={cellName} columnIndex={index} />}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  cell: {
    minHeight: sizes.control,
    paddingHorizontal: CARD_GAP,
    paddingBottom: CARD_GAP,
    backgroundColor: colors.surfaceMuted,
  },
  first: {
    paddingTop: CARD_GAP,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
