import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './createStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useMaxFontScale } from './useMaxFontScale';

interface ScreenHeaderProps {
  /** A string is rendered as the screen's heading; an element replaces the title block. */
  title: string | ReactElement;
  subtitle?: string | null;
  /** Shows the back chevron. */
  onBack?(): void;
  /** Controls at the right, usually `IconButton`s. */
  actions?: ReactNode;
  /** Below the title row, such as a progress bar or a segmented control. */
  children?: ReactNode;
}

/** The header stays on screen, so its text scales less than the content's. */
const MAX_FONT_SCALE = 1.5;

/** The bar at the top of a screen. It extends under the status bar. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale(MAX_FONT_SCALE);
  const { fontScale } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.titlesWithoutBack]}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={fontScale > 1 ? 2 : 1}
              maxFontSizeMultiplier={maxFontScale}
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.children}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 60, padding: spacing.xs },
  titles: { flex: 1, paddingRight: spacing.sm },
  titlesWithoutBack: { paddingLeft: spacing.md },
  children: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
