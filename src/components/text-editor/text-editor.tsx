import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useEditorSession } from '@/hooks/use-editor-session';
import { useFormValue } from '@/hooks/use-form-value';
import { useInitialDraft } from '@/hooks/use-initial-draft';
import { areTextFieldsEqual, BLANK_TEXT_FIELDS, createTextForm } from '@/lib/form/text-form';
import type { TextFields } from '@/lib/records';
import { validateTextFields } from '@/lib/validation/text-fields';
import { useStore } from '@/store/store-provider';

import { EditorScreen } from '../form/editor-screen';
import { returnToText } from '../navigation/routes';
import { BodyField } from './body-field';
import { HeadingFields } from './heading-fields';
import { JoinLinesOffer } from './join-lines-offer';
import { ReadingPositionOffer } from './reading-position-offer';
import { WordCounter } from './word-counter';

interface TextEditorProps {
  textId: string;
  /** The saved values; absent for a new text. */
  savedFields?: TextFields;
}

export function TextEditor({ textId, savedFields }: TextEditorProps) {
  const store = useStore();
  const [baseFields] = useState(savedFields ?? BLANK_TEXT_FIELDS);
  const draft = useInitialDraft('text', textId);
  const [form] = useState(() => createTextForm(draft?.fields ?? baseFields));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [caretOffset, setCaretOffset] = useState<number | null>(null);
  const isTitleMissing = useFormValue(form, ({ title }) => title.trim() === '');
  const session = useEditorSession({
    form,
    isChanged: (fields) => !areTextFieldsEqual(fields, baseFields),
    createDraft: (fields) => ({ kind: 'text', id: textId, fields }),
  });

  function saveText() {
    const fields = form.getFields();
    setHasSubmitted(true);
    if (Object.keys(validateTextFields(fields)).length === 0) {
      void session.saveAndClose(
        () => store.saveText(textId, fields),
        () => returnToText(textId),
      );
    }
  }

  return (
    <EditorScreen
      title={savedFields ? 'Edit text' : 'New text'}
      session={session}
      status={<WordCounter form={form} />}
      isDraftRestored={draft !== undefined}
      isSaveDisabled={isTitleMissing}
      onSave={saveText}
    >
      <View style={styles.fields}>
        <HeadingFields form={form} />
        <JoinLinesOffer form={form} />
        <ReadingPositionOffer
          textId={textId}
          form={form}
          savedBody={baseFields.body}
          onAccept={setCaretOffset}
        />
        <BodyField
          form={form}
          hasSubmitted={hasSubmitted}
          caretOffset={caretOffset}
          onCaretMove={() => setCaretOffset(null)}
        />
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1, paddingHorizontal: space.margin },
});
