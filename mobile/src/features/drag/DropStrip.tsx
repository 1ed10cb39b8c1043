import { chunk } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useDerivedValue,
  useScrollOffset,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { DRAG_SPRING } from './dragSpring';
import { DropStripOption } from './DropStripOption';
import { STRIP_MARGIN, STRIP_PADDING, STRIP_ROW_HEIGHT, STRIP_TITLE_HEIGHT } from './stripLayout';
import { useAutoScroll } from './useAutoScroll';
import type { Drag } from './useDrag';
import type { Strip } from './useDropStrip';
import { useTargetHaptic } from './useTargetHaptic';

interface DropStripProps {
  drag: Drag<unknown>;
  strip: Strip;
}

/** Every drop target in one panel at the bottom of a `DragArea`. Mount it during a drag. */
export function DropStrip({ drag, strip }: DropStripProps): ReactElement {
  const styles = useStyles();
  const { title, options, clearance, scrollOffset, hoveredIndex } = strip;
  const { optionsPerRow, optionWidth, height } = strip.layout;
  const scrollRef = useAnimatedRef<ScrollView>();
  const isHovered = useDerivedValue(() => hoveredIndex.get() !== null);
  const entryOffset = useSharedValue(clearance);
  useTargetHaptic(hoveredIndex);
  useScrollOffset(scrollRef, scrollOffset);
  useAutoScroll(drag, { axis: 'x', scrollRef, scrollOffset, isEnabled: isHovered });

  useEffect(() => {
    scrollOffset.set(0);
    entryOffset.set(withSpring(0, DRAG_SPRING));
  }, [entryOffset, scrollOffset]);

  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: entryOffset.get() }] }));
  const highlightStyle = useAnimatedStyle(() => {
    const index = hoveredIndex.get() ?? 0;
    return {
      opacity: isHovered.get() ? 1 : 0,
      transform: [
        { translateX: (index % optionsPerRow) * optionWidth },
        { translateY: Math.floor(index / optionsPerRow) * STRIP_ROW_HEIGHT },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID="drop-strip"
      style={[styles.strip, { height, bottom: clearance - height }, entryStyle]}
    >
      <View style={styles.title}>
        <Text variant="overline" color="muted" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
        <View>
          {chunk(options, optionsPerRow).map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map((option, index) => (
                <DropStripOption key={index} {...option} width={optionWidth} />
              ))}
            </View>
          ))}
          <Animated.View style={[styles.highlight, { width: optionWidth }, highlightStyle]} />
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  strip: {
    position: 'absolute',
    left: STRIP_MARGIN,
    right: STRIP_MARGIN,
    paddingHorizontal: STRIP_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  title: { height: STRIP_TITLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', height: STRIP_ROW_HEIGHT },
  highlight: {
    position: 'absolute',
    height: STRIP_ROW_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.accent,
  },
}));
