import { useMemo } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { Drag } from './useDrag';

/**
 * Returns the gesture that tracks one finger over a whole `DragArea`, so that recycling the pressed
 * row cannot end a drag. It activates only once an item is lifted; until then, presses and scroll
 * views receive every touch. `releaseItem` is a worklet.
 */
export function useDragGesture(
  { isLifted, pointer, touchOrigin }: Drag<unknown>,
  releaseItem: (isCanceled: boolean) => void,
): ManualGesture {
  useAnimatedReaction(
    () => isLifted.get() && touchOrigin.get() === null,
    isTouchLost => {
      if (isTouchLost) releaseItem(true);
    },
  );

  return useMemo(
    () =>
      Gesture.Manual()
        .onTouchesDown((event, manager) => {
          const touch = event.changedTouches[0];
          if (touch && event.numberOfTouches === 1) touchOrigin.set({ x: touch.x, y: touch.y });
          else manager.fail();
        })
        .onTouchesMove((event, manager) => {
          const touch = event.changedTouches[0];
          const origin = touchOrigin.get();
          if (!touch || !origin || !isLifted.get()) return;
          if (!pointer.get()) manager.activate();
          const { x, y } = touch;
          pointer.set({ x, y, translation: { x: x - origin.x, y: y - origin.y } });
        })
        .onTouchesUp((_event, manager) => {
          const isActive = isLifted.get() && pointer.get() !== null;
          if (isLifted.get()) releaseItem(touchOrigin.get() === null);
          touchOrigin.set(null);
          // On iOS, ending a gesture that is not active would cancel the press beneath it.
          if (isActive) manager.end();
          else manager.fail();
        })
        .onTouchesCancelled((_event, manager) => {
          // Failing reports the touches as canceled again.
          if (!touchOrigin.get()) return;
          touchOrigin.set(null);
          manager.fail();
        })
        .onFinalize(() => touchOrigin.set(null)),
    [isLifted, pointer, releaseItem, touchOrigin],
  );
}
