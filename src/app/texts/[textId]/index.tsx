import { useLocalSearchParams } from 'expo-router';

import { RecordGuard } from '@/components/navigation/record-guard';
import { TextDetail } from '@/components/text-detail/text-detail';
import { useText } from '@/store/selectors';

export default function TextRoute() {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  return (
    <RecordGuard key={textId} record={useText(textId)} subject="text">
      {(text) => <TextDetail text={text} />}
    </RecordGuard>
  );
}
