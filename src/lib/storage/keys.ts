import type { Draft, TextSummary } from '@/lib/records';

export const APP_STATE_KEY = 'appState';
export const TEXTS_KEY = 'texts';
export const RESERVED_SPACE_KEY = 'reservedSpace';

const RECORD_KEY_PATTERN = /^(body|readings|scrollPosition|textDraft|readingDraft):/;

/** Returns whether `key` belongs to one Text or Reading, saved or not. */
export function isRecordKey(key: string): boolean {
  return RECORD_KEY_PATTERN.test(key);
}

export function isDraftKey(key: string): boolean {
  return key.startsWith('textDraft:') || key.startsWith('readingDraft:');
}

/** Returns whether `key` holds Readings or the draft of one. */
export function isReadingKey(key: string): boolean {
  return key.startsWith('readings:') || key.startsWith('readingDraft:');
}

export function isBodyKeyOfText(key: string, textId: string): boolean {
  return key.startsWith(`body:${textId}:`);
}

export function getBodyKey(text: TextSummary): string {
  return `body:${text.id}:${text.bodyRevision}`;
}

export function getReadingsKey(textId: string): string {
  return `readings:${textId}`;
}

export function getScrollPositionKey(textId: string): string {
  return `scrollPosition:${textId}`;
}

export function getDraftKey(kind: Draft['kind'], id: string): string {
  return `${kind}Draft:${id}`;
}

/** Returns the keys that the entry `text` in `texts` references. */
export function getTextKeys(text: TextSummary): string[] {
  return [getBodyKey(text), getReadingsKey(text.id), getScrollPositionKey(text.id)];
}
