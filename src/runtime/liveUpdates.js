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
// One change sends several events, and one refetch should serve them all.
const GATHER_MS = 120;

export function keepDataLive({ socket, queryClient, connection }) {
  const staleRoots = new Set();
  let timer;

  function refetchStale() {
    // With the screen off, only what drives tracking is worth the worker's data.
    const refetchType = (root) =>
      focusManager.isFocused() || root === 'myJobs' || root === 'me' ? 'active' : 'none';
    for (const root of staleRoots)
      queryClient.invalidateQueries({ queryKey: [root], refetchType: refetchType(root) });
    staleRoots.clear();
    timer = null;
  }

  for (const [event, roots] of Object.entries(STALE_AFTER)) {
    socket.on(event, () => {
      for (const root of roots) staleRoots.add(root);
      timer ??= setTimeout(refetchStale, GATHER_MS);
    });
  }

  const refetchAll = () => queryClient.invalidateQueries({}, { cancelRefetch: false });
  let mayHaveMissedEvents = false;
  for (const event of ['disconnect', 'connect_error']) socket.on(event, () => (mayHaveMissedEvents = true));
  socket.on('connect', () => mayHaveMissedEvents && refetchAll());
  connection.subscribe(({ online }) => online && refetchAll());
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') refetchAll();
  });
}
