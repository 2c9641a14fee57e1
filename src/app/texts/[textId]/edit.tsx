import { useLocalSearchParams } from 'expo-router';

import { TextLoader } from '@/components/navigation/text-loader';
import { TextEditor } from '@/components/text-editor/text-editor';
import { useBodyState } from '@/hooks/use-body-state';
import { useInitialDraft } from '@/hooks/use-initial-draft';
import { BLANK_TEXT_FIELDS } from '@/lib/form/text-form';

export default function EditTextRoute() {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  const draft = useInitialDraft('text', textId);
  const bodyState = useBodyState(textId);

  // The draft holds a whole body, so saving it repairs the text.
  if (draft && bodyState.status === 'unreadable') {
    return <TextEditor textId={textId} savedFields={BLANK_TEXT_FIELDS} />;
  }
  return (
    <TextLoader textId={textId}>
      {({ text: { title, author }, passage: { body } }) => (
        <TextEditor key={textId} textId={textId} savedFields={{ title, author, body }} />
      )}
    </TextLoader>
  );
}
