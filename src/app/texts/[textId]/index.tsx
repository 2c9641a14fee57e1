import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '@/components/navigation/not-found';
import { TextDetail } from '@/components/text-detail/text-detail';
import { useText } from '@/store/selectors';

export default function TextRoute() {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  const text = useText(textId);
  return text ? <TextDetail key={textId} text={text} /> : <NotFound subject="text" />;
}
