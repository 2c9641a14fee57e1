import { useLocalSearchParams } from 'expo-router';

import { CompareScreen } from '@/components/compare/compare-screen';
import { NotFound } from '@/components/navigation/not-found';
import { useText } from '@/store/selectors';

export default function CompareRoute() {
  const { textId, readingId } = useLocalSearchParams<{ textId: string; readingId?: string }>();
  const text = useText(textId);
  return text ? <CompareScreen text={text} readingId={readingId} /> : <NotFound subject="text" />;
}
