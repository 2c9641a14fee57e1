export type Platform = 'android' | 'ios';

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;
const IOS_MAX_INLINE_LENGTH = 1_024;

function countBytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

/** What AsyncStorage's native module does with one key on each platform. */
export class PhoneDisk {
  readonly entries: Map<string, string>;
  readonly unreadableKeys = new Set<string>();
  /** The values of failed long writes, which iOS serves until the process ends. */
  readonly cachedValues = new Map<string, string>();
  capacityBytes = Infinity;
  private readonly platform: Platform;

  constructor(entries: Record<string, string>, platform: Platform) {
    this.entries = new Map(Object.entries(entries));
    this.platform = platform;
  }

  getUsedBytes(): number {
    return [...this.entries.values()].reduce((total, value) => total + countBytes(value), 0);
  }

  read(key: string): string | null {
    const value = this.entries.get(key);
    if (value === undefined) return null;
    if (this.platform === 'ios') {
      return this.cachedValues.get(key) ?? (this.unreadableKeys.has(key) ? null : value);
    }
    // UTF-8 needs at most three bytes for one UTF-16 code unit.
    const isTooLarge =
      value.length * 3 > ANDROID_MAX_READ_BYTES && countBytes(value) > ANDROID_MAX_READ_BYTES;
    if (isTooLarge || this.unreadableKeys.has(key)) {
      throw new Error(`value for key "${key}" is unreadable`);
    }
    return value;
  }

  /** The old value is freed only after the write, so both need room at once. */
  hasCapacityFor(value: string): boolean {
    return (
      this.capacityBytes === Infinity ||
      this.getUsedBytes() + countBytes(value) <= this.capacityBytes
    );
  }

  write(key: string, value: string): void {
    this.remove(key);
    this.entries.set(key, value);
  }

  /** On iOS a failed write still has an effect: a short value persists, a long one is cached. */
  applyFailedWrite(key: string, value: string): void {
    if (this.platform !== 'ios') return;
    if (value.length <= IOS_MAX_INLINE_LENGTH) {
      this.write(key, value);
    } else {
      this.cachedValues.set(key, value);
    }
  }

  /** iOS deletes the file of a long value before it stores a short one in its manifest. */
  applyKilledWrite(key: string, value: string): void {
    const isShrinking =
      value.length <= IOS_MAX_INLINE_LENGTH &&
      (this.entries.get(key)?.length ?? 0) > IOS_MAX_INLINE_LENGTH;
    if (this.platform === 'ios' && isShrinking) this.remove(key);
  }

  remove(key: string): void {
    this.entries.delete(key);
    this.cachedValues.delete(key);
    this.unreadableKeys.delete(key);
  }

  /** Android removes all of `keys` in one transaction; iOS stops after the first `removedCount`. */
  applyInterruptedRemoval(keys: readonly string[], removedCount: number): void {
    if (this.platform === 'ios') keys.slice(0, removedCount).forEach((key) => this.remove(key));
  }
}
