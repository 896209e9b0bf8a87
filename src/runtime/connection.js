import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from '../utils/store.js';

const PROBE_MS = { first: 1000, longest: 10_000 };

/** Online means that our server answers. A network that cannot reach it is no better than none. */
export function createConnection(probe) {
  const store = createStore({ online: true });
  let timer;
  let waitMs = PROBE_MS.first;
  let probing;

  function noteReachable(online) {
    clearTimeout(timer);
    if (online) waitMs = PROBE_MS.first;
    else timer = setTimeout(check, waitMs);
    onlineManager.setOnline(online);
    store.set({ online });
  }

  function check() {
    probing ??= probe()
      .catch((error) => {
        waitMs = Math.min(waitMs * 1.5, PROBE_MS.longest);
        if (error.code === 'timeout') noteReachable(false);
      })
      .finally(() => (probing = null));
    return probing;
  }

  // NetInfo would otherwise probe a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => {});
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) noteReachable(false);
    else if (!store.get().online) check();
  });

  return { get: store.get, subscribe: store.subscribe, noteReachable, check };
}
