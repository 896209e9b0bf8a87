import { biddingClosesAt } from '../../rules/bidding.js';
import { kindOf } from '../../rules/notificationKinds.js';
import { createListeners } from '../utils/listeners.js';

const IDS_REMEMBERED = 300;
const MOST_CAUGHT_UP = 120;

/**
 * Push with no vendor: our own socket, and the stored notifications for whatever it missed. Each
 * notification reaches the listeners once, across reconnects and restarts.
 */
export function createPushChannel({ socket, storage, clock, fetchStored, onMissed }) {
  const listeners = createListeners();
  const mutedKinds = new Set();
  // One at a time, so that the socket and a catch-up cannot both deliver the same notification.
  let turn = Promise.resolve();
  const inTurn = (work) => (turn = turn.then(work, work));

  const isNews = ({ type, params, read }) =>
    !read && !mutedKinds.has(kindOf(type)) && (type !== 'job_new' || clock.now() < biddingClosesAt(params));

  /** Gives those that had not been seen before. */
  const remember = (notifications) =>
    inTurn(async () => {
      const seen = (await storage.read('alerted')) ?? [];
      const fresh = notifications.filter(({ id }) => !seen.includes(id));
      await storage.write('alerted', [...seen, ...fresh.map(({ id }) => id)].slice(-IDS_REMEMBERED));
      return fresh;
    });

  const announce = (notifications) =>
    notifications.filter(isNews).forEach((notification) => listeners.emit(notification));

  async function catchUp() {
    const seen = await storage.read('alerted');
    let page = await fetchStored();
    const stored = [...page.notifications];
    while (seen && page.nextCursor && stored.length < MOST_CAUGHT_UP && !seen.includes(stored.at(-1).id)) {
      page = await fetchStored(page.nextCursor);
      stored.push(...page.notifications);
    }
    const missed = await remember(stored.reverse());
    // What was already waiting at sign-in is left to the bell.
    if (!seen || missed.length === 0) return;
    announce(missed);
    onMissed();
  }

  const onEvent = ({ notification }) => notification && remember([notification]).then(announce);
  // A catch-up that fails is made again on the next connection.
  const handlers = {
    connect: () => catchUp().catch(() => {}),
    'job:new': onEvent,
    'notification:new': onEvent,
  };

  return {
    async register() {
      for (const [event, handler] of Object.entries(handlers)) socket.off(event, handler).on(event, handler);
    },
    onMessage: listeners.add,
    setEnabled(kind, isEnabled) {
      if (isEnabled) mutedKinds.delete(kind);
      else mutedKinds.add(kind);
    },
  };
}
