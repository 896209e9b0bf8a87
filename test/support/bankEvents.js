import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

/** Calls the server as the bank does with a late result or a reversal. Gives the HTTP status. */
export async function reportAsBank(
  { app, ctx },
  result,
  { secret = ctx.settings.bank.secret, sentAt = new Date() } = {},
) {
  const [eventId, payload] = [randomUUID(), JSON.stringify(result)];
  const headers = {
    'content-type': 'application/json',
    'webhook-id': eventId,
    'webhook-timestamp': Math.floor(sentAt / 1000),
    'webhook-signature': new Webhook(secret).sign(eventId, sentAt, payload),
  };
  return (await app.inject({ method: 'POST', url: '/bank/events', headers, payload })).statusCode;
}
