import { createPingQueue, MOST_PINGS } from '../../../src/runtime/pingQueue.js';
import { Failure } from '../../../src/utils/failure.js';
import { createMemoryStorage } from '../fakes/memoryStorage.js';

test('a long outage keeps the newest pings, and they go in order after a restart', async () => {
  const storage = createMemoryStorage();
  const offline = createPingQueue({ storage, send: () => Promise.reject(new Failure('offline')) });
  const all = Array.from({ length: MOST_PINGS + 5 }, (_, at) => ({ at }));
  for (const ping of all) await offline.add(ping);

  const sent = [];
  const restarted = createPingQueue({ storage, send: async (ping) => sent.push(ping) });
  await restarted.restore();
  await Promise.all([restarted.flush(), restarted.flush()]);
  expect(sent).toEqual(all.slice(5));
  expect(await storage.read('pings')).toEqual([]);
});

test('a refused ping is dropped, and an unanswered one is kept with those behind it', async () => {
  const storage = createMemoryStorage({ pings: [{ at: 1 }, { at: 2 }, { at: 3 }] });
  const send = ({ at }) =>
    Promise.reject(at === 1 ? new Failure('wrong_step', { status: 400 }) : new Failure('timeout'));
  const queue = createPingQueue({ storage, send });
  await queue.restore();
  await queue.flush();
  expect(await storage.read('pings')).toEqual([{ at: 2 }, { at: 3 }]);
});
