import type { KeyValueStorage } from './key-value-storage';
import type { Schema } from './schemas';

/** Android accepts a value over about 2 MB and then cannot read it. */
export const MAX_VALUE_BYTES = 1_900_000;

/** iOS replaces a value atomically only while it is longer than 1,024 characters. */
const MIN_VALUE_LENGTH = 1_025;

const MAX_BYTES_PER_CODE_UNIT = 3;

function assertValueSize(key: string, json: string): void {
  if (json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(
      `value for key "${key}" is ${byteCount} bytes; limit is ${MAX_VALUE_BYTES}`,
    );
  }
}

/** Writes `value` as padded JSON with one `setItem`. */
export async function writeValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const json = JSON.stringify(value);
  assertValueSize(key, json);
  await storage.setItem(key, json.padEnd(MIN_VALUE_LENGTH));
}

/** Returns null if `json` is null, is not JSON or does not match `schema`. */
export function parseValue<Value>(json: string | null, schema: Schema<Value>): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function readItem(storage: KeyValueStorage, key: string): Promise<string | null> {
  return storage.getItem(key).catch(() => null);
}

/** Returns null if the value of `key` is missing, unreadable or invalid. */
export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema<Value>,
): Promise<Value | null> {
  return parseValue(await readItem(storage, key), schema);
}

export async function readRequiredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema<Value>,
): Promise<Value> {
  const value = await readValue(storage, key, schema);
  if (value === null) throw new Error(`value for key "${key}" is missing, unreadable or invalid`);
  return value;
}

/** Returns the raw value of each of `keys`, or null for one that is missing or unreadable. */
export async function readItems(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Map<string, string | null>> {
  if (keys.length === 0) return new Map();
  try {
    return new Map(await storage.multiGet(keys));
  } catch {
    // One unreadable key rejects the whole multiGet.
    const items = new Map<string, string | null>();
    for (const key of keys) items.set(key, await readItem(storage, key));
    return items;
  }
}
