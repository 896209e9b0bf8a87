import { isRefusal } from '../utils/failure.js';

// Over eight hours of pings. Past that, the oldest give way.
export const MOST_PINGS = 2000;

/** The only thing that waits for signal. Pings go one by one, in order; the server drops a repeat. */
export function createPingQueue({ storage, send }) {
  let waiting = [];
  let isFlushing = false;
  const save = () => storage.write('pings', waiting);

  async function flush() {
    if (isFlushing || waiting.length === 0) return;
    isFlushing = true;
    while (waiting.length > 0) {
      const [oldest] = waiting;
      // A ping that the server refuses would be refused again.
      const isSettled = await send(oldest).then(() => true, isRefusal);
      if (!isSettled) break;
      waiting = waiting.filter((ping) => ping !== oldest);
    }
    isFlushing = false;
    await save();
  }

  return {
    flush,
    async add(ping) {
      waiting = [...waiting, ping].slice(-MOST_PINGS);
      await save();
      await flush();
    },
    async restore() {
      waiting = (await storage.read('pings')) ?? [];
    },
    clear() {
      waiting = [];
    },
  };
}
