import { buildPassage, type Passage } from '@/lib/passage/build-passage';

import { useBodyState } from './use-body-state';

type PassageState = { status: 'loading' | 'unreadable'; passage?: undefined } | ReadyPassageState;
type ReadyPassageState = { status: 'ready'; passage: Passage };

// Keyed by the Store's body state, so an entry lives as long as the Store's bounded cache holds
// that revision of the body, and a deleted text leaves nothing here.
const passageStates = new WeakMap<object, ReadyPassageState>();

function getPassageState(bodyState: { body: string }): ReadyPassageState {
  let state = passageStates.get(bodyState);
  if (!state) {
    state = { status: 'ready', passage: buildPassage(bodyState.body) };
    passageStates.set(bodyState, state);
  }
  return state;
}

/** Loads a text's body and returns it as rows. All screens share one Passage a revision. */
export function usePassage(textId: string): PassageState {
  const bodyState = useBodyState(textId);
  return bodyState.status === 'ready' ? getPassageState(bodyState) : bodyState;
}
