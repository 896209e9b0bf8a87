import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { DONE, id, instant } from '../../server/core/schemas.js';
import { BANK_MODES } from './bank.js';

export function addDevRoutes({ app, ctx, sms, bank, network, moveClock }) {
  const control = (method, url, fields, act) =>
    app.route({
      method,
      url,
      schema: { body: z.object(fields) },
      handler: async ({ body }) => (await act(body), DONE),
    });

  async function reportToServer(result) {
    const [eventId, sentAt, payload] = [randomUUID(), new Date(), JSON.stringify(result)];
    const headers = {
      'content-type': 'application/json',
      'webhook-id': eventId,
      'webhook-timestamp': Math.floor(sentAt / 1000),
      'webhook-signature': new Webhook(ctx.settings.bank.secret).sign(eventId, sentAt, payload),
    };
    await app.inject({ method: 'POST', url: '/bank/events', headers, payload });
  }

  app.get('/dev/sms', () => ({ messages: sms.messages }));
  app.get('/dev/bank', async () => ({ transfers: await bank.transfers() }));
  control('PUT', '/dev/clock', { now: instant }, ({ now }) => moveClock(now));
  control('PUT', '/dev/bank', { mode: z.enum(BANK_MODES) }, ({ mode }) => bank.setMode(mode));
  control('POST', '/dev/bank/reverse', { payoutId: id }, async ({ payoutId }) =>
    reportToServer(await bank.reverse(payoutId)),
  );
  control('PUT', '/dev/network', { cut: z.boolean() }, ({ cut }) => network.setCut(cut));
}
