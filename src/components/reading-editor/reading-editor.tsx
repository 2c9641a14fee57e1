import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useEditorSession } from '@/hooks/use-editor-session';
import { useInitialDraft } from '@/hooks/use-initial-draft';
import { recheckEvidence } from '@/lib/evidence/recheck-evidence';
import { createFormState } from '@/lib/form/form-state';
import {
  areReadingFieldsEqual,
  resolvePendingQuote,
  type QuoteRefusal,
} from '@/lib/form/reading-form';
import type { ReadingDraftFields } from '@/lib/records';
import type { Span } from '@/lib/text/span';
import { validateReadingFields } from '@/lib/validation/reading-fields';
import { useStore } from '@/store/store-provider';

import { useEvidencePicker } from '../evidence/use-evidence-picker';
import { EditorScreen } from '../form/editor-screen';
import { navigateBack } from '../navigation/routes';
import type { LoadedText } from '../navigation/text-loader';
import { useToast } from '../ui/toast';
import { EvidenceInputs } from './evidence-inputs';
import { EvidenceList, type EvidenceListHandle } from './evidence-list';
import { ReadingFieldInputs } from './reading-field-inputs';

interface ReadingEditorProps extends LoadedText {
  readingId: string;
  isNew: boolean;
  /** The values that count as unchanged. Read once, on mount. */
  initialFields: ReadingDraftFields;
}

export function ReadingEditor({
  text,
  passage,
  readingId,
  isNew,
  initialFields,
}: ReadingEditorProps) {
  const store = useStore();
  const showToast = useToast();
  const pickEvidence = useEvidencePicker(text.id);
  const listRef = useRef<EvidenceListHandle>(null);
  const [baseFields] = useState(initialFields);
  const draft = useInitialDraft('reading', readingId);
  const [form] = useState(() =>
    createFormState<ReadingDraftFields>(
      // The text may have been edited since the draft was written.
      draft
        ? { ...draft.fields, evidence: recheckEvidence(passage.body, draft.fields.evidence) }
        : baseFields,
    ),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [quoteRefusal, setQuoteRefusal] = useState<QuoteRefusal | null>(null);
  const session = useEditorSession({
    form,
    isChanged: (fields) => !areReadingFieldsEqual(fields, baseFields),
    createDraft: (fields) => ({ kind: 'reading', id: readingId, textId: text.id, fields }),
  });

  function openPicker(target?: Span) {
    const { evidence } = form.getFields();
    pickEvidence({
      evidence,
      target,
      onPick: (line) => form.setFields({ evidence: [...evidence, line] }),
    });
  }

  /** Moves a pasted quote into the evidence. Returns false if the quote is refused. */
  function addPendingQuote(): boolean {
    const fields = form.getFields();
    if (fields.pendingQuote.trim() === '') {
      return true;
    }
    const result = resolvePendingQuote(randomUUID(), passage.body, fields);
    if ('error' in result) {
      setQuoteRefusal(result);
      listRef.current?.scrollToEnd();
      return false;
    }
    form.setFields({ evidence: [...fields.evidence, result.line], pendingQuote: '' });
    return true;
  }

  function saveReading() {
    setHasSubmitted(true);
    const { confidence } = form.getFields();
    if (confidence === null || Object.keys(validateReadingFields(form.getFields())).length > 0) {
      listRef.current?.scrollToTop();
    } else if (addPendingQuote()) {
      void session.saveAndClose(
        () => store.saveReading(readingId, text.id, { ...form.getFields(), confidence }),
        closeSavedEditor,
      );
    }
  }

  function closeSavedEditor() {
    navigateBack();
    if (isNew) {
      showToast({ message: 'Reading saved' });
    }
  }

  return (
    <EditorScreen
      title={isNew ? 'New Reading' : 'Edit Reading'}
      session={session}
      isDraftRestored={draft !== undefined}
      // On iOS the list insets itself for the keyboard and scrolls to the focused field.
      avoidsKeyboard={Platform.OS !== 'ios'}
      onSave={saveReading}
    >
      <EvidenceList
        ref={listRef}
        form={form}
        textId={text.id}
        passage={passage}
        header={<ReadingFieldInputs form={form} hasSubmitted={hasSubmitted} />}
        onShowSpan={openPicker}
        hasFooterError={quoteRefusal !== null}
        footer={
          <EvidenceInputs
            form={form}
            onOpenPicker={() => openPicker()}
            quoteRefusal={quoteRefusal}
            onQuoteChange={() => setQuoteRefusal(null)}
            onAddQuote={addPendingQuote}
          />
        }
      />
    </EditorScreen>
  );
}
