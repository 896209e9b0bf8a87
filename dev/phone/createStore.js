import { createListeners } from '../../src/services/listeners.js';

/** `get` and `subscribe` suit React's `useSyncExternalStore`. */
export function createStore(initial) {
  const listeners = createListeners();
  let state = initial;
  return {
    get: () => state,
    subscribe: listeners.add,
    set(patch) {
      state = { ...state, ...patch };
      listeners.emit(state);
    },
  };
}
