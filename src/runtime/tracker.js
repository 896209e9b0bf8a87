import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { isActive, PING_EVERY_MS, sharesLocation } from '../../rules/jobSteps.js';
import { rowsOf } from '../api/queries.js';
import { i18n } from '../locales/i18n.js';
import { createStore } from '../utils/store.js';

/**
 * Shares the location while a job is en route or running, and keeps the foreground service to match.
 * It needs no screen, because the system can wake the app for a fix with none.
 */
export function createTracker({ device, session, queryClient, queries, clock, pings, storage }) {
  const store = createStore({ jobId: null, isSharing: false, fix: null, stoppedJobId: null });
  const me = new QueryObserver(queryClient, queries.me());
  const active = new InfiniteQueryObserver(queryClient, queries.myJobs('active'));
  let stopObserving = [];
  let nextPingAt = 0;
  let shownService;
  let job;

  const words = (reason) => ({
    title: i18n.t(`service.${reason}.title`),
    body: i18n.t(`service.${reason}.body`),
  });

  /** Safe to repeat, as when location has just been allowed. */
  async function syncTracking() {
    const { jobId } = store.get();
    const start = () =>
      device.location.startTracking(words('job')).then(
        () => true,
        () => false,
      );
    const isSharing = jobId ? await start() : await device.location.stopTracking().then(() => false);
    if (store.get().jobId === jobId) store.set({ isSharing });
  }

  function update() {
    const isSignedIn = Boolean(session.get().token);
    const jobs = isSignedIn ? rowsOf(active.getCurrentResult().data, 'jobs') : [];
    // GPS stays on at the door too: Android could not start it again from a pocket when the work begins.
    job = jobs.find((held) => isActive(held) && held.id !== store.get().stoppedJobId);
    const jobId = job?.id ?? null;
    if (jobId !== store.get().jobId) {
      nextPingAt = 0;
      store.set({ jobId, isSharing: false, fix: null });
      syncTracking();
    }

    const onDuty = isSignedIn && me.getCurrentResult().data?.online ? 'online' : null;
    const reason = jobId ? 'job' : onDuty;
    if (shownService === `${reason} ${i18n.language}`) return;
    shownService = `${reason} ${i18n.language}`;
    device.notifications.setService(reason && { reason, ...words(reason) });
  }

  session.subscribe(({ token }) => {
    for (const stop of stopObserving) stop();
    // The cache is emptied between workers, and an observer must find its query afresh.
    me.setOptions(queries.me());
    active.setOptions(queries.myJobs('active'));
    stopObserving = token ? [me.subscribe(update), active.subscribe(update)] : [];
    update();
    // The system keeps tracking through a restart, so it is told even when there is nothing to track.
    if (!store.get().jobId) syncTracking();
  });
  i18n.on('languageChanged', () => session.get().isRestored && update());

  device.location.onFix((fix) => {
    if (!job || !sharesLocation(job)) return;
    store.set({ fix: { lat: fix.lat, lng: fix.lng } });
    const at = clock.fromPhoneTime(fix.at);
    const lateMs = at - nextPingAt;
    if (lateMs < 0 && -lateMs <= PING_EVERY_MS) return;
    // Fixes never land on the beat, so the beat is kept unless a whole one was missed.
    nextPingAt = (Math.abs(lateMs) < PING_EVERY_MS ? nextPingAt : at) + PING_EVERY_MS;
    pings.add({ jobId: job.id, lat: fix.lat, lng: fix.lng, at: new Date(at).toISOString() });
  });

  return {
    get: store.get,
    subscribe: store.subscribe,
    syncTracking,
    restore: async () => store.set({ stoppedJobId: await storage.read('stoppedJobId') }),
    /** Finish stops the sharing at the tap, whether or not the server hears of it. Null shares again. */
    stopFor(stoppedJobId) {
      store.set({ stoppedJobId });
      storage.write('stoppedJobId', stoppedJobId);
      update();
    },
  };
}
