import type { ReactElement } from 'react';
import { confirmDiscard } from './confirmDiscard';
import { Overlay } from './overlay/Overlay';
import { SheetPanel, type SheetPanelProps } from './overlay/SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** Unmounting a visible sheet also closes it, with the same animation. */
  visible: boolean;
  /** While true, a dismissal asks for confirmation before it calls `onClose`. */
  hasUnsavedChanges?: boolean;
}

/**
 * A modal bottom sheet sized to its content, which is mounted only while it is open. The content
 * sees the contexts above `UiProvider`, `useNavigation` and `useRoute`, but no other context.
 */
export function Sheet({
  visible,
  hasUnsavedChanges = false,
  onClose,
  ...panelProps
}: SheetProps): ReactElement | null {
  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  if (!visible) return null;
  return (
    <Overlay onClose={requestClose}>
      <SheetPanel {...panelProps} onClose={requestClose} />
    </Overlay>
  );
}
