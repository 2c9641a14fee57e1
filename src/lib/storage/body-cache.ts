export type BodyState =
  | { readonly status: 'loading' }
  | { readonly status: 'unreadable' }
  | { readonly status: 'ready'; readonly body: string };

export const MAX_CACHED_BODY_COUNT = 8;

const LOADING: BodyState = { status: 'loading' };
const UNREADABLE: BodyState = { status: 'unreadable' };

/** Holds the most recently used bodies. */
export class BodyCache {
  /** In order of use, the least recent first. */
  private readonly statesByTextId = new Map<string, BodyState>();

  getState(textId: string): BodyState {
    return this.statesByTextId.get(textId) ?? LOADING;
  }

  getBody(textId: string): string | null {
    const state = this.getState(textId);
    return state.status === 'ready' ? state.body : null;
  }

  /** Stores `body`, which is null if unreadable. An unchanged body keeps its state object. */
  setBody(textId: string, body: string | null): void {
    let state = this.getState(textId);
    if (body === null) {
      state = UNREADABLE;
    } else if (body !== this.getBody(textId)) {
      state = { status: 'ready', body };
    }
    this.remove(textId);
    this.statesByTextId.set(textId, state);

    for (const leastRecentId of this.statesByTextId.keys()) {
      if (this.statesByTextId.size <= MAX_CACHED_BODY_COUNT) break;
      this.remove(leastRecentId);
    }
  }

  remove(textId: string): void {
    this.statesByTextId.delete(textId);
  }
}
