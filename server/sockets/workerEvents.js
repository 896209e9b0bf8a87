import { z } from 'zod';
import { TEXT_LENGTH } from '../../rules/messages.js';
import { sendAsWorker } from '../contact/chat.js';
import { asRefusal } from '../core/errorReplies.js';
import { Refusal } from '../core/refusal.js';
import { id, instant, parseInput, point, text } from '../core/schemas.js';
import { recordPing } from '../travel/pings.js';
import { minuteAllowance } from './allowance.js';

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

function listenFor(ctx, socket, { event, mayAct, schema, handle }) {
  const { workerId } = socket.data;
  let previous = Promise.resolve();

  async function answer(payload) {
    if (!mayAct(workerId)) throw new Refusal('too_many_requests');
    const input = parseInput(schema, payload);
    // One at a time, so that what a phone sends is stored in the order it was sent.
    const turn = previous.then(() => handle(ctx, workerId, input));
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

/**
 * Gives a function that listens to one socket. Each event is acknowledged with `{ ok: true, … }` or
 * `{ ok: false, code, message }`. Limits are the worker's, however many sockets they open.
 */
export function workerListener(ctx) {
  const events = Object.entries(EVENTS).map(([event, { limit, ...spec }]) => ({
    ...spec,
    event,
    mayAct: minuteAllowance(ctx.settings.rateLimits[limit]),
  }));
  return (socket) => events.forEach((spec) => listenFor(ctx, socket, spec));
}
