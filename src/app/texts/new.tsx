import { useLocalSearchParams } from 'expo-router';

import { TextEditor } from '@/components/text-editor/text-editor';
import { useNewRecordId } from '@/hooks/use-new-record-id';

export default function NewTextRoute() {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const textId = useNewRecordId((draft) => draft.kind === 'text', draftId);
  return <TextEditor textId={textId} />;
}
