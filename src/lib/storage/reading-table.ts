import { sortReadings } from './record-order';
import type { ReadingCollection, StoredReading } from './stored-records';

const NO_READINGS: readonly StoredReading[] = [];

/** The committed Readings in memory. Changing one text's Readings does not visit the others. */
export class ReadingTable {
  private readonly collectionsByTextId = new Map<string, ReadingCollection>();
  private readonly readingsById = new Map<string, StoredReading>();
  private readonly unreadableTextIds = new Set<string>();
  private sortedReadings: readonly StoredReading[] | null = null;

  get(id: string): StoredReading | undefined {
    return this.readingsById.get(id);
  }

  getRequired(id: string): StoredReading {
    const reading = this.get(id);
    if (!reading) throw new Error(`Reading "${id}" does not exist`);
    return reading;
  }

  getAll(): readonly StoredReading[] {
    this.sortedReadings ??= sortReadings([...this.readingsById.values()]);
    return this.sortedReadings;
  }

  getByText(textId: string): readonly StoredReading[] {
    return this.getCollection(textId)?.readings ?? NO_READINGS;
  }

  getCollection(textId: string): ReadingCollection | undefined {
    return this.collectionsByTextId.get(textId);
  }

  isUnreadable(textId: string): boolean {
    return this.unreadableTextIds.has(textId);
  }

  getUnreadableCount(): number {
    return this.unreadableTextIds.size;
  }

  setCollection(textId: string, collection: ReadingCollection): void {
    this.removeCollection(textId);
    this.collectionsByTextId.set(textId, collection);
    for (const reading of collection.readings) this.readingsById.set(reading.id, reading);
    this.sortedReadings = null;
  }

  markUnreadable(textId: string): void {
    this.unreadableTextIds.add(textId);
  }

  removeCollection(textId: string): void {
    for (const reading of this.getByText(textId)) {
      this.readingsById.delete(reading.id);
      this.sortedReadings = null;
    }
    this.collectionsByTextId.delete(textId);
    this.unreadableTextIds.delete(textId);
  }
}
