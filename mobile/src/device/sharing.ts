import { viewDocument } from '@react-native-documents/viewer';
import Share, { type ShareOptions } from 'react-native-share';
import type { Sharing } from '../services/Sharing';
import { cacheRemoteFile, cacheTextFile, clearCachedFiles } from './fileCache';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export const sharing: Sharing = {
  async shareText(text) {
    await openShareSheet({ message: text });
  },
  async shareTextFile(file) {
    await openShareSheet({ url: await cacheTextFile(file), type: file.mime });
  },
  async shareRemoteFile(file) {
    await openShareSheet({ url: await cacheRemoteFile(file), type: file.mime });
  },
  async openRemoteFile(file) {
    await viewDocument({ uri: await cacheRemoteFile(file), mimeType: file.mime });
  },
  clearCachedFiles,
};
