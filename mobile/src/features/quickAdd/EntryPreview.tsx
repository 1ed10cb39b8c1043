import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { TokenChips } from './TokenChips';
import type { EntryDraft } from './useEntryDraft';

interface EntryPreviewProps {
  draft: EntryDraft;
}

/** What the draft will create: the chips of one card, or a list with one card per line. */
export function EntryPreview({ draft }: EntryPreviewProps): ReactElement {
  const styles = useStyles();
  const { entries, lines, setText, dismissToken } = draft;

  if (entries.length <= 1) {
    const tokens = entries[0]?.tokens ?? [];
    return <TokenChips tokens={tokens} onDismiss={token => dismissToken(0, token)} />;
  }
  return (
    <View style={styles.list}>
      <SectionHeader
        title="One card per line"
        action={{ label: 'Join into one', onPress: () => setText(lines.join(' ')) }}
      />
      {entries.map(({ title, tokens }, index) => (
        <View key={index} style={styles.entry}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <TokenChips tokens={tokens} onDismiss={token => dismissToken(index, token)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  list: { gap: spacing.xs },
  entry: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
