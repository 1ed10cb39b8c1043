import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message for a few seconds, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function dismissActionToast(): void {
  if (useToastStore.getState().toast?.action) dismissToast();
}
