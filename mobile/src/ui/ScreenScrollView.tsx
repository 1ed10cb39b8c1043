import { spacing } from '@tidelane/theme';
import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useContentInsets, type ContentWidth } from './useContentInsets';

interface ScreenScrollViewProps extends ScrollViewProps {
  width?: ContentWidth;
  ref?: Ref<ScrollView>;
}

/** The scrolling content of a `Screen`, with a 12 pt gap between its children. */
export function ScreenScrollView({
  width,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const contentInsets = useContentInsets(width);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentInsets, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
