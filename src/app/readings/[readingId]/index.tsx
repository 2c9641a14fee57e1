import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '@/components/navigation/not-found';
import { ReadingDetail } from '@/components/readings/reading-detail';
import { useReading } from '@/store/selectors';

export default function ReadingRoute() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const reading = useReading(readingId);
  return reading ? <ReadingDetail reading={reading} /> : <NotFound subject="Reading" />;
}
