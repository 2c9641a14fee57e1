import { useLocalSearchParams } from 'expo-router';

import { AnalyzedTextLoader } from '@/components/insights/analysis-loader';
import { LengthList } from '@/components/insights/length-list';

export default function TensionsRoute() {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  return (
    <AnalyzedTextLoader textId={textId}>
      {(analyzedText) => <LengthList {...analyzedText} kind="tensions" />}
    </AnalyzedTextLoader>
  );
}
