import type { TextVariant } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createStyles } from './createStyles';
import { getTextColor, type TextColor } from './getTextColor';
import { useTheme } from './useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
}

/** Text in the app's type scale. A nested `Text` needs its own `variant` and `color`. */
export function Text({
  variant = 'body',
  color = 'default',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      {...textProps}
      numberOfLines={getLineLimit(textProps)}
      style={[
        styles.text,
        styles[variant],
        align && styles[align],
        { color: getTextColor(theme, color) },
        style,
      ]}
    />
  );
}

/** A limit of several lines grows with the text size, so that large text loses no more words. */
function getLineLimit({
  numberOfLines,
  maxFontSizeMultiplier,
}: NativeTextProps): number | undefined {
  if (!numberOfLines || numberOfLines === 1 || maxFontSizeMultiplier) return numberOfLines;
  return Math.round(numberOfLines * Math.max(1, PixelRatio.getFontScale()));
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  // Lets a long word wrap when the text shrinks in a row.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
