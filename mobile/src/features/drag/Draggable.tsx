import { useRef, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

const LONG_PRESS_DELAY_MS = 300;

interface DraggableProps extends Omit<TouchableProps, 'ref' | 'onLongPress'> {
  /** Pass `view` on to the drag's `liftItem`. Without this prop, the item can only be pressed. */
  onLift?(view: View): void;
}

/** A button within a `DragArea` that a long press lifts. A lift never also fires `onPress`. */
export function Draggable({ onLift, ...touchableProps }: DraggableProps): ReactElement {
  const viewRef = useRef<View>(null);

  function liftView(): void {
    if (viewRef.current) onLift?.(viewRef.current);
  }

  return (
    <Touchable
      pressedStyle={styles.pressed}
      {...touchableProps}
      ref={viewRef}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onLift && liftView}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8 } });
