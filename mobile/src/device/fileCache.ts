import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { RemoteFile, TextFile } from '../services/Sharing';
import { convertPathToUri, convertUriToPath, isFileUri } from './fileUri';

const HTTP_OK = 200;
const CACHE_DIRECTORY = `${CachesDirectoryPath}/sharing`;

/** Each file gets its own directory, so that the receiving app sees `fileName` and none collide. */
async function createCachePath(fileName: string): Promise<string> {
  const directory = `${CACHE_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  return `${directory}/${fileName.replaceAll('/', '_')}`;
}

/** Writes `file` to the cache directory and returns its `file://` URI. */
export async function cacheTextFile(file: TextFile): Promise<string> {
  const path = await createCachePath(file.name);
  await writeFile(path, file.content, 'utf8');
  return convertPathToUri(path);
}

async function downloadToPath(url: string, path: string): Promise<void> {
  const { statusCode } = await downloadFile({ fromUrl: url, toFile: path }).promise;
  if (statusCode !== HTTP_OK) throw new Error(`Download failed with HTTP status ${statusCode}`);
}

/** Copies or downloads `file` to the cache directory and returns its `file://` URI. */
export async function cacheRemoteFile(file: RemoteFile): Promise<string> {
  const path = await createCachePath(file.name);
  if (isFileUri(file.url)) await copyFile(convertUriToPath(file.url), path);
  else await downloadToPath(file.url, path);
  return convertPathToUri(path);
}

export async function clearCachedFiles(): Promise<void> {
  if (await exists(CACHE_DIRECTORY)) await unlink(CACHE_DIRECTORY);
}
