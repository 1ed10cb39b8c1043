import AtSign from 'lucide-react-native/icons/at-sign';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

const PREFIX_BUTTONS = [
  { prefix: '@', icon: AtSign, label: 'Assign someone' },
  { prefix: '#', icon: Hash, label: 'Add a label' },
  { prefix: '!', icon: Flag, label: 'Set the priority' },
];

interface ComposerToolbarProps {
  cardCount: number;
  onAppendPrefix(prefix: string): void;
  onSubmit(): void;
}

/** The submit button, and shortcuts for the symbols that phone keyboards keep on another page. */
export function ComposerToolbar({
  cardCount,
  onAppendPrefix,
  onSubmit,
}: ComposerToolbarProps): ReactElement {
  return (
    <View style={styles.row}>
      {PREFIX_BUTTONS.map(({ prefix, ...button }) => (
        <IconButton
          key={prefix}
          {...button}
          color="muted"
          size="md"
          onPress={() => onAppendPrefix(prefix)}
        />
      ))}
      <Button
        label={cardCount > 1 ? `Add ${cardCount} cards` : 'Add card'}
        onPress={onSubmit}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  submit: { marginLeft: 'auto', minWidth: 140 },
});
