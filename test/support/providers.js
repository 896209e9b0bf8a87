import { newSigningSecret, signedBody, startLocalGateway } from './localGateway.js';
import { valhallaTrip } from './valhallaTrip.js';

export const RELAY_NUMBER = '+918047100200';

const directRoute = ({ locations }) =>
  valhallaTrip(
    locations.map(({ lat, lon }) => [lat, lon]),
    [
      [1, 'Walk north.', 0, 1, 750],
      [4, 'You have arrived.', 1, 0, 0],
    ],
  );

/**
 * The far end of all four gateways, checking signatures as docs/operations.md asks. `onTransfer` plays the
 * bank: it gets `book(result)`, which enters a payout's id in the ledger once, and the raw response.
 */
export async function startProviders({ onTransfer = (book) => book() } = {}) {
  const secrets = { sms: newSigningSecret(), bank: newSigningSecret(), relay: newSigningSecret() };
  const texts = [];
  const ledger = new Map();

  const lookUp = ({ payoutId }) => ledger.get(payoutId) ?? { payoutId, status: 'unknown' };

  function book(transfer, result = { status: 'paid', reference: `UTR${ledger.size}` }) {
    if (!ledger.has(transfer.payoutId)) ledger.set(transfer.payoutId, { ...transfer, ...result });
    return lookUp(transfer);
  }

  const signedPaths = {
    '/sms/messages': (message) => ({ accepted: texts.push(message) > 0 }),
    '/relay/bridges': () => ({ number: RELAY_NUMBER }),
    '/bank/transfers': (transfer, response) => onTransfer((result) => book(transfer, result), response),
    '/bank/transfers/status': lookUp,
  };
  const { url, close } = await startLocalGateway((call, response) =>
    call.path === '/valhalla/route'
      ? directRoute(call.body)
      : signedPaths[call.path](signedBody(secrets[call.path.split('/')[1]], call), response),
  );

  const environment = {
    SMS_URL: `${url}/sms`,
    SMS_SECRET: secrets.sms,
    BANK_URL: `${url}/bank`,
    BANK_SECRET: secrets.bank,
    CALL_RELAY_URL: `${url}/relay`,
    CALL_RELAY_SECRET: secrets.relay,
    ROUTING_URL: `${url}/valhalla`,
  };
  return { environment, texts, ledger, close };
}
