import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';

interface RowMenuButtonProps {
  title: string;
  /** The button's accessible name. */
  label?: string;
  items: MenuItem[];
}

/** The "…" button of a row in a section of Task detail, with its menu. */
export function RowMenuButton({
  title,
  label = `Options for ${title}`,
  items,
}: RowMenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label}
        color="muted"
        size="md"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet visible={isOpen} title={title} items={items} onClose={() => setIsOpen(false)} />
    </>
  );
}
