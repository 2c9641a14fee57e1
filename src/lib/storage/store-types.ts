import type {
  AppState,
  Draft,
  EvidenceInput,
  Reading,
  ReadingFields,
  TextFields,
  TextSummary,
} from '@/lib/records';

import type { BodyState } from './body-cache';
import type { CitationResult } from './reading-operations';
import type { StoreStatus } from './store-context';

/**
 * The library. Each getter returns the same immutable value until that value changes. Operations
 * run one at a time in call order, and one that rejects has changed nothing.
 */
export interface Store {
  subscribe: (listener: () => void) => () => void;

  getStatus: () => StoreStatus;
  /** Never rejects. After the status 'failed', a further call tries again. */
  open: () => Promise<void>;

  getAppState: () => AppState;
  updateAppState: (changes: Partial<Omit<AppState, 'schemaVersion'>>) => Promise<void>;

  /** In descending `updatedAt`. */
  getTexts: () => readonly TextSummary[];
  getText: (id: string) => TextSummary | undefined;
  /** Creates or updates a text, rechecks its evidence, maps its position and removes its draft. */
  saveText: (id: string, fields: TextFields) => Promise<void>;
  deleteText: (id: string) => Promise<void>;

  /** The status is 'loading' while the body is not in memory, also after its eviction. */
  getBodyState: (textId: string) => BodyState;
  /** Never rejects. Also loads the scroll position, and retries an unreadable body. */
  loadBody: (textId: string) => Promise<void>;
  /** A body offset, valid once the body is ready. */
  getScrollPosition: (textId: string) => number;
  /** Changes memory only, and notifies no listener. Ignored unless `getText` returns the text. */
  setScrollPosition: (textId: string, offset: number) => void;
  /** Never rejects. Writes the position that is in memory when this operation runs. */
  saveScrollPosition: (textId: string) => Promise<void>;

  /** In descending `confidence`, then descending `updatedAt`, as is `getAllReadings`. */
  getReadings: (textId: string) => readonly Reading[];
  getAllReadings: () => readonly Reading[];
  getReading: (id: string) => Reading | undefined;
  hasUnreadableReadings: (textId: string) => boolean;
  /** The number of texts whose Readings are unreadable. */
  getUnreadableReadingsCount: () => number;
  /** Never rejects. Reads the unreadable Readings again; those that fail again stay unreadable. */
  reloadReadings: () => Promise<void>;
  /** Creates or updates a Reading, rechecks its evidence and removes its draft. */
  saveReading: (id: string, textId: string, fields: ReadingFields) => Promise<void>;
  deleteReading: (id: string) => Promise<void>;
  addEvidence: (readingId: string, evidence: EvidenceInput) => Promise<CitationResult>;
  /** Keeps the position. `evidence` needs a new id, by which a draft detects the replacement. */
  replaceEvidence: (
    readingId: string,
    evidenceId: string,
    evidence: EvidenceInput,
  ) => Promise<CitationResult>;

  /** After a rejection, the Readings of some texts may be gone. */
  clearReadings: () => Promise<void>;
  clearLibrary: () => Promise<void>;

  /** The most recent first, with the lines that were cited from elsewhere merged in. */
  getDrafts: () => readonly Draft[];
  /** Never rejects. A draft of a deleted text or Reading is dropped. */
  saveDraft: (draft: Draft) => Promise<void>;
  /** Never rejects. The draft leaves `getDrafts` before this returns. */
  discardDraft: (id: string) => Promise<void>;
}
