import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyles } from '../createStyles';
import { useOverlayFade } from './useOverlayFade';

interface BackdropProps {
  onPress(): void;
}

/** Dims the app behind an overlay. Screen readers skip it and use the overlay's own buttons. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useOverlayFade();
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
