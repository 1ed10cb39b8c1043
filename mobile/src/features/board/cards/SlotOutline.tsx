import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../../../ui/createStyles';
import { NO_INDEX } from '../../drag/slots';
import { CARD_GAP } from '../layout/columnLayout';
import { useShownSlot } from './cardContexts';

/** The dashed outline of where the lifted card would land. As a list header, it takes no space. */
export function SlotOutline(): ReactElement {
  const styles = useStyles();
  const { lifted, slotIndex, slotStart } = useShownSlot();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: slotIndex.get() === NO_INDEX ? 0 : 1,
    transform: [{ translateY: slotStart.get() }],
  }));
  return (
    <Animated.View style={[styles.frame, animatedStyle]}>
      {lifted.size > 0 && (
        <View testID="drop-slot" style={[styles.outline, { height: lifted.size - CARD_GAP }]} />
      )}
    </Animated.View>
  );
}

/** Lengthens a list that does not hold the lifted card, so that its last slot can scroll into view. */
export function SlotSpacer(): ReactElement {
  const { lifted } = useShownSlot();
  return <View style={{ height: lifted.index === NO_INDEX ? lifted.size : 0 }} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { position: 'absolute', left: CARD_GAP, right: CARD_GAP },
  outline: {
    borderRadius: radii.control,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.brandTint,
  },
}));
