import * as z from 'zod/mini';

import type { AppState } from '@/lib/records';

import type {
  ReadingCollection,
  StoredDraft,
  StoredReading,
  TextCollection,
} from './stored-records';

// These check shape only. The editors' limits may change, and stored values must still open.

export type Schema<Value> = z.ZodMiniType<Value>;

const string = z.string();
const number = z.number();
const boolean = z.boolean();

/** The part of `appState` that every schema version shares. Other properties are kept. */
export const versionedStateSchema = z.looseObject({ schemaVersion: z.int().check(z.positive()) });

export const appStateSchema: Schema<AppState> = z.object({
  schemaVersion: number,
  onboardingDone: boolean,
  passageFontSize: number,
  hasSelectedSpan: boolean,
});

export const textCollectionSchema: Schema<TextCollection> = z.object({
  generation: number,
  texts: z.array(
    z.object({
      id: string,
      title: string,
      author: string,
      wordCount: number,
      excerpt: string,
      bodyRevision: number,
      createdAt: string,
      updatedAt: string,
    }),
  ),
});

export const bodySchema: Schema<string> = string;

export const scrollPositionSchema: Schema<number> = number;

const evidenceInputShape = {
  id: string,
  quote: string,
  anchor: z.object({ start: number, prefix: string, suffix: string }),
  paragraphIndex: z.nullable(number),
  found: boolean,
};

export const readingSchema: Schema<StoredReading> = z.object({
  id: string,
  textId: string,
  title: string,
  hypothesis: string,
  confidence: number,
  evidence: z.array(z.object({ ...evidenceInputShape, readingId: string, order: number })),
  createdAt: string,
  updatedAt: string,
  editedAt: string,
});

export const readingCollectionSchema: Schema<ReadingCollection> = z.object({
  bodyRevision: number,
  readings: z.array(readingSchema),
});

export const storedDraftSchema: Schema<StoredDraft> = z.object({
  draft: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('text'),
      id: string,
      fields: z.object({ title: string, author: string, body: string }),
    }),
    z.object({
      kind: z.literal('reading'),
      id: string,
      textId: string,
      fields: z.object({
        title: string,
        hypothesis: string,
        confidence: z.nullable(number),
        evidence: z.array(z.object(evidenceInputShape)),
        pendingQuote: string,
      }),
    }),
  ]),
  generation: number,
  sequence: number,
  baseUpdatedAt: z.nullable(string),
  baseEvidenceIds: z.array(z.nullable(string)),
});
