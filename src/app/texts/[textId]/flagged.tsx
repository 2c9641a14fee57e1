import { useLocalSearchParams } from 'expo-router';

import { FlaggedList } from '@/components/evidence/flagged-list';
import { TextLoader } from '@/components/navigation/text-loader';

export default function FlaggedEvidenceRoute() {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  return <TextLoader textId={textId}>{(loadedText) => <FlaggedList {...loadedText} />}</TextLoader>;
}
