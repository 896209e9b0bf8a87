import { hideBanner } from '../utils/banner.js';
import { isRefusal } from '../utils/failure.js';

const TOKEN_KEY = 'sessionToken';
const UNREVOKED_KEY = 'tokenToRevoke';

/** How a worker's time on this phone begins and ends. */
export function createSignIn({
  device,
  session,
  connection,
  storage,
  queryClient,
  pushChannel,
  revoke,
  restorers,
  forgetters,
}) {
  const { secureStore } = device;
  // One part that cannot be read must not keep the worker out.
  const attempt = (work) => work().catch((error) => device.crashReports.report(error));

  // Phones are shared, so nothing of one worker is left for the next.
  async function forgetWorker() {
    queryClient.clear();
    for (const forget of forgetters) forget();
    await storage.wipe();
  }

  async function end() {
    session.set({ token: null });
    hideBanner();
    await Promise.all([secureStore.remove(TOKEN_KEY), device.notifications.cancelAll(), forgetWorker()]);
  }

  async function revokeLastSession() {
    const token = await secureStore.get(UNREVOKED_KEY);
    if (token && (await revoke(token).then(() => true, isRefusal))) await secureStore.remove(UNREVOKED_KEY);
  }
  connection.subscribe(({ online }) => online && attempt(revokeLastSession));

  return {
    end,

    async restore() {
      const [token] = await Promise.all([() => secureStore.get(TOKEN_KEY), ...restorers].map(attempt));
      // A keychain that could not be read gives undefined, and may well open at the next start.
      if (token === null) await attempt(forgetWorker);
      await pushChannel.register();
      session.set({ isRestored: true, token: token ?? null });
      await attempt(revokeLastSession);
    },

    async begin(token) {
      await forgetWorker();
      await secureStore.set(TOKEN_KEY, token);
      session.set({ token, purgeAt: null });
    },

    /** The phone may be about to change hands, so it is wiped first, and the server told when it can be. */
    async signOut() {
      await secureStore.set(UNREVOKED_KEY, session.get().token);
      await end();
      await revokeLastSession();
    },
  };
}
