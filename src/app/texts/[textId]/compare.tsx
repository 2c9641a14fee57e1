import { useLocalSearchParams } from 'expo-router';

import { CompareScreen } from '@/components/compare/compare-screen';
import { RecordGuard } from '@/components/navigation/record-guard';
import { useText } from '@/store/selectors';

export default function CompareRoute() {
  const { textId, readingId } = useLocalSearchParams<{ textId: string; readingId?: string }>();
  return (
    <RecordGuard record={useText(textId)} subject="text">
      {(text) => <CompareScreen text={text} readingId={readingId} />}
    </RecordGuard>
  );
}
