import type { AppState } from '@/lib/records';

import { loadBody } from './body-operations';
import { clearLibrary, clearReadings, deleteReading, deleteText } from './delete-operations';
import { removeStoredDraft, writeDraft } from './draft-operations';
import { ignoreFailure } from './ignore-failure';
import type { KeyValueStorage } from './key-value-storage';
import { APP_STATE_KEY } from './keys';
import { type Migration, MIGRATIONS } from './migrations';
import { openLibrary } from './open-library';
import { createOperationQueue } from './operation-queue';
import { citeEvidence, saveReading } from './reading-operations';
import { reloadReadings } from './reload-readings';
import { saveText } from './save-text';
import { appStateSchema } from './schemas';
import { getScrollPosition, writeScrollPosition } from './scroll-position';
import { createStoreContext, type StoreContext, type StoreStatus } from './store-context';
import type { Store } from './store-types';

export type { Store };

interface StoreOptions {
  readonly now?: () => Date;
  readonly migrations?: readonly Migration[];
}

function setStatus(context: StoreContext, status: StoreStatus): void {
  if (context.status === status) return;
  context.status = status;
  context.notifyListeners();
}

async function openStore(context: StoreContext): Promise<void> {
  if (context.status === 'open') return;
  setStatus(context, 'opening');
  try {
    await openLibrary(context);
  } catch {
    setStatus(context, 'failed');
    return;
  }
  setStatus(context, 'open');
  await context.writer.cleanUp();
}

async function updateAppState(context: StoreContext, changes: Partial<AppState>): Promise<void> {
  // A malformed value would keep the library from opening.
  const appState = appStateSchema.parse({ ...context.appState, ...changes });
  await context.writer.write(APP_STATE_KEY, appState);
  context.appState = appState;
  context.notifyListeners();
}

export function createStore(storage: KeyValueStorage, options: StoreOptions = {}): Store {
  const { now = () => new Date(), migrations = MIGRATIONS } = options;
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const context = createStoreContext({ storage, migrations, now, notifyListeners });
  const { bodies, drafts, readings, texts, writer } = context;
  const enqueueOperation = createOperationQueue();

  /** Runs `operation` on the open library, then removes the keys that it or an earlier one left. */
  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueueOperation(async () => {
      if (context.status !== 'open') throw new Error(`store status is "${context.status}"`);
      try {
        return await operation();
      } finally {
        await ignoreFailure(writer.removeObsoleteKeys());
      }
    });
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    getStatus: () => context.status,
    open: () => enqueueOperation(() => openStore(context)),

    getAppState: () => context.appState,
    updateAppState: (changes) => runOperation(() => updateAppState(context, changes)),

    getTexts: () => texts.getAll(),
    getText: (id) => texts.get(id),
    saveText: (id, fields) => runOperation(() => saveText(context, id, fields)),
    deleteText: (id) => runOperation(() => deleteText(context, id)),

    getBodyState: (textId) => bodies.getState(textId),
    loadBody: (textId) =>
      ignoreFailure(runOperation(() => loadBody(context, texts.getRequired(textId)))),
    getScrollPosition: (textId) => getScrollPosition(context, textId),
    setScrollPosition(textId, offset) {
      if (texts.get(textId)) context.scrollPositions.set(textId, offset);
    },
    saveScrollPosition: (textId) =>
      ignoreFailure(runOperation(() => writeScrollPosition(context, textId))),

    getReadings: (textId) => readings.getByText(textId),
    getAllReadings: () => readings.getAll(),
    getReading: (id) => readings.get(id),
    hasUnreadableReadings: (textId) => readings.isUnreadable(textId),
    getUnreadableReadingsCount: () => readings.getUnreadableCount(),
    reloadReadings: () => ignoreFailure(runOperation(() => reloadReadings(context))),
    saveReading: (id, textId, fields) =>
      runOperation(() => saveReading(context, id, textId, fields)),
    deleteReading: (id) => runOperation(() => deleteReading(context, id)),
    addEvidence: (readingId, evidence) =>
      runOperation(() => citeEvidence(context, readingId, evidence, null)),
    replaceEvidence: (readingId, evidenceId, evidence) =>
      runOperation(() => citeEvidence(context, readingId, evidence, evidenceId)),

    clearReadings: () => runOperation(() => clearReadings(context)),
    clearLibrary: () => runOperation(() => clearLibrary(context)),

    getDrafts: () => drafts.getAll(),
    saveDraft(draft) {
      const write = drafts.addPendingWrite(draft);
      return ignoreFailure(runOperation(() => writeDraft(context, write)));
    },
    discardDraft(id) {
      drafts.removeById(id);
      notifyListeners();
      return ignoreFailure(runOperation(() => removeStoredDraft(context, id)));
    },
  };
}
