import { noop } from 'es-toolkit';
import { getUserPrefix, listKeys, removeKeys, type KeyValueStorage } from './KeyValueStorage';

const COPY_FORMAT_VERSION = 1;

/**
 * Server data saved on the device for one user and one scope, such as a workspace. It can always
 * be fetched again, so a damaged value reads as missing and a failed write is dropped.
 */
export class SavedCopy {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    scope: string,
  ) {
    this.prefix = `${getUserPrefix(userId)}copy/v${COPY_FORMAT_VERSION}/${scope}/`;
  }

  /** Returns the values in the order of `names`, or null if any is missing or damaged. */
  async readValues(names: string[]): Promise<unknown[] | null> {
    const keys = names.map(name => this.prefix + name);
    try {
      const values = await this.storage.getMany(keys);
      return keys.map(key => JSON.parse(values[key] ?? ''));
    } catch {
      return null;
    }
  }

  async readDocuments<Document>(name: string): Promise<Document[] | null> {
    const [value] = (await this.readValues([name])) ?? [];
    return isDocumentList(value) ? (value as Document[]) : null;
  }

  /** Writes all values or none. Resolves to whether they were written. */
  writeValues(valuesByName: Record<string, unknown>): Promise<boolean> {
    const entries = Object.entries(valuesByName).map(([name, value]) => [
      this.prefix + name,
      JSON.stringify(value),
    ]);
    return this.storage.setMany(Object.fromEntries(entries)).then(
      () => true,
      () => false,
    );
  }

  removeAll(): Promise<void> {
    return listKeys(this.storage, this.prefix)
      .then(keys => removeKeys(this.storage, keys))
      .catch(noop);
  }
}

export function isDocumentList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every(item => typeof item?.id === 'string' && typeof item.revision === 'number')
  );
}
