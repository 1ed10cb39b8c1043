import type { Task } from '@tidelane/domain/model/task';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import { createRequiredContext } from '../../../ui/createRequiredContext';
import type { Lift } from '../../drag/dragTypes';
import type { LiftedSpan } from '../../drag/slots';
import type { Drag } from '../../drag/useDrag';

/** Where a card would land. A drop without a `slot` goes to the top of the column. */
export interface CardTarget {
  columnId: string;
  /** `y` is the slot's top within the board. */
  slot: { index: number; y: number } | null;
}

/** What the board and its columns tell each other during a card's drag. */
export interface CardDrag {
  drag: Drag<Task>;
  /** Null while the finger is outside the columns or on the strip. */
  hoveredColumnId: DerivedValue<string | null>;
  /** Written by the list that shows the slot. */
  shownTarget: SharedValue<CardTarget | null>;
  /** The top of the lifted card's own slot within the board. Written by the list that holds it. */
  originY: SharedValue<number>;
  stripIndex: DerivedValue<number | null>;
  stripClearance: number;
}

export const [CardDragContext, useCardDrag] = createRequiredContext<CardDrag>('CardDragContext');

/** The gap that one list shows for the lifted card. */
export interface CardSlot {
  /** Its `size` is 0 while no card is being dragged. */
  lifted: LiftedSpan;
  /** `NO_INDEX` while the slot is in another list. */
  slotIndex: DerivedValue<number>;
  slotStart: DerivedValue<number>;
}

export const [CardSlotContext, useShownSlot] = createRequiredContext<CardSlot>('CardSlotContext');

/** What a list's rows read. A drag changes it only in the list that holds the lifted card. */
export interface CardRows {
  tasks: readonly Task[];
  /** The tasks that the list's last change added. */
  addedIds: ReadonlySet<string>;
  /** Null unless the lifted card is in this list. */
  lift: Lift<Task> | null;
  liftedSpan: DerivedValue<LiftedSpan>;
  slotIndex: DerivedValue<number>;
}

export const [CardRowsContext, useCardRows] = createRequiredContext<CardRows>('CardRowsContext');
