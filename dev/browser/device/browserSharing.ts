import type { RemoteFile, Sharing } from '../../../mobile/src/services/Sharing';
import { createDomElement } from './createDomElement';
import { fetchBlob } from './fetchBlob';
import { showSystemDialog } from './showSystemDialog';

function downloadBlob(fileName: string, content: Blob): void {
  const objectUrl = URL.createObjectURL(content);
  createDomElement('a', { href: objectUrl, download: fileName }).click();
  URL.revokeObjectURL(objectUrl);
}

async function downloadRemoteFile(file: RemoteFile): Promise<void> {
  downloadBlob(file.name, await fetchBlob(file.url));
}

/** Downloads and a text panel in place of the share sheet and the file viewer. */
export const browserSharing: Sharing = {
  async shareText(text) {
    await showSystemDialog({ title: 'Share', content: text, dismissLabel: 'Close' });
  },

  async shareTextFile(file) {
    downloadBlob(file.name, new Blob([file.content], { type: file.mime }));
  },

  shareRemoteFile: downloadRemoteFile,
  openRemoteFile: downloadRemoteFile,
  // A download leaves no copy in the app.
  clearCachedFiles: () => Promise.resolve(),
};
