import { mapOffset } from '@/lib/passage/map-offset';

export interface ModelLine {
  readonly id: string;
  readonly quote: string;
}

interface ModelText {
  readonly id: string;
  readonly title: string;
  readonly paragraphs: readonly string[];
  readonly updatedAt: number;
  scrollPosition: number;
}

interface ModelReading {
  readonly id: string;
  readonly textId: string;
  readonly confidence: number;
  lines: readonly ModelLine[];
  updatedAt: number;
}

interface ModelDraft {
  readonly id: string;
  /** Null for the draft of a text. */
  readonly textId: string | null;
  readonly title: string;
  lines: readonly ModelLine[];
}

/** The library as plain lists, with no storage. A method returns false where the Store rejects. */
export class LibraryModel {
  time = 1_000_000;
  passageFontSize = 19;
  /** The most recently saved first, as are `drafts`. */
  texts: ModelText[] = [];
  readings: ModelReading[] = [];
  drafts: ModelDraft[] = [];
  readonly deletedIds = new Set<string>();
  /** The drafts removed in the current step, which the overlapping draft writes do not restore. */
  private draftFilters: ((draft: ModelDraft) => boolean)[] = [];
  /** The texts that were committed before the current step, which are those that can scroll. */
  private visibleTextIds: string[] = [];
  /** The edits of the current step. A scroll in the same step precedes their commits. */
  private edits: { textId: string; previousBody: string; body: string }[] = [];

  /** Starts a group of calls that are all made before the first of them settles. */
  beginStep(clockChange: number): void {
    this.time += clockChange;
    this.draftFilters = [];
    this.edits = [];
    this.visibleTextIds = this.texts.map(({ id }) => id);
  }

  getText(id: string) {
    return this.texts.find((text) => text.id === id);
  }

  getReading(id: string) {
    return this.readings.find((reading) => reading.id === id);
  }

  getDraft(id: string) {
    return this.drafts.find((draft) => draft.id === id);
  }

  saveText(id: string, title: string, paragraphs: readonly string[]): boolean {
    const previous = this.getText(id);
    const updatedAt = this.getNextTime(previous);
    const previousBody = previous?.paragraphs.join('\n\n') ?? '';
    const body = paragraphs.join('\n\n');
    this.edits.push({ textId: id, previousBody, body });
    const text = {
      id,
      title,
      paragraphs,
      updatedAt,
      scrollPosition: mapOffset(previousBody, body, previous?.scrollPosition ?? 0),
    };
    this.texts = [text, ...this.texts.filter((other) => other !== previous)];
    return this.removeDrafts((draft) => draft.id === id);
  }

  saveReading(reading: Omit<ModelReading, 'updatedAt'>): boolean {
    if (!this.getText(reading.textId)) return false;
    const previous = this.getReading(reading.id);
    this.readings = this.readings.filter((other) => other !== previous);
    this.readings.push({ ...reading, updatedAt: this.getNextTime(previous) });
    return this.removeDrafts((draft) => draft.id === reading.id);
  }

  citeLine(readingId: string, line: ModelLine, replacedId: string | undefined): boolean {
    const reading = this.getReading(readingId);
    if (!reading) return false;
    const isFound = this.getText(reading.textId)?.paragraphs.includes(line.quote);
    const isCited = reading.lines.some(
      ({ id, quote }) => id !== replacedId && quote === line.quote,
    );
    if (isFound && isCited) return true;

    reading.updatedAt = this.getNextTime(reading);
    for (const record of [reading, this.getDraft(readingId)]) {
      if (!record) continue;
      record.lines = record.lines.some(({ id }) => id === replacedId)
        ? record.lines.map((other) => (other.id === replacedId ? line : other))
        : [...record.lines, line];
    }
    return true;
  }

  deleteText(id: string): boolean {
    if (!this.getText(id)) return true;
    this.texts = this.texts.filter((text) => text.id !== id);
    this.deletedIds.add(id);
    for (const reading of this.readings) {
      if (reading.textId === id) this.deleteReading(reading.id);
    }
    return this.removeDrafts((draft) => draft.id === id || draft.textId === id);
  }

  deleteReading(id: string): boolean {
    if (!this.getReading(id)) return true;
    this.readings = this.readings.filter((reading) => reading.id !== id);
    this.deletedIds.add(id);
    return this.removeDrafts((draft) => draft.id === id);
  }

  clearReadings(): boolean {
    for (const { id } of this.readings) this.deleteReading(id);
    return this.removeDrafts((draft) => draft.textId !== null);
  }

  clearLibrary(): boolean {
    for (const { id } of this.texts) this.deleteText(id);
    return this.removeDrafts(() => true);
  }

  saveDraft(draft: ModelDraft): boolean {
    const isOrphan = draft.textId !== null && !this.getText(draft.textId);
    if (isOrphan || this.draftFilters.some((isRemoved) => isRemoved(draft))) return true;
    this.discardDraft(draft.id);
    this.drafts.unshift(draft);
    return true;
  }

  discardDraft(id: string): boolean {
    this.drafts = this.drafts.filter((draft) => draft.id !== id);
    return true;
  }

  saveScrollPosition(textId: string, offset: number): boolean {
    const text = this.getText(textId);
    if (!text || !this.visibleTextIds.includes(textId)) return true;
    text.scrollPosition = this.edits
      .filter((edit) => edit.textId === textId)
      .reduce((mapped, { previousBody, body }) => mapOffset(previousBody, body, mapped), offset);
    return true;
  }

  setPassageFontSize(size: number): boolean {
    this.passageFontSize = size;
    return true;
  }

  private removeDrafts(isRemoved: (draft: ModelDraft) => boolean): true {
    this.drafts = this.drafts.filter((draft) => !isRemoved(draft));
    this.draftFilters.push(isRemoved);
    return true;
  }

  private getNextTime(previous: { readonly updatedAt: number } | undefined): number {
    return previous ? Math.max(this.time, previous.updatedAt + 1) : this.time;
  }
}
