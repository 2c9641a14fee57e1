import { useLocalSearchParams } from 'expo-router';

import { TextLoader } from '@/components/navigation/text-loader';
import { PassageScreen } from '@/components/passage/passage-screen';
import { parseSpan } from '@/lib/format/parse-span';

export default function PassageRoute() {
  const params = useLocalSearchParams<{
    textId: string;
    start?: string;
    end?: string;
    mode?: string;
  }>();
  return (
    <TextLoader textId={params.textId}>
      {({ text, passage }) => (
        <PassageScreen
          text={text}
          passage={passage}
          target={parseSpan(params, passage.body.length)}
          isTargetSelected={params.mode === 'select'}
        />
      )}
    </TextLoader>
  );
}
