import type { KeyValueStorage } from './key-value-storage';
import { APP_STATE_KEY } from './keys';
import { versionedStateSchema } from './schemas';
import { readRequiredValue, writeValue } from './stored-value';

/**
 * Converts the stored values to the next schema version. An interrupted migration runs again from
 * its start, so it must accept values that it has already converted. It must also write them
 * again, because iOS reads a failed write back from its cache.
 */
export type Migration = (storage: KeyValueStorage) => Promise<void>;

/** The migration at index `n` converts schema version `n + 1`. Entries are only ever appended. */
export const MIGRATIONS: readonly Migration[] = [];

export function getSchemaVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

/** Returns whether any migration ran. Rejects, writing nothing, if `schemaVersion` is newer. */
export async function runMigrations(
  storage: KeyValueStorage,
  migrations: readonly Migration[],
): Promise<boolean> {
  const readState = () => readRequiredValue(storage, APP_STATE_KEY, versionedStateSchema);
  const latestVersion = getSchemaVersion(migrations);
  let { schemaVersion } = await readState();
  if (schemaVersion > latestVersion) {
    throw new RangeError(`schemaVersion is ${schemaVersion}; latest supported is ${latestVersion}`);
  }

  const pendingMigrations = migrations.slice(schemaVersion - 1);
  for (const migrate of pendingMigrations) {
    await migrate(storage);
    schemaVersion += 1;
    await writeValue(storage, APP_STATE_KEY, { ...(await readState()), schemaVersion });
  }
  return pendingMigrations.length > 0;
}
