import { spacing } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '../Button';
import { IsInSheetContext } from '../overlay/IsInSheetContext';
import { Text } from '../Text';

interface DropdownHeaderProps {
  label: string;
  closeAction: ButtonAction;
  searchField?: ReactNode;
}

/** The fixed top of a dropdown list: its label, its close button and its search field. */
export function DropdownHeader({
  label,
  closeAction,
  searchField,
}: DropdownHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text
          variant="overline"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
        <Button {...closeAction} variant="ghost" size="small" />
      </View>
      {/* The list is in a native modal, so its search field must not move a sheet behind it. */}
      <IsInSheetContext value={false}>{searchField}</IsInSheetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingLeft: spacing.sm },
});
