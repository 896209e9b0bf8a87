import { createHttp } from '../api/http.js';
import { createApi } from '../api/index.js';
import { createQueries } from '../api/queries.js';
import { keepConnected, openSocket } from '../api/socket.js';
import { createStore } from '../utils/store.js';
import { createAlerts } from './alerts.js';
import { createConnection } from './connection.js';
import { createDrafts } from './drafts.js';
import { createLanguage } from './language.js';
import { keepDataLive } from './liveUpdates.js';
import { createPingQueue } from './pingQueue.js';
import { createQueryClient, keepCacheSaved } from './savedCache.js';
import { createServerClock } from './serverClock.js';
import { createSignIn } from './signIn.js';
import { createWorkerStorage } from './storage.js';
import { createTracker } from './tracker.js';
import { createWriteIds } from './writeIds.js';

/**
 * Everything that must run with or without a screen, wired to the device that is handed in.
 * `transport` replaces how requests and the socket travel.
 */
export function startRuntime(device, transport = { openSocket }) {
  const { serverUrl } = device;
  const session = createStore({ isRestored: false, token: null, purgeAt: null });
  /** Where a tapped alert wants to go. It waits here until the screens are up. */
  const wanted = createStore({ target: null });
  /** Jobs just marked "Not interested". They leave even a list that is being held still. */
  const dismissed = createStore({ jobIds: [] });
  const storage = createWorkerStorage(session);
  const clock = createServerClock();
  const queryClient = createQueryClient();
  const language = createLanguage(device);
  const drafts = createDrafts(storage);

  const connection = createConnection(() => api.health());
  const http = createHttp({
    serverUrl,
    adapter: transport.adapter,
    session,
    clock,
    connection,
    onSignedOut: () => signIn.end(),
  });
  const socket = transport.openSocket(serverUrl, (give) => give({ token: session.get().token }));
  const api = createApi(http, socket);
  const queries = createQueries({ api, queryClient, clock });
  keepConnected(socket, {
    session,
    connection,
    onTurnedAway: () => queryClient.invalidateQueries(queries.me()),
  });
  const outdate = keepDataLive({ socket, queryClient, connection });

  const pings = createPingQueue({ storage, send: api.jobs.sendPing });
  socket.on('connect', pings.flush);
  const tracker = createTracker({ device, session, queryClient, queries, clock, pings, storage });

  const pushChannel = device.createPushChannel({
    socket,
    storage,
    clock,
    onMissed: outdate,
    fetchStored: (cursor) => (cursor ? api.notifications.list({ cursor }) : queries.latestNotifications()),
  });
  const alerts = createAlerts({
    device,
    pushChannel,
    clock,
    acknowledge: api.notifications.markReceived,
    openTarget: (target) => wanted.set({ target }),
  });

  const signIn = createSignIn({
    device,
    session,
    storage,
    queryClient,
    pushChannel,
    connection,
    revoke: api.account.revoke,
    restorers: [
      language.restore,
      clock.restore,
      drafts.restore,
      pings.restore,
      tracker.restore,
      keepCacheSaved(queryClient, storage),
    ],
    forgetters: [
      device.eraseFiles,
      drafts.clear,
      pings.clear,
      alerts.clear,
      () => wanted.set({ target: null }),
      () => dismissed.set({ jobIds: [] }),
    ],
  });
  signIn.restore();

  return {
    device,
    session,
    signIn,
    connection,
    clock,
    language,
    drafts,
    api,
    socket,
    queries,
    queryClient,
    tracker,
    pushChannel,
    alerts,
    wanted,
    dismissed,
    outdate,
    writeIds: createWriteIds(drafts),
  };
}
