import { spacing } from '@tidelane/theme';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  /** `scroll` keeps one line, and extends over the parent's 16 pt side padding. */
  layout?: 'wrap' | 'scroll';
  /** Opens a `scroll` row at its last chips. */
  startsAtEnd?: boolean;
  role?: 'group' | 'radiogroup' | 'tablist';
  /** The accessible name of the group. */
  label?: string;
}

/** Lays out chips in wrapping lines or in one scrolling line. */
export function ChipRow({
  children,
  layout = 'wrap',
  startsAtEnd = false,
  role = 'group',
  label,
}: ChipRowProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  const row = (
    <View role={role} aria-label={label} style={[styles.row, styles[layout]]}>
      {children}
    </View>
  );
  if (layout === 'wrap') return row;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onContentSizeChange={startsAtEnd ? scrollToEnd : undefined}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: spacing.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
