import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const MONEY = ['totals', 'invoices', 'invoice', 'earningDays', 'payouts'];

/** An event is only a nudge: it names what to read again. */
const STALE_AFTER = {
  'job:new': ['matched', 'notifications'],
  'job:gone': ['matched', 'offer'],
  'bid:update': ['bids', 'matched', 'offer'],
  'job:awarded': ['myJobs', 'matched', 'offer'],
  'job:update': ['myJobs', 'job', 'matched', 'me'],
  'chat:message': ['chat', 'job', 'myJobs'],
  'payment:update': MONEY,
  'payout:update': MONEY,
  'badge:update': ['badges', 'reviews', 'me'],
  'ticket:update': ['tickets', 'ticket'],
  'notification:new': ['notifications'],
  'me:update': ['me', 'matched'],
};
// With the screen off, only what drives tracking is worth the worker's data.
const NEEDED_UNSEEN = ['me', 'myJobs'];
// One change sends several events, and one refetch should serve them all.
const GATHER_MS = 120;

/** Keeps the cache in step with the server. Gives a function that outdates the named queries, or all. */
export function keepDataLive({ socket, queryClient, connection }) {
  const cache = queryClient.getQueryCache();
  const outdated = new Set();
  let timer;

  function refetchOutdated() {
    timer = null;
    for (const query of outdated) {
      // On slow data, a fetch that is dropped at every nudge would never land. It is repeated afterwards.
      if (query.state.fetchStatus === 'fetching') continue;
      outdated.delete(query);
      const refetchType =
        focusManager.isFocused() || NEEDED_UNSEEN.includes(query.queryKey[0]) ? 'active' : 'none';
      queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true, refetchType });
    }
  }

  function outdate(roots) {
    for (const query of cache.getAll()) if (!roots || roots.includes(query.queryKey[0])) outdated.add(query);
    timer ??= setTimeout(refetchOutdated, GATHER_MS);
  }

  cache.subscribe(
    ({ query }) => outdated.has(query) && query.state.fetchStatus !== 'fetching' && outdate([]),
  );
  for (const [event, roots] of Object.entries(STALE_AFTER)) socket.on(event, () => outdate(roots));

  let mayHaveMissedEvents = false;
  for (const event of ['disconnect', 'connect_error']) socket.on(event, () => (mayHaveMissedEvents = true));
  socket.on('connect', () => mayHaveMissedEvents && outdate());
  // If the socket is down as well, its return does this.
  connection.subscribe(({ online }) => online && socket.connected && outdate());
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') outdate();
  });
  return outdate;
}
