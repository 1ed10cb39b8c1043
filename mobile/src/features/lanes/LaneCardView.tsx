import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardCard } from '../board/cards/BoardCard';
import { COLUMN_MOVE_ACTIONS } from '../board/cards/moveActions';
import { LiftedCardContext, useLaneActions, type LaneCard } from './laneContext';

interface LaneCardViewProps extends LaneCard {
  /** Tells a screen reader the card's lane and column. */
  cellName: string;
}

/** A card in a lane, dimmed while its copy follows the finger. */
export const LaneCardView = memo(function LaneCardView({
  task,
  assigneeId,
  cellName,
}: LaneCardViewProps): ReactElement {
  const { isReadOnly, openTask, liftCard, runMoveAction } = useLaneActions();
  const liftedCard = useContext(LiftedCardContext);
  const isLifted = liftedCard?.task === task && liftedCard.assigneeId === assigneeId;
  return (
    <View collapsable={false} style={isLifted && styles.lifted}>
      <BoardCard
        task={task}
        hint={cellName}
        isReadOnly={isReadOnly}
        moveActions={COLUMN_MOVE_ACTIONS}
        onOpen={openTask}
        onLift={(_task, view) => liftCard({ task, assigneeId }, view)}
        onMoveAction={runMoveAction}
      />
    </View>
  );
});

const styles = StyleSheet.create({ lifted: { opacity: 0.3 } });
