import type { ReactElement } from 'react';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { resolveConfirmation, useConfirmationStore } from './confirmAction';
import { Dialog } from './Dialog';

/** Renders the dialog that `confirmAction` requested. */
export function DialogHost(): ReactElement | null {
  const confirmation = useConfirmationStore(state => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={() => resolveConfirmation(false)}
      actions={
        <ButtonRow>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => resolveConfirmation(false)}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
        </ButtonRow>
      }
    />
  );
}
