import { createContext, use, useState, type PropsWithChildren } from 'react';

import type { Passage } from '@/lib/passage/build-passage';
import type { EvidenceInput } from '@/lib/records';
import type { Span } from '@/lib/text/span';

/** What the evidence picker needs from the screen that opened it. */
export interface EvidenceRequest {
  /** The Reading's lines, which the picker highlights with the text's other evidence. */
  evidence: readonly EvidenceInput[];
  /** The flagged line to replace; the picker opens near it. */
  replacedLine?: EvidenceInput;
  /** A span to open at, which is marked briefly. */
  target?: Span;
  /** Takes the chosen line. If it rejects, the picker stays open and shows the save error. */
  onPick: (line: EvidenceInput) => Promise<unknown> | void;
}

interface EvidenceRequestState {
  request: EvidenceRequest | null;
  setRequest: (request: EvidenceRequest | null) => void;
  /** Where the picker was left, by Passage, since an offset is valid for one revision only. */
  pickerOffsets: WeakMap<Passage, number>;
}

const EvidenceRequestContext = createContext<EvidenceRequestState | null>(null);

/** Carries a request to the picker's route, since a route parameter cannot hold a callback. */
export function EvidenceRequestProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<EvidenceRequest | null>(null);
  const [pickerOffsets] = useState(() => new WeakMap<Passage, number>());
  return (
    <EvidenceRequestContext value={{ request, setRequest, pickerOffsets }}>
      {children}
    </EvidenceRequestContext>
  );
}

export function useEvidenceRequest(): EvidenceRequestState {
  const state = use(EvidenceRequestContext);
  if (!state) {
    throw new Error('useEvidenceRequest requires an EvidenceRequestProvider ancestor');
  }
  return state;
}
