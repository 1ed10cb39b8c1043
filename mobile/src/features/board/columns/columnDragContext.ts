import type { DerivedValue } from 'react-native-reanimated';
import { createRequiredContext } from '../../../ui/createRequiredContext';
import type { Slot } from '../../drag/slots';
import type { ColumnSpan } from '../layout/columnLayout';

interface ColumnDrag {
  /** Undefined while no column is being dragged. */
  liftedSpan: ColumnSpan | undefined;
  /** Null until the lifted column has moved. */
  slot: DerivedValue<Slot | null>;
}

export const [ColumnDragContext, useColumnDrag] =
  createRequiredContext<ColumnDrag>('ColumnDragContext');
