import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '@/components/navigation/not-found';
import { TextLoader } from '@/components/navigation/text-loader';
import { ReadingEditor } from '@/components/reading-editor/reading-editor';
import { getReadingFields } from '@/lib/form/reading-form';
import { useReading } from '@/store/selectors';

export default function EditReadingRoute() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const reading = useReading(readingId);

  if (!reading) {
    return <NotFound subject="Reading" />;
  }
  return (
    <TextLoader textId={reading.textId}>
      {(loadedText) => (
        <ReadingEditor
          key={readingId}
          {...loadedText}
          readingId={readingId}
          isNew={false}
          initialFields={getReadingFields(reading)}
        />
      )}
    </TextLoader>
  );
}
