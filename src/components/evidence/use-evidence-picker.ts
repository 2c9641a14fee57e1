import { Keyboard } from 'react-native';

import { useEvidenceRequest, type EvidenceRequest } from '@/store/evidence-request';

import { openEvidencePicker } from '../navigation/routes';

/** Returns a function that opens the picker on the text's passage. */
export function useEvidencePicker(textId: string) {
  const { setRequest } = useEvidenceRequest();
  return function pickEvidence(request: EvidenceRequest) {
    Keyboard.dismiss();
    setRequest(request);
    openEvidencePicker(textId);
  };
}
