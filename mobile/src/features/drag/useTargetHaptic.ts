import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '../../ui/useHaptics';

/** Plays a haptic whenever the lifted item passes from one drop target to another. */
export function useTargetHaptic<Key extends string | number>(
  targetKey: DerivedValue<Key | null>,
): void {
  const playHaptic = useHaptics();
  useAnimatedReaction(
    () => targetKey.get(),
    (key, previousKey) => {
      if (key !== null && previousKey !== null && key !== previousKey)
        scheduleOnRN(playHaptic, 'selection');
    },
  );
}
