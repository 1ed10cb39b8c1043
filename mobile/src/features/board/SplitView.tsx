import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { ContentWidthContext } from '../../ui/useContentInsets';
import { useLayout } from '../../ui/useLayout';

const TABLET_PANE_WIDTH = 420;

interface SplitViewProps {
  pane: ReactNode;
  children: ReactNode;
}

/** Content with an optional pane at its right. In a window that turns narrow, the pane covers it. */
export function SplitView({ pane, children }: SplitViewProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const availableWidth = useContext(ContentWidthContext);
  const paneWidth = isTablet ? TABLET_PANE_WIDTH : availableWidth;
  const contentWidth = pane && isTablet ? availableWidth - paneWidth : availableWidth;
  return (
    <>
      <View style={[styles.content, { width: contentWidth }]}>
        <ContentWidthContext value={contentWidth}>{children}</ContentWidthContext>
      </View>
      {pane ? (
        <View style={[styles.pane, { width: paneWidth }]}>
          <ContentWidthContext value={paneWidth}>{pane}</ContentWidthContext>
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1 },
  pane: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.background,
  },
}));
