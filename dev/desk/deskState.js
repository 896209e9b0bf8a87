import { createStore } from '../../src/utils/store.js';
import { phone } from '../phone/phoneState.js';
import { createClient } from '../server/client.js';
import { walkAlong } from './walking.js';

const LOOK_EVERY_MS = 800;

/** Follows the dev server whether or not the desk is on show: it brings in SMS, and walks the worker to a job. */
export function startDesk(serverUrl, runtime) {
  const store = createStore({ town: null, problem: null });
  const server = () => createClient(serverUrl, runtime.session.get().token);
  let lastSmsId;
  let walkedJobId;

  async function travelToJob() {
    const { job, worker } = store.get().town;
    walkAlong(
      (await server().post(`/jobs/${job.id}/route`, { ...phone.get().position, mode: worker.travelMode }))
        .points,
    );
  }

  async function look() {
    const town = await server().get('/dev/desk');
    const isFirstLook = !store.get().town;
    store.set({ town });
    if (town.lastSms && town.lastSms.id !== lastSmsId && !isFirstLook) {
      phone.showBanner({ app: 'Messages', title: `SMS to ${town.lastSms.to}`, body: town.lastSms.text });
    }
    lastSmsId = town.lastSms?.id;
    if (phone.get().walksByItself && town.job?.status === 'en_route' && town.job.id !== walkedJobId) {
      walkedJobId = town.job.id;
      await travelToJob();
    }
  }

  // While the server is down there is nothing to show, and the next look tries again.
  const keepLooking = () =>
    look()
      .catch(() => {})
      .then(() => setTimeout(keepLooking, LOOK_EVERY_MS));
  keepLooking();

  const reporting =
    (act) =>
    async (...input) => {
      store.set({ problem: null });
      await act(...input)
        .then(look)
        .catch((error) => store.set({ problem: error.message }));
    };

  return {
    get: store.get,
    subscribe: store.subscribe,
    travelToJob: reporting(travelToJob),
    ask: reporting((action, body) => server().post(`/dev/desk/${action}`, body)),
    /** `timeIn(town)` picks the time, from the town as it is now. */
    moveClock: reporting(async (timeIn) =>
      server().put('/dev/clock', { now: new Date(timeIn(await server().get('/dev/desk'))) }),
    ),
    put: reporting((control, body) => server().put(`/dev/${control}`, body)),
  };
}
