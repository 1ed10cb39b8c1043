import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { spacing } from '@tidelane/theme';
import { noop } from 'es-toolkit';
import { createContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';

interface SheetScrollViewProps {
  onContentHeightChange(height: number): void;
  children: ReactNode;
}

/** Room for a field's label above its input, and for its error below. */
const INPUT_MARGIN = spacing.xxl;

/** Tells the enclosing `SheetScrollView` which of its inputs has the focus. */
export const SetFocusedInputContext = createContext<(input: HostInstance | null) => void>(noop);

/** A sheet's content. It keeps the focused input in view when the keyboard shortens the sheet. */
export function SheetScrollView({
  onContentHeightChange,
  children,
}: SheetScrollViewProps): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [focusedInput, setFocusedInput] = useState<HostInstance | null>(null);

  function revealFocusedInput(viewportHeight: number): void {
    if (!contentRef.current) return;
    focusedInput?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top - INPUT_MARGIN, top + height + INPUT_MARGIN - viewportHeight);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => revealFocusedInput(event.nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        onLayout={event => onContentHeightChange(event.nativeEvent.layout.height)}
        style={styles.content}
      >
        <SetFocusedInputContext value={setFocusedInput}>{children}</SetFocusedInputContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
