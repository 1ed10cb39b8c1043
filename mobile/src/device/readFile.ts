import { read, readFile } from '@dr.pogodin/react-native-fs';
import { z } from 'zod';
import type { LocalFile } from '../services/FilePicker';
import { convertUriToPath } from './fileUri';

function readBase64(uri: string): Promise<string> {
  return readFile(convertUriToPath(uri), 'base64');
}

export async function readBytes({ uri }: Pick<LocalFile, 'uri'>): Promise<Uint8Array> {
  return z.util.base64ToUint8Array(await readBase64(uri));
}

export function readHeader({ uri }: LocalFile, byteCount: number): Promise<string> {
  // The library's `ascii` encoding is Latin-1.
  return read(convertUriToPath(uri), byteCount, 0, 'ascii');
}

export async function readDataUrl({ uri, mime }: LocalFile): Promise<string> {
  return `data:${mime};base64,${await readBase64(uri)}`;
}
