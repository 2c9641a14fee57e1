import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

import { PhoneDisk, type Platform } from './phone-disk';

export interface StorageCall {
  readonly method: keyof KeyValueStorage;
  readonly keys: readonly string[];
}

export interface Interruption {
  /** After 'kill', this call and every later one stay pending until `restart`. */
  readonly kind: 'reject' | 'kill';
  /** Counted from 0, starting with the next call. */
  readonly callIndex: number;
  /** How many keys an interrupted `multiRemove` removes on iOS. The default is 0. */
  readonly removedCount?: number;
}

/** An in-memory KeyValueStorage that fails in the ways that the phones do. */
export interface MemoryStorage extends KeyValueStorage {
  getEntries(): Record<string, string>;
  getCalls(): readonly StorageCall[];
  getUsedBytes(): number;
  setCapacity(byteCount: number): void;
  /** Android rejects a read of `key`; iOS reports it as missing. */
  makeUnreadable(key: string): void;
  /** Rejects every `setItem` and `multiRemove`. */
  failWrites(): void;
  failReads(): void;
  /** Rejects every call that `isFailing` matches. */
  failCalls(isFailing: (call: StorageCall) => boolean): void;
  /** Resolves when the interruption happens. */
  interrupt(interruption: Interruption): Promise<void>;
  /** Ends every failure, pending interruption and unreadable key. The capacity stays. */
  clearFailures(): void;
  /** Starts a new process on the same entries. */
  restart(): void;
}

const isWrite = ({ method }: StorageCall) => method === 'setItem' || method === 'multiRemove';

export function createMemoryStorage(
  initialEntries: Record<string, string> = {},
  platform: Platform = 'android',
): MemoryStorage {
  const disk = new PhoneDisk(initialEntries, platform);
  const calls: StorageCall[] = [];
  let failureFilters: ((call: StorageCall) => boolean)[] = [];
  let scheduled: (Interruption & { readonly onInterrupt: () => void }) | null = null;
  let isKilled = false;

  /** Records `call`, then runs `complete`, or `abort` for the partial effect of a failure. */
  async function performCall<Result>(
    call: StorageCall,
    complete: () => Result,
    abort?: (interruption: Omit<Interruption, 'callIndex'>) => void,
  ): Promise<Result> {
    if (isKilled) return new Promise(() => {});
    const interruption = scheduled?.callIndex === calls.length ? scheduled : null;
    calls.push(call);
    if (!interruption && !failureFilters.some((isFailing) => isFailing(call))) return complete();

    abort?.(interruption ?? { kind: 'reject' });
    interruption?.onInterrupt();
    isKilled = interruption?.kind === 'kill';
    if (isKilled) return new Promise(() => {});
    throw new Error(`${call.method} failed`);
  }

  function writeItem(key: string, value: string): void {
    if (!disk.hasCapacityFor(value)) {
      disk.applyFailedWrite(key, value);
      throw new Error(`storage is full; value for key "${key}" does not fit`);
    }
    disk.write(key, value);
  }

  return {
    getAllKeys: () =>
      performCall({ method: 'getAllKeys', keys: [] }, () => [...disk.entries.keys()]),
    getItem: (key) => performCall({ method: 'getItem', keys: [key] }, () => disk.read(key)),
    multiGet: (keys) =>
      performCall({ method: 'multiGet', keys }, () =>
        keys.map((key) => [key, disk.read(key)] as const),
      ),
    setItem: (key, value) =>
      performCall(
        { method: 'setItem', keys: [key] },
        () => writeItem(key, value),
        ({ kind }) =>
          kind === 'kill' ? disk.applyKilledWrite(key, value) : disk.applyFailedWrite(key, value),
      ),
    multiRemove: (keys) =>
      performCall(
        { method: 'multiRemove', keys },
        () => keys.forEach((key) => disk.remove(key)),
        ({ removedCount = 0 }) => disk.applyInterruptedRemoval(keys, removedCount),
      ),

    getEntries: () => Object.fromEntries(disk.entries),
    getCalls: () => [...calls],
    getUsedBytes: () => disk.getUsedBytes(),
    setCapacity(byteCount) {
      disk.capacityBytes = byteCount;
    },
    makeUnreadable: (key) => void disk.unreadableKeys.add(key),
    failWrites: () => void failureFilters.push(isWrite),
    failReads: () => void failureFilters.push((call) => !isWrite(call)),
    failCalls: (isFailing) => void failureFilters.push(isFailing),
    interrupt: (interruption) =>
      new Promise((onInterrupt) => {
        const callIndex = calls.length + interruption.callIndex;
        scheduled = { ...interruption, callIndex, onInterrupt };
      }),
    clearFailures() {
      failureFilters = [];
      scheduled = null;
      disk.unreadableKeys.clear();
    },
    restart() {
      isKilled = false;
      scheduled = null;
      disk.cachedValues.clear();
    },
  };
}
