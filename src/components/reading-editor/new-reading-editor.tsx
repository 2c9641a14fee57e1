import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useNewRecordId } from '@/hooks/use-new-record-id';
import { createEvidence } from '@/lib/evidence/evidence-line';
import { BLANK_READING_FIELDS, getReadingFields } from '@/lib/form/reading-form';
import type { ReadingDraftFields } from '@/lib/records';
import type { Span } from '@/lib/text/span';
import { useHasUnreadableReadings } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { ActionBar } from '../bar/action-bar';
import type { LoadedText } from '../navigation/text-loader';
import { UnreadableReadings } from '../readings/unreadable-readings';
import { Screen } from '../ui/screen';
import { ReadingEditor } from './reading-editor';

interface NewReadingEditorProps extends LoadedText {
  /** The draft to continue. */
  draftId?: string;
  /** The Reading to duplicate. */
  sourceId?: string;
  /** The first evidence line. */
  span: Span | null;
}

/** Opens the editor on a copy, on a span, on the text's unfinished new Reading, or blank. */
export function NewReadingEditor({
  text,
  passage,
  draftId,
  sourceId,
  span,
}: NewReadingEditorProps) {
  const store = useStore();
  const isUnreadable = useHasUnreadableReadings(text.id);

  function createSeedFields(): ReadingDraftFields | null {
    const source = sourceId === undefined ? undefined : store.getReading(sourceId);
    if (source) {
      const evidence = source.evidence.map((line) => ({ ...line, id: randomUUID() }));
      return { ...getReadingFields(source), evidence };
    }
    return (
      span && {
        ...BLANK_READING_FIELDS,
        evidence: [createEvidence(randomUUID(), passage.body, span)],
      }
    );
  }

  const [seedFields] = useState(createSeedFields);
  const readingId = useNewRecordId(
    (draft) => !seedFields && draft.kind === 'reading' && draft.textId === text.id,
    draftId,
  );

  if (isUnreadable) {
    return (
      <Screen>
        <UnreadableReadings />
        <ActionBar />
      </Screen>
    );
  }
  return (
    <ReadingEditor
      isNew
      text={text}
      passage={passage}
      readingId={readingId}
      initialFields={seedFields ?? BLANK_READING_FIELDS}
    />
  );
}
