import AsyncStorage from '@react-native-async-storage/async-storage';

function storageUnder(prefix, mayWrite) {
  return {
    read: async (name) => JSON.parse(await AsyncStorage.getItem(prefix + name)),
    write: async (name, value) => mayWrite() && AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    wipe: async () =>
      AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))),
  };
}

/** What belongs to the phone, and outlives a sign-out. */
export const phoneStorage = storageUnder('phone/', () => true);

/** What belongs to the signed-in worker. A write that comes late, after the sign-out, is dropped. */
export const createWorkerStorage = (session) => storageUnder('worker/', () => Boolean(session.get().token));
