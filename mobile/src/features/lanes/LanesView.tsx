import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { useStableCallback } from '../../ui/useStableCallback';
import { useMoveActions } from '../board/cards/useMoveActions';
import { useColumnScroll } from '../board/layout/useColumnScroll';
import { DragArea } from '../drag/DragArea';
import { useDrag } from '../drag/useDrag';
import { useDropStrip, type StripOption } from '../drag/useDropStrip';
import { useFrozenValue } from '../drag/useFrozenValue';
import { useListGeometry } from '../drag/useListGeometry';
import { TaskCard } from '../tasks/TaskCard';
import type { ProjectViewProps } from '../tasks/taskProps';
import { ColumnNames } from './ColumnNames';
import { LaneActionsContext, LiftedCardContext, type LaneCard } from './laneContext';
import { LaneHighlight } from './LaneHighlight';
import { LaneList } from './LaneList';
import { wouldHideCards, type Lane, type LaneRow } from './laneRows';
import { useLanes } from './useLanes';
import { useLaneTargets, type LaneTarget } from './useLaneTargets';
import { useMoveToLane } from './useMoveToLane';

/** A lane for each person across the board's columns. Dragging between lanes reassigns a card. */
export function LanesView({
  projectId,
  tasks,
  isReadOnly,
  onOpenTask,
}: ProjectViewProps): ReactElement {
  const drag = useDrag<LaneCard>();
  const board = useFrozenValue(useLanes(projectId, tasks), drag.isDragging);
  const scroll = useColumnScroll(`board/${projectId}/lanesOffset`, board.layout);
  const geometry = useListGeometry<LaneRow>();
  const strip = useDropStrip(drag, 'Or drop on a person', board.lanes.map(getStripOption));
  const { hoveredCell, ...dropResolver } = useLaneTargets(drag, { board, scroll, geometry, strip });
  const { runMoveAction, moveSheet } = useMoveActions(board);
  const moveToLane = useMoveToLane();
  const { toggleCollapsed, toggleCell } = board;
  const liftCard = drag.liftItem;
  const scrollToColumn = useStableCallback((columnIndex: number) => {
    const span = board.layout.spans[columnIndex];
    if (span) scheduleOnUI(scroll.revealSpan, span);
  });
  const actions = useMemo(
    () => ({
      isReadOnly,
      openTask: onOpenTask,
      liftCard,
      runMoveAction,
      toggleCollapsed,
      toggleCell,
      scrollToColumn,
    }),
    [isReadOnly, onOpenTask, liftCard, runMoveAction, toggleCollapsed, toggleCell, scrollToColumn],
  );

  function dropCard(card: LaneCard, target: LaneTarget): void {
    const lane = board.lanes.find(({ assigneeId }) => assigneeId === target.assigneeId);
    const columnIndex = board.columns.findIndex(({ id }) => id === target.columnId);
    const taskCount = lane?.cells[columnIndex]?.length ?? 0;
    // A card that changes its column goes to the top. Any other could land past the preview.
    const keepsColumn = target.columnId === card.task.column_id;
    if (lane && keepsColumn && wouldHideCards(lane, columnIndex, taskCount + 1)) {
      toggleCell(lane.key, columnIndex);
    }
    moveToLane(card, target);
  }

  return (
    <DragArea
      drag={drag}
      strip={strip}
      {...dropResolver}
      renderLifted={({ task }) => <TaskCard task={task} />}
      onDrop={dropCard}
    >
      <ScrollView ref={scroll.scrollRef} {...scroll.scrollViewProps}>
        <View style={styles.content}>
          <ColumnNames columns={board.columns} spans={board.layout.spans} />
          <View style={styles.content}>
            <LaneActionsContext value={actions}>
              <LiftedCardContext value={drag.lift?.item}>
                <LaneList
                  projectId={projectId}
                  board={board}
                  scroll={scroll}
                  geometry={geometry}
                  bottomInset={strip.clearance}
                />
              </LiftedCardContext>
            </LaneActionsContext>
            {drag.isDragging && <LaneHighlight cell={hoveredCell} />}
          </View>
        </View>
      </ScrollView>
      {moveSheet}
    </DragArea>
  );
}

function getStripOption(lane: Lane): StripOption {
  return { label: lane.name, tone: lane.member ? 'brand' : 'neutral' };
}

const styles = StyleSheet.create({ content: { flex: 1, overflow: 'hidden' } });
