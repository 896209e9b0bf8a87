import { createStore } from '../utils/store.js';
import { phoneStorage } from './storage.js';

/** The server's time, kept as an offset from the phone's, so that a wrong phone clock changes nothing. */
export function createServerClock() {
  const store = createStore({ offsetMs: 0 });
  return {
    subscribe: store.subscribe,
    now: () => Date.now() + store.get().offsetMs,
    fromPhoneTime: (ms) => ms + store.get().offsetMs,
    toPhoneTime: (ms) => ms - store.get().offsetMs,
    restore: async () => store.set({ offsetMs: (await phoneStorage.read('clockOffsetMs')) ?? 0 }),

    /** The server read its clock between `sentAt` and now. An offset that fits that is left alone. */
    correct(serverMs, sentAt) {
      const offsetMs = Math.min(serverMs - sentAt, Math.max(serverMs - Date.now(), store.get().offsetMs));
      if (offsetMs === store.get().offsetMs) return;
      store.set({ offsetMs });
      phoneStorage.write('clockOffsetMs', offsetMs);
    },
  };
}
