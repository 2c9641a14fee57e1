import type { TextSummary } from '@/lib/records';

import type { TextCollection } from './stored-records';

/** The committed `texts` value in memory, indexed by id. */
export class TextTable {
  private collection: TextCollection = { generation: 0, texts: [] };
  private textsById = new Map<string, TextSummary>();

  getGeneration(): number {
    return this.collection.generation;
  }

  getAll(): readonly TextSummary[] {
    return this.collection.texts;
  }

  get(id: string): TextSummary | undefined {
    return this.textsById.get(id);
  }

  getRequired(id: string): TextSummary {
    const text = this.get(id);
    if (!text) throw new Error(`text "${id}" does not exist`);
    return text;
  }

  setCollection(collection: TextCollection): void {
    this.collection = collection;
    this.textsById = new Map(collection.texts.map((text) => [text.id, text]));
  }
}
