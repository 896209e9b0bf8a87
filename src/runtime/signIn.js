import { hideBanner } from '../utils/banner.js';

const TOKEN_KEY = 'sessionToken';

/** How a worker's time on this phone begins and ends. */
export function createSignIn({ device, session, storage, queryClient, pushChannel, restorers, forgetters }) {
  // Phones are shared, so nothing of one worker is left for the next.
  async function forgetWorker() {
    queryClient.clear();
    for (const forget of forgetters) forget();
    await storage.wipe();
  }

  return {
    async restore() {
      // One part that cannot be read must not keep the worker out.
      const attempt = (load) => load().catch((error) => device.crashReports.report(error));
      const [token] = await Promise.all([() => device.secureStore.get(TOKEN_KEY), ...restorers].map(attempt));
      // A keychain that could not be read gives undefined, and may well open at the next start.
      if (token === null) await attempt(forgetWorker);
      session.set({ isRestored: true, token: token ?? null });
      if (token) await pushChannel.register();
    },

    async begin(token) {
      await forgetWorker();
      await device.secureStore.set(TOKEN_KEY, token);
      session.set({ token, purgeAt: null });
      await pushChannel.register();
    },

    async end() {
      session.set({ token: null });
      hideBanner();
      await Promise.all([
        device.secureStore.remove(TOKEN_KEY),
        device.notifications.cancelAll(),
        forgetWorker(),
      ]);
    },
  };
}
