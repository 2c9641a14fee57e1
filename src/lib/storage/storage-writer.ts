import { ignoreFailure } from './ignore-failure';
import type { KeyValueStorage } from './key-value-storage';
import { RESERVED_SPACE_KEY } from './keys';
import { MAX_VALUE_BYTES, writeValue } from './stored-value';

/** The first size has room for any commit; the others are for storage that is already low. */
const RESERVED_BYTE_COUNTS = [MAX_VALUE_BYTES, 250_000, 20_000];

/** Performs the writes and removals of an open library, and tracks which keys exist. */
export class StorageWriter {
  private readonly storage: KeyValueStorage;
  /** Includes the key of a failed write, which may exist all the same. */
  private storedKeys = new Set<string>();
  /** Keys that nothing references. Each stays here until its removal has succeeded. */
  private readonly obsoleteKeys = new Set<string>();
  /** The values that overwrite obsolete keys whose removal fails. */
  private readonly tombstonesByKey = new Map<string, unknown>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async refreshKeys(): Promise<void> {
    this.storedKeys = new Set(await this.storage.getAllKeys());
  }

  hasKey(key: string): boolean {
    return this.storedKeys.has(key);
  }

  findKeys(isMatch: (key: string) => boolean): string[] {
    return [...this.storedKeys].filter(isMatch);
  }

  async write(key: string, value: unknown): Promise<void> {
    this.storedKeys.add(key);
    await writeValue(this.storage, key, value);
    this.unmarkObsolete(key);
  }

  /** Writes the commit of a delete, giving up the reserved space if storage is full. */
  async writeDeletion(key: string, value: unknown): Promise<void> {
    // A leftover draft of the deleted record would look like the draft of a new record.
    await this.removeObsoleteKeys();
    try {
      await this.write(key, value);
    } catch {
      await this.removeKeys([RESERVED_SPACE_KEY]);
      await this.write(key, value);
    }
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys);
    for (const key of keys) {
      this.storedKeys.delete(key);
      this.unmarkObsolete(key);
    }
  }

  markObsolete(keys: readonly string[]): void {
    for (const key of keys) {
      if (this.storedKeys.has(key)) this.obsoleteKeys.add(key);
    }
  }

  /** Like `markObsolete`, but `tombstone` overwrites the value of `key` if its removal fails. */
  markObsoleteWithTombstone(key: string, tombstone: unknown): void {
    this.markObsolete([key]);
    if (this.obsoleteKeys.has(key)) this.tombstonesByKey.set(key, tombstone);
  }

  async removeObsoleteKeys(): Promise<void> {
    try {
      await this.removeKeys([...this.obsoleteKeys]);
    } catch (error) {
      await ignoreFailure(this.writeTombstones());
      throw error;
    }
  }

  /** Removes the obsolete keys, then restores the reserved space. Never rejects. */
  async cleanUp(): Promise<void> {
    await ignoreFailure(this.removeObsoleteKeys());
    for (const byteCount of RESERVED_BYTE_COUNTS) {
      if (this.hasKey(RESERVED_SPACE_KEY)) return;
      await ignoreFailure(this.reserveSpace(byteCount));
    }
  }

  private unmarkObsolete(key: string): void {
    this.obsoleteKeys.delete(key);
    this.tombstonesByKey.delete(key);
  }

  private async writeTombstones(): Promise<void> {
    for (const [key, tombstone] of this.tombstonesByKey) {
      await writeValue(this.storage, key, tombstone);
      this.tombstonesByKey.delete(key);
    }
  }

  private async reserveSpace(byteCount: number): Promise<void> {
    await this.storage.setItem(RESERVED_SPACE_KEY, ' '.repeat(byteCount));
    this.storedKeys.add(RESERVED_SPACE_KEY);
  }
}
