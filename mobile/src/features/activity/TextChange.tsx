import type { ValueChange } from '@tidelane/domain/model/activity';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';

interface TextChangeProps {
  change: ValueChange;
}

/** The old text of a title or a description, struck through, above the new one. */
export function TextChange({ change: { from, to } }: TextChangeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {from !== null && (
        <Text
          aria-label={`From: ${from}`}
          variant="caption"
          color="muted"
          selectable
          style={styles.oldText}
        >
          {from}
        </Text>
      )}
      {to !== null && (
        <Text aria-label={`To: ${to}`} variant="caption" selectable>
          {to}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  box: {
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  oldText: { textDecorationLine: 'line-through' },
}));
