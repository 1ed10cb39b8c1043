import type { ReactElement } from 'react';
import { DialogPanel, type DialogPanelProps } from './overlay/DialogPanel';
import { Overlay } from './overlay/Overlay';

interface DialogProps extends DialogPanelProps {
  visible: boolean;
}

/** A centered modal dialog. For a yes-or-no question, call `confirmAction` instead. */
export function Dialog({ visible, ...panelProps }: DialogProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay onClose={panelProps.onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}
