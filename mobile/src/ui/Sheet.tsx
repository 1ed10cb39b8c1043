import type { ReactElement } from 'react';
import { Overlay } from './overlay/Overlay';
import { SheetPanel, type SheetPanelProps } from './overlay/SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** Unmounting a visible sheet also closes it, with the same animation. */
  visible: boolean;
}

/**
 * A modal bottom sheet sized to its content, which is mounted only while it is open. The content
 * sees the contexts above `UiProvider`, `useNavigation` and `useRoute`, but no other context.
 */
export function Sheet({ visible, ...panelProps }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
