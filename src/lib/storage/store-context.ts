import { PASSAGE_FONT_SIZE } from '@/constants/limits';
import type { AppState } from '@/lib/records';

import { BodyCache } from './body-cache';
import { DraftTable } from './draft-table';
import type { KeyValueStorage } from './key-value-storage';
import { getSchemaVersion, type Migration } from './migrations';
import { ReadingTable } from './reading-table';
import { StorageWriter } from './storage-writer';
import { TextTable } from './text-table';

export type StoreStatus = 'opening' | 'open' | 'failed';

interface StoreDependencies {
  readonly storage: KeyValueStorage;
  readonly migrations: readonly Migration[];
  readonly now: () => Date;
  readonly notifyListeners: () => void;
}

/** What the operations share. Drafts and scroll positions change at once; the rest after a commit. */
export interface StoreContext extends StoreDependencies {
  status: StoreStatus;
  appState: AppState;
  /** The keys of the drafts that were unreadable or invalid when the library opened. */
  unreadableDraftKeys: readonly string[];
  readonly writer: StorageWriter;
  readonly texts: TextTable;
  readonly readings: ReadingTable;
  readonly drafts: DraftTable;
  readonly bodies: BodyCache;
  readonly scrollPositions: Map<string, number>;
  /** The records deleted since launch, so that a late save or draft cannot recreate one. */
  readonly deletedIds: Set<string>;
}

export function createStoreContext(dependencies: StoreDependencies): StoreContext {
  const readings = new ReadingTable();
  return {
    ...dependencies,
    status: 'opening',
    appState: {
      schemaVersion: getSchemaVersion(dependencies.migrations),
      onboardingDone: false,
      passageFontSize: PASSAGE_FONT_SIZE.initial,
      hasSelectedSpan: false,
    },
    unreadableDraftKeys: [],
    writer: new StorageWriter(dependencies.storage),
    texts: new TextTable(),
    readings,
    drafts: new DraftTable(readings),
    bodies: new BodyCache(),
    scrollPositions: new Map(),
    deletedIds: new Set(),
  };
}

export function assertNotDeleted(context: StoreContext, id: string): void {
  if (context.deletedIds.has(id)) throw new Error(`record "${id}" was deleted`);
}
