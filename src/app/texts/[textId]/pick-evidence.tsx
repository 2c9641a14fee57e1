import { useLocalSearchParams } from 'expo-router';

import { EvidencePicker } from '@/components/evidence/evidence-picker';
import { NotFound } from '@/components/navigation/not-found';
import { TextLoader } from '@/components/navigation/text-loader';
import { useEvidenceRequest } from '@/store/evidence-request';

export default function PickEvidenceRoute() {
  const { textId } = useLocalSearchParams<{ textId: string }>();
  const { request } = useEvidenceRequest();

  if (!request) {
    return <NotFound subject="page" />;
  }
  return (
    <TextLoader textId={textId}>
      {(loadedText) => <EvidencePicker {...loadedText} request={request} />}
    </TextLoader>
  );
}
