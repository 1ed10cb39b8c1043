import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Closes the pending confirmation, if any, and resolves its promise with `isConfirmed`. */
export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Asks in a dialog. Resolves to false when the user cancels or another call replaces this one. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise(resolve => {
    useConfirmationStore.setState({ confirmation: { ...options, resolve } });
  });
}
