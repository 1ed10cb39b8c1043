import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from '../Button';
import { createStyles } from '../createStyles';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  action?: ButtonAction;
  onClose(): void;
}

/** The header does not scroll, so it must leave room for the content. */
const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: 1.5 };

/** A sheet's drag handle, title, optional action and Close button. */
export function SheetHeader({ title, subtitle, action, onClose }: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" {...TEXT_LIMITS}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" {...TEXT_LIMITS} style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action && <Button {...action} variant="ghost" size="small" />}
        <IconButton icon={X} label="Close" color="muted" size="md" onPress={onClose} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.lg },
  titles: { flex: 1 },
  subtitle: { marginBottom: spacing.sm },
}));
