import { createContext, use, useSyncExternalStore } from 'react';

export const RuntimeContext = createContext(null);

export const useRuntime = () => use(RuntimeContext);

export const useDevice = () => useRuntime().device;

/** Redraws only when this one field of the store changes. */
export const useStoreField = (store, field) =>
  useSyncExternalStore(store.subscribe, () => store.get()[field]);

export const useSessionField = (field) => useStoreField(useRuntime().session, field);

export const useIsOnline = () => useStoreField(useRuntime().connection, 'online');
