import type { Draft } from '@/lib/records';

import { mergeDraftEvidence } from './draft-evidence';
import { getDraftKey } from './keys';
import type { ReadingTable } from './reading-table';
import type { StoredDraft } from './stored-records';

export interface DraftWrite {
  readonly draft: Draft;
}

/** The drafts in memory, and the draft writes that wait in the operation queue. */
export class DraftTable {
  private readonly readings: ReadingTable;
  private readonly draftsById = new Map<string, StoredDraft>();
  private readonly pendingWrites = new Set<DraftWrite>();
  private lastSequence = 0;
  private mergedDrafts: readonly Draft[] | null = null;

  constructor(readings: ReadingTable) {
    this.readings = readings;
  }

  get(id: string): StoredDraft | undefined {
    return this.draftsById.get(id);
  }

  getAllStored(): StoredDraft[] {
    return [...this.draftsById.values()];
  }

  /** Returns the drafts that an editor can restore, the most recent first. */
  getAll(): readonly Draft[] {
    this.mergedDrafts ??= this.getAllStored()
      .filter(({ draft }) => draft.kind === 'text' || !this.readings.isUnreadable(draft.textId))
      .sort((left, right) => right.sequence - left.sequence)
      .map((storedDraft) => this.mergeEvidence(storedDraft));
    return this.mergedDrafts;
  }

  getNextSequence(): number {
    return this.lastSequence + 1;
  }

  set(storedDraft: StoredDraft): void {
    this.draftsById.set(storedDraft.draft.id, storedDraft);
    this.lastSequence = Math.max(this.lastSequence, storedDraft.sequence);
    this.mergedDrafts = null;
  }

  /** Makes `getAll` merge again after a change to the evidence of the Reading `id`. */
  invalidate(id: string): void {
    if (this.draftsById.has(id)) this.mergedDrafts = null;
  }

  /** Removes the matching drafts, cancels their pending writes, and returns their keys. */
  remove(isMatch: (draft: Draft) => boolean): string[] {
    for (const write of this.pendingWrites) {
      if (isMatch(write.draft)) this.pendingWrites.delete(write);
    }
    const keys: string[] = [];
    for (const { draft } of this.draftsById.values()) {
      if (!isMatch(draft)) continue;
      this.draftsById.delete(draft.id);
      this.mergedDrafts = null;
      keys.push(getDraftKey(draft.kind, draft.id));
    }
    return keys;
  }

  /** Like `remove`, but also returns the key of a draft that was unreadable. */
  removeById(id: string): string[] {
    this.remove((draft) => draft.id === id);
    return [getDraftKey('text', id), getDraftKey('reading', id)];
  }

  addPendingWrite(draft: Draft): DraftWrite {
    const write = { draft };
    this.pendingWrites.add(write);
    return write;
  }

  /** Returns false if `write` was cancelled. */
  takePendingWrite(write: DraftWrite): boolean {
    return this.pendingWrites.delete(write);
  }

  private mergeEvidence({ draft, baseEvidenceIds }: StoredDraft): Draft {
    if (draft.kind === 'text') return draft;
    const savedLines = this.readings.get(draft.id)?.evidence ?? [];
    const evidence = mergeDraftEvidence(savedLines, draft.fields.evidence, baseEvidenceIds);
    if (evidence === draft.fields.evidence) return draft;
    return { ...draft, fields: { ...draft.fields, evidence } };
  }
}
