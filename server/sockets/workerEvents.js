import { z } from 'zod';
import { TEXT_LENGTH } from '../../rules/messages.js';
import { sendAsWorker } from '../contact/chat.js';
import { asRefusal } from '../core/errorReplies.js';
import { Refusal } from '../core/refusal.js';
import { id, instant, parseInput, point, text } from '../core/schemas.js';
import { recordPing } from '../travel/pings.js';

const EVENTS = {
  'location:ping': {
    limit: 'pings',
    schema: z.object({ jobId: id, ...point, at: instant }),
    handle: recordPing,
  },
  'chat:send': {
    limit: 'chat',
    schema: z.object({ id: id.optional(), jobId: id, text: text(TEXT_LENGTH.chat) }),
    handle: async (ctx, workerId, input) => ({ message: await sendAsWorker(ctx, workerId, input) }),
  },
};

function minuteAllowance(most) {
  let used = 0;
  let renewsAt = 0;
  return function spend() {
    if (performance.now() >= renewsAt) [used, renewsAt] = [0, performance.now() + 60_000];
    if (++used > most) throw new Refusal('too_many_requests');
  };
}

/** Each event is acknowledged with `{ ok: true, … }` or `{ ok: false, code, message }`. */
export function listenToWorker(ctx, socket) {
  for (const [event, { limit, schema, handle }] of Object.entries(EVENTS)) {
    const spend = minuteAllowance(ctx.settings.rateLimits[limit]);
    let previous = Promise.resolve();

    async function answer(payload) {
      spend();
      const input = parseInput(schema, payload);
      // One at a time, so that what a phone sends is stored in the order it was sent.
      const turn = previous.then(() => handle(ctx, socket.data.workerId, input));
      previous = turn.catch(() => {});
      return { ok: true, ...(await turn) };
    }

    socket.on(event, async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
      acknowledge(
        await answer(args[0]).catch((error) => ({ ok: false, ...asRefusal(error, ctx.log).toJSON() })),
      );
    });
  }
}
