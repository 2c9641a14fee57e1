import { useLocalSearchParams } from 'expo-router';

import { TextLoader } from '@/components/navigation/text-loader';
import { TextEditor } from '@/components/text-editor/text-editor';

export default function EditTextRoute() {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  return (
    <TextLoader textId={textId}>
      {({ text: { title, author }, passage: { body } }) => (
        <TextEditor key={textId} textId={textId} savedFields={{ title, author, body }} />
      )}
    </TextLoader>
  );
}
