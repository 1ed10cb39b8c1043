import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionRow, type OptionContent } from './OptionRow';
import { Sheet } from './Sheet';

export interface MenuItem extends OptionContent {
  isSelected?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  visible: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
}

/** A sheet of actions. Choosing an item calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  function chooseItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="menu" style={styles.menu}>
        {items.map((item, index) => (
          <OptionRow
            key={index}
            role="menuitem"
            option={item}
            isSelected={item.isSelected}
            onPress={() => chooseItem(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ menu: { marginHorizontal: -spacing.lg } });
