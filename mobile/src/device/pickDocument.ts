import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { LocalFile } from '../services/FilePicker';
import { readBytes } from './readFile';

export async function pickDocument(): Promise<LocalFile | null> {
  try {
    // An Android document provider may omit the name, the type and the size.
    const [{ uri, name, type, size }] = await pick({ mode: 'import' });
    return {
      uri,
      name: name ?? 'Untitled',
      mime: type ?? 'application/octet-stream',
      sizeBytes: size ?? (await readBytes({ uri })).byteLength,
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
