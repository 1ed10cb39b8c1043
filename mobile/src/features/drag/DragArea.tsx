import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../ui/useStableCallback';
import type { Point } from './dragTypes';
import { DropStrip } from './DropStrip';
import { LiftedItem } from './LiftedItem';
import type { Drag } from './useDrag';
import { useDragGesture } from './useDragGesture';
import { useDragInterruptions } from './useDragInterruptions';
import type { Strip } from './useDropStrip';

/** The worklets that a release runs. Memoize them. */
export interface DropResolver<Target> {
  /** Returns plain data that describes the current drop target, or null when there is none. */
  getTarget(): Target | null;
  /** Returns where the item settles, or null to fade it out. A canceled drag has no `target`. */
  getDestination?(target: Target | null): Point | null;
}

interface DragAreaProps<Item, Target> extends DropResolver<Target> {
  drag: Drag<Item>;
  /** Shown at the bottom during a drag. */
  strip?: Strip;
  /** Renders the copy of the item that follows the finger. */
  renderLifted(item: Item): ReactNode;
  /** Not called for a canceled drag or a release without a target. */
  onDrop(item: Item, target: Target): void;
  children: ReactNode;
}

/** The region within which `Draggable`s move. It fills its parent and is the coordinate origin. */
export function DragArea<Item, Target>({
  drag,
  strip,
  getTarget,
  getDestination,
  renderLifted,
  onDrop,
  children,
}: DragAreaProps<Item, Target>): ReactElement {
  const { lift, isLifted, release, markReleased } = drag;

  const finishDrag = useStableCallback((target: Target | null) => {
    if (lift && target !== null) onDrop(lift.item, target);
    markReleased();
  });

  const releaseItem = useCallback(
    (isCanceled: boolean) => {
      'worklet';
      const target = isCanceled ? null : getTarget();
      isLifted.set(false);
      scheduleOnRN(finishDrag, target);
      release.set({ destination: getDestination?.(target) ?? null });
    },
    [finishDrag, getDestination, getTarget, isLifted, release],
  );

  const gesture = useDragGesture(drag, releaseItem);
  useDragInterruptions(drag);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={drag.areaRef} collapsable={false} style={styles.area}>
        {children}
        {strip && drag.isDragging && <DropStrip drag={drag} strip={strip} />}
        {lift && (
          <LiftedItem key={lift.id} drag={drag} lift={lift} strip={strip}>
            {renderLifted(lift.item)}
          </LiftedItem>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
