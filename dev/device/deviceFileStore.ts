import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { convertPathToUri, convertUriToPath } from '../../mobile/src/device/fileUri';
import type { FileStore } from '../../mobile/src/services/FileStore';
import { findDemoFile } from '../data/demo/demoFiles';

const STORE_DIRECTORY = `${DocumentDirectoryPath}/file-store`;

/** The path has an extension, because the iOS image loader appends `.png` to one without. */
function getFilePath(key: string): string {
  return `${STORE_DIRECTORY}/${key.replaceAll('/', '_')}.bin`;
}

async function removeFile(key: string): Promise<void> {
  if (await exists(getFilePath(key))) await unlink(getFilePath(key));
}

/** Keeps files in the app's document directory, so only this device can open them. */
export const deviceFileStore: FileStore = {
  async upload(file, onProgress) {
    await mkdir(STORE_DIRECTORY);
    // On iOS `copyFile` rejects when the destination exists, as it can on a retry.
    await removeFile(file.key);
    await copyFile(convertUriToPath(file.uri), getFilePath(file.key));
    onProgress(1);
  },

  async getUrl(key) {
    const path = getFilePath(key);
    if (await exists(path)) return convertPathToUri(path);

    const demoFile = findDemoFile(key);
    if (!demoFile) throw new Error(`No file is stored under key "${key}"`);
    await mkdir(STORE_DIRECTORY);
    await writeFile(path, demoFile.text, 'utf8');
    return convertPathToUri(path);
  },

  remove: removeFile,
};
