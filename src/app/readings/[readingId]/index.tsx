import { useLocalSearchParams } from 'expo-router';

import { RecordGuard } from '@/components/navigation/record-guard';
import { ReadingDetail } from '@/components/readings/reading-detail';
import { useReading } from '@/store/selectors';

export default function ReadingRoute() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  return (
    <RecordGuard key={readingId} record={useReading(readingId)} subject="Reading">
      {(reading) => <ReadingDetail reading={reading} />}
    </RecordGuard>
  );
}
