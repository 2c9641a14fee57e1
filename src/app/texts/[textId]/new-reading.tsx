import { useLocalSearchParams } from 'expo-router';

import { TextLoader } from '@/components/navigation/text-loader';
import { NewReadingEditor } from '@/components/reading-editor/new-reading-editor';
import { parseSpan } from '@/lib/format/parse-span';

type Params = { textId: string; draftId?: string; sourceId?: string; start?: string; end?: string };

export default function NewReadingRoute() {
  const params = useLocalSearchParams<Params>();
  return (
    <TextLoader textId={params.textId}>
      {({ text, passage }) => (
        <NewReadingEditor
          text={text}
          passage={passage}
          draftId={params.draftId}
          sourceId={params.sourceId}
          span={parseSpan(params, passage.body.length)}
        />
      )}
    </TextLoader>
  );
}
