import { biddingClosesAt } from '../../rules/bidding.js';
import { kindOf } from '../../rules/notificationKinds.js';
import { createListeners } from '../utils/listeners.js';

const IDS_REMEMBERED = 300;

/**
 * Push with no vendor: our own socket, and the stored notifications for whatever it missed. Each
 * notification reaches the listeners once, across reconnects and restarts.
 */
export function createPushChannel({ socket, storage, clock, fetchUnread, acknowledge }) {
  const listeners = createListeners();
  const mutedKinds = new Set();
  // One at a time, so that the socket and a catch-up cannot both deliver the same notification.
  let turn = Promise.resolve();
  const inTurn = (work) => (turn = turn.then(work, work));

  const isStillNews = ({ type, params }) => type !== 'job_new' || clock.now() < biddingClosesAt(params);

  const receive = (notifications, { isCatchUp }) =>
    inTurn(async () => {
      const seen = await storage.read('alerted');
      const fresh = notifications.filter(({ id }) => !seen?.includes(id));
      await storage.write('alerted', [...(seen ?? []), ...fresh.map(({ id }) => id)].slice(-IDS_REMEMBERED));
      // What was already waiting at sign-in is left to the bell.
      if (isCatchUp && !seen) return;
      for (const notification of fresh.filter(isStillNews)) {
        if (!mutedKinds.has(kindOf(notification.type))) listeners.emit(notification);
      }
      const owed = fresh.filter(({ type }) => type !== 'job_new').map(({ id }) => id);
      // If this is lost, the worst that follows is an SMS.
      if (owed.length > 0) acknowledge(owed).catch(() => {});
    });

  // A catch-up that fails is made again on the next connection.
  const catchUp = () =>
    fetchUnread().then(
      (unread) => receive([...unread].reverse(), { isCatchUp: true }),
      () => {},
    );

  const onEvent = ({ notification }) => notification && receive([notification], { isCatchUp: false });
  const handlers = { connect: catchUp, 'job:new': onEvent, 'notification:new': onEvent };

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
