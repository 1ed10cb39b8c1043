import { sizes } from '@tidelane/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ButtonAction } from '../Button';
import { createStyles } from '../createStyles';
import { Backdrop } from './Backdrop';
import { SheetContainer } from './SheetContainer';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** A request to close. The sheet stays open until `visible` becomes false. */
  onClose(): void;
  headerAction?: ButtonAction;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Lays out a sheet's header, scrolling content and footer, and sizes the sheet to their sum. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  headerAction,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState<number>(sizes.control);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const height = Math.ceil(headerHeight + contentHeight + footerHeight);
  return (
    <>
      <Backdrop onPress={onClose} />
      <SheetContainer label={title} height={height} onClose={onClose}>
        <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
          <SheetHeader title={title} subtitle={subtitle} action={headerAction} onClose={onClose} />
        </View>
        <SheetScrollView onContentHeightChange={setContentHeight}>{children}</SheetScrollView>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ paddingBottom: insets.bottom }}
        >
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </SheetContainer>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
