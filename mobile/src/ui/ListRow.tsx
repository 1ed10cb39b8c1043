import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Before the title: an `IconTile`, an `Avatar` or an `Icon`. */
  leading?: ReactNode;
  /** Read-only content after the title, or below it with large text. Inside the pressable area. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside the pressable area. */
  actions?: ReactNode;
  /** Below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row without `actions`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** One row of a list. It has no side padding: put it in `<Card padding="rows">` or a `Sheet`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !actions,
  isDestructive = false,
  disabled,
  'aria-label': accessibleName,
  style,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'default'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {hasChevron && <Icon icon={ChevronRight} color="muted" />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          aria-label={accessibleName}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  stackedTrailing: { flexDirection: 'row', marginTop: spacing.xxs },
}));
