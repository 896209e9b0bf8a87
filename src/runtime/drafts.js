import { createStore } from '../utils/store.js';

/** What has been typed and not yet sent, by name. It survives the app being killed. */
export function createDrafts(storage) {
  const store = createStore({ drafts: {} });
  return {
    subscribe: store.subscribe,
    read: (name) => store.get().drafts[name],
    write(name, value) {
      store.set({ drafts: { ...store.get().drafts, [name]: value } });
      storage.write('drafts', store.get().drafts);
    },
    restore: async () => store.set({ drafts: (await storage.read('drafts')) ?? {} }),
    clear: () => store.set({ drafts: {} }),
  };
}
