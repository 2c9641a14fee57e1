import { useLocalSearchParams } from 'expo-router';

import { AnalyzedTextLoader } from '@/components/insights/analysis-loader';
import { OccurrenceList } from '@/components/insights/occurrence-list';

export default function EchoRoute() {
  const { textId, index } = useLocalSearchParams<{ textId: string; index: string }>();
  return (
    <AnalyzedTextLoader textId={textId}>
      {(analyzedText) => <OccurrenceList {...analyzedText} kind="echo" index={Number(index)} />}
    </AnalyzedTextLoader>
  );
}
