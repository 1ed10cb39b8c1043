import { formatCount } from '@tidelane/domain/formatCount';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { useContentInsets } from '../../ui/useContentInsets';
import type { ReviewProps } from './useImportPreview';

interface ImportFooterProps extends ReviewProps {
  onPress(): void;
}

/** The Import button, with the reason when it is disabled. */
export function ImportFooter({ preview, choices, onPress }: ImportFooterProps): ReactElement {
  const styles = useStyles();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const isOnline = useIsOnline();
  const needsDateOrder = preview.ambiguousDate !== undefined && !choices.dateOrder;
  const isDisabled = needsDateOrder || !isOnline;
  return (
    <View style={[styles.footer, { paddingHorizontal, paddingBottom: paddingBottom - spacing.md }]}>
      {isDisabled && (
        <Text variant="caption" color="muted" align="center">
          {needsDateOrder
            ? 'Say how the dates are written first.'
            : 'Importing needs a connection.'}
        </Text>
      )}
      <Button
        label={`Import ${formatCount(preview.tasks.length, 'task')}`}
        disabled={isDisabled}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
