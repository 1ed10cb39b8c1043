import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { setDragActive } from '../../store/dragActivityStore';
import { dismissToast } from '../../ui/showToast';
import { useHaptics } from '../../ui/useHaptics';
import type { DragPointer, Lift, Point, Release } from './dragTypes';

export type LiftItem<Item> = (item: Item, view: View) => void;

/** A worklet must capture the shared values one by one, never this whole object. */
export interface Drag<Item> {
  /** Set from the long press until the item has settled. */
  lift: Lift<Item> | null;
  /** True from the long press until the release. */
  isDragging: boolean;
  /** `isDragging` on the UI thread. */
  isLifted: SharedValue<boolean>;
  /** Set from the lifted item's first movement until it has settled. */
  pointer: SharedValue<DragPointer | null>;
  /** Where the finger went down, while it is down. Setting null cancels the drag. */
  touchOrigin: SharedValue<Point | null>;
  release: SharedValue<Release | null>;
  areaRef: RefObject<View | null>;
  liftItem(item: Item, view: View): void;
  markReleased(): void;
  markSettled(liftId: number): void;
}

/** Creates the state that a `DragArea` and its `Draggable`s share. Its functions are stable. */
export function useDrag<Item>(): Drag<Item> {
  const playHaptic = useHaptics();
  const [lift, setLift] = useState<Lift<Item> | null>(null);
  const lastLiftId = useRef(0);
  const areaRef = useRef<View>(null);
  const isLifted = useSharedValue(false);
  const pointer = useSharedValue<DragPointer | null>(null);
  const touchOrigin = useSharedValue<Point | null>(null);
  const release = useSharedValue<Release | null>(null);

  const liftItem = useCallback<LiftItem<Item>>(
    (item, view) => {
      if (!areaRef.current || !touchOrigin.get()) return;
      const area = areaRef.current.getBoundingClientRect();
      const { x, y, width, height } = view.getBoundingClientRect();
      pointer.set(null);
      release.set(null);
      isLifted.set(true);
      setDragActive(true);
      playHaptic('impact');
      dismissToast();
      setLift({
        id: ++lastLiftId.current,
        item,
        frame: { x: x - area.x, y: y - area.y, width, height },
        areaSize: { width: area.width, height: area.height },
        isReleased: false,
      });
    },
    [isLifted, playHaptic, pointer, release, touchOrigin],
  );

  const markReleased = useCallback(() => {
    setDragActive(false);
    setLift(current => current && { ...current, isReleased: true });
  }, []);

  const markSettled = useCallback(
    (liftId: number) => {
      if (liftId !== lastLiftId.current) return;
      pointer.set(null);
      setLift(null);
    },
    [pointer],
  );

  return useMemo(
    () => ({
      lift,
      isDragging: lift?.isReleased === false,
      isLifted,
      pointer,
      touchOrigin,
      release,
      areaRef,
      liftItem,
      markReleased,
      markSettled,
    }),
    [lift, isLifted, pointer, touchOrigin, release, liftItem, markReleased, markSettled],
  );
}
