import { confirmAction } from './confirmAction';

/** Asks before a form with unsaved changes closes. Resolves to true when they may be dropped. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
