import type { Instant } from '@tidelane/domain/model/base';
import { formatClockSeconds } from '@tidelane/domain/time/durations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '../../ui/Text';
import { useElapsedText } from './useElapsedText';

interface TimerClockProps extends Pick<TextProps, 'variant' | 'color'> {
  startedAt: Instant;
}

const MAX_FONT_SCALE = 1.4;

/**
 * A running timer as "0:42:17". The font has no tabular digits, so hidden zeros, its widest digit,
 * reserve the width of the seconds and keep the layout still.
 */
export function TimerClock({ startedAt, ...textProps }: TimerClockProps): ReactElement {
  const text = useElapsedText(startedAt, formatClockSeconds);
  return (
    <View>
      <Text {...textProps} aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.spacer}>
        {text.replace(/\d\d$/, '00')}
      </Text>
      <Text
        {...textProps}
        role="timer"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={StyleSheet.absoluteFill}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ spacer: { opacity: 0, paddingRight: 2 } });
