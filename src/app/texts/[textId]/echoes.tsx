import { useLocalSearchParams } from 'expo-router';

import { AnalyzedTextLoader } from '@/components/insights/analysis-loader';
import { EchoList } from '@/components/insights/echo-list';

export default function EchoesRoute() {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  return (
    <AnalyzedTextLoader textId={textId}>
      {(analyzedText) => <EchoList {...analyzedText} />}
    </AnalyzedTextLoader>
  );
}
