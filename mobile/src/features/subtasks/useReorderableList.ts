import { getNeighborsAt, type Neighbors } from '@tidelane/domain/ordering';
import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { setDragActive } from '../../store/dragActivityStore';
import { findDropIndex } from './findDropIndex';

interface Drag {
  startIndex: number;
  heights: number[];
}

export interface ReorderableList {
  /** Null while no row is lifted. */
  drag: SharedValue<Drag | null>;
  translation: SharedValue<number>;
  dropIndex: DerivedValue<number>;
  setRowHeight(id: string, height: number): void;
  startDrag(startIndex: number): void;
  endDrag(): void;
  /** Returns the neighbors that row `id` has once it is at `index`. */
  getNeighbors(id: string, index: number): Neighbors;
}

/** Where a row is in its list. */
export interface RowSlot {
  list: ReorderableList;
  index: number;
  isLast: boolean;
}

/** The drag state that the rows of one list share. Its identity is stable. */
export function useReorderableList(rows: { id: string }[]): ReorderableList {
  const rowsRef = useRef(rows);
  useLayoutEffect(() => {
    rowsRef.current = rows;
  }, [rows]);

  const drag = useSharedValue<Drag | null>(null);
  const translation = useSharedValue(0);
  const dropIndex = useDerivedValue(() => {
    const current = drag.get();
    return current ? findDropIndex(current.heights, current.startIndex, translation.get()) : 0;
  });

  const list = useMemo((): ReorderableList => {
    const heightsById = new Map<string, number>();
    let isDragging = false;
    return {
      drag,
      translation,
      dropIndex,
      setRowHeight: (id, height) => heightsById.set(id, height),
      startDrag(startIndex) {
        drag.set({ startIndex, heights: rowsRef.current.map(row => heightsById.get(row.id) ?? 0) });
        isDragging = true;
        setDragActive(true);
      },
      endDrag() {
        translation.set(0);
        if (!isDragging) return;
        drag.set(null);
        isDragging = false;
        setDragActive(false);
      },
      getNeighbors(id, index) {
        const otherRows = rowsRef.current.filter(row => row.id !== id);
        return getNeighborsAt(otherRows, index);
      },
    };
  }, [drag, translation, dropIndex]);

  // A row that another user adds or deletes invalidates the indexes of a drag in progress.
  useEffect(() => list.endDrag, [list, rows.length]);

  return list;
}
