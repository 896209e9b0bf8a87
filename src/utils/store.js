import { createListeners } from './listeners.js';

/** A value outside React. `get` and `subscribe` suit `useSyncExternalStore`; `set` merges a patch. */
export function createStore(initial) {
  const listeners = createListeners();
  let state = initial;
  return {
    get: () => state,
    set(patch) {
      if (Object.keys(patch).every((key) => Object.is(state[key], patch[key]))) return;
      state = { ...state, ...patch };
      listeners.emit(state);
    },
    subscribe: listeners.add,
  };
}
