import type { Interruption } from '../../../../test/storage/memory-storage';
import type { MemoryStorage } from './store-helpers';

type Outcome = 'resolved' | 'rejected' | 'killed';

/** Runs `operation` undisturbed, and lists every way to interrupt the calls that it made. */
export async function listInterruptions(
  storage: MemoryStorage,
  operation: () => Promise<unknown>,
): Promise<Interruption[]> {
  const firstCallIndex = storage.getCalls().length;
  await operation();
  return storage
    .getCalls()
    .slice(firstCallIndex)
    .flatMap(({ method, keys }, callIndex) => {
      const maxRemovedCount = method === 'multiRemove' ? keys.length : 0;
      return Array.from({ length: maxRemovedCount + 1 }).flatMap((_, removedCount) => [
        { kind: 'reject', callIndex, removedCount } as const,
        { kind: 'kill', callIndex, removedCount } as const,
      ]);
    });
}

export async function runInterrupted(
  storage: MemoryStorage,
  interruption: Interruption,
  operation: () => Promise<unknown>,
): Promise<Outcome> {
  const interrupted = storage.interrupt(interruption);
  const outcome = operation().then(
    (): Outcome => 'resolved',
    (): Outcome => 'rejected',
  );
  await interrupted;
  return interruption.kind === 'kill' ? 'killed' : outcome;
}
