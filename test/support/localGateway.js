import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';

export const newSigningSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

export function signatureHeaders(secret, source, sentAt = new Date()) {
  const id = randomUUID();
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, source),
  };
}

/** The body of a call that `secret` signed. Any other call throws. */
export const signedBody = (secret, { source, headers }) => new Webhook(secret).verify(source, headers);

/**
 * An HTTP server on loopback that lists its `calls`. What `answer(call, response)` gives is sent as JSON.
 * If it gives nothing, the response is its own to end or leave hanging. A test may replace `answer`.
 */
export async function startLocalGateway(answer) {
  const gateway = { answer, calls: [] };

  async function serve(request, response) {
    const source = await text(request);
    const call = { path: request.url, headers: request.headers, source, body: JSON.parse(source) };
    gateway.calls.push(call);
    const reply = await gateway.answer(call, response);
    if (reply !== undefined)
      response.setHeader('content-type', 'application/json').end(JSON.stringify(reply));
  }

  const server = createServer((request, response) =>
    serve(request, response).catch(() => response.writeHead(400).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
