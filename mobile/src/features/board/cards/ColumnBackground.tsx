import type { Task } from '@tidelane/domain/model/task';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { createStyles } from '../../../ui/createStyles';
import { Text } from '../../../ui/Text';
import { DRAG_SPRING } from '../../drag/dragSpring';
import { NO_INDEX } from '../../drag/slots';
import type { ListGeometry } from '../../drag/useListGeometry';
import { COLUMN_HEADER_HEIGHT } from '../layout/columnLayout';
import { useShownSlot } from './cardContexts';
import { ColumnHighlight } from './ColumnHighlight';

const EMPTY_BODY_HEIGHT = 64;
const ESTIMATED_ROW_HEIGHT = 108;

interface ColumnBackgroundProps {
  columnId: string;
  geometry: ListGeometry<Task>;
  cardCount: number;
  emptyText: string;
}

/** The panel behind a column. It ends below the last card, though the list takes drops lower down. */
export function ColumnBackground({
  columnId,
  geometry,
  cardCount,
  emptyText,
}: ColumnBackgroundProps): ReactElement {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const { contentHeight, scrollOffset } = geometry;
  const { lifted, slotIndex } = useShownSlot();
  const estimatedHeight = cardCount * ESTIMATED_ROW_HEIGHT;

  const bodyHeight = useDerivedValue(() => {
    const removedHeight = lifted.index === NO_INDEX ? 0 : lifted.size;
    const slotHeight = slotIndex.get() === NO_INDEX ? 0 : lifted.size;
    const height = (contentHeight.get() ?? estimatedHeight) - removedHeight + slotHeight;
    return withSpring(Math.max(EMPTY_BODY_HEIGHT, height), DRAG_SPRING);
  });
  const animatedStyle = useAnimatedStyle(() => ({
    height:
      COLUMN_HEADER_HEIGHT +
      Math.max(0, Math.min(windowHeight, bodyHeight.get() - scrollOffset.get())),
  }));

  return (
    <Animated.View style={[styles.background, animatedStyle]}>
      {cardCount === 0 && (
        <View style={styles.empty}>
          <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.5}>
            {emptyText}
          </Text>
        </View>
      )}
      <ColumnHighlight columnId={columnId} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  background: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: -1,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  empty: { marginTop: COLUMN_HEADER_HEIGHT + spacing.md, paddingHorizontal: spacing.md },
}));
