import { router } from 'expo-router';

import type { Span } from '@/lib/text/span';

// Routes carry only ids, indexes and offsets, never the reader's text. `navigate` ignores a repeat
// of the current route, so a double tap opens one screen.

export type InsightKind = 'tensions' | 'echoes' | 'silences';

export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Closes every pushed screen, and leaves the selected tab as it is. */
export function returnToTabs(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  } else {
    router.replace('/');
  }
}

export function openLibrary(): void {
  router.navigate('/');
}

export function openNewText(draftId?: string): void {
  router.navigate({ pathname: '/texts/new', params: { draftId } });
}

export function openText(textId: string): void {
  router.navigate(`/texts/${textId}`);
}

/** Returns to the text's detail screen, or replaces the current screen if it is not in the stack. */
export function returnToText(textId: string): void {
  router.dismissTo(`/texts/${textId}`);
}

export function openTextEditor(textId: string): void {
  router.navigate(`/texts/${textId}/edit`);
}

/** Opens the passage at `span`, which is marked briefly or selected. */
export function openPassage(textId: string, span: Span, mode: 'mark' | 'select' = 'mark'): void {
  router.navigate(`/texts/${textId}/passage?start=${span.start}&end=${span.end}&mode=${mode}`);
}

export function openEvidencePicker(textId: string): void {
  router.navigate(`/texts/${textId}/pick-evidence`);
}

export function openFlaggedEvidence(textId: string): void {
  router.navigate(`/texts/${textId}/flagged`);
}

export function openInsightList(textId: string, kind: InsightKind): void {
  router.navigate(`/texts/${textId}/${kind}`);
}

/** Opens the sentences of the echo or name at `index` in the text's analysis. */
export function openOccurrences(textId: string, kind: 'echo' | 'name', index: number): void {
  router.navigate(`/texts/${textId}/${kind}?index=${index}`);
}

export function openCompare(textId: string, readingId?: string): void {
  router.navigate({ pathname: '/texts/[textId]/compare', params: { textId, readingId } });
}

export function openNewReading(
  textId: string,
  { draftId, sourceId, span }: { draftId?: string; sourceId?: string; span?: Span } = {},
): void {
  router.navigate({
    pathname: '/texts/[textId]/new-reading',
    params: { textId, draftId, sourceId, start: span?.start, end: span?.end },
  });
}

export function openReading(readingId: string): void {
  router.navigate(`/readings/${readingId}`);
}

export function openReadingEditor(readingId: string): void {
  router.navigate(`/readings/${readingId}/edit`);
}
