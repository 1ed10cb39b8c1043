import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './createStyles';
import { ScreenBannerContext } from './ScreenBannerContext';
import { ContentWidthContext } from './useContentInsets';
import { useLayout } from './useLayout';

interface ScreenProps {
  /** Handles the top safe area. Without a header, the screen pads for it. */
  header?: ReactNode;
  children: ReactNode;
}

/** The root of every screen: its header, the app's banners, then the content. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useLayout();
  const banner = useContext(ScreenBannerContext);
  const [contentWidth, setContentWidth] = useState<number | null>(null);
  return (
    <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
      {header}
      {banner}
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden screen measures 0; keeping the last width avoids a reflow when it returns.
          if (layout.width > 0) setContentWidth(layout.width);
        }}
        style={[styles.content, { marginLeft: insets.left, marginRight: insets.right }]}
      >
        <ContentWidthContext value={contentWidth ?? windowWidth}>{children}</ContentWidthContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
