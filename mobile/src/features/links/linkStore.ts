import { parseLink, type LinkTarget } from '@tidelane/domain/links';
import { create } from 'zustand';
import { showToast } from '../../ui/showToast';

/** The link that waits for sign-in, or for the navigator of its workspace to mount. */
export const useLinkStore = create<{ pendingTarget: LinkTarget | null }>(() => ({
  pendingTarget: null,
}));

/** Hands a `tidelane://` URL to `LinkHandler`. */
export function openLink(url: string): void {
  const pendingTarget = parseLink(url);
  if (pendingTarget) useLinkStore.setState({ pendingTarget });
  else showToast({ message: 'This link does not work. Ask for it to be shared again.' });
}

export function clearPendingLink(): void {
  useLinkStore.setState({ pendingTarget: null });
}
