import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE_MS } from '../../../rules/indianTime.js';
import { createBankGateway } from '../../../server/gateways/bank.js';
import { newSigningSecret, signatureHeaders } from '../../support/localGateway.js';
import { startProviders } from '../../support/providers.js';
import { startWorld } from '../../support/world.js';

let onTransfer;
const providers = await startProviders({ onTransfer: (...args) => onTransfer(...args) });
const bank = { url: providers.environment.BANK_URL, secret: providers.environment.BANK_SECRET };
const world = await startWorld({ settings: { bank }, gateways: { bank: createBankGateway(bank) } });
after(() => world.close().then(providers.close));

async function payoutWhen(bankActs) {
  onTransfer = bankActs;
  const worker = await world.worker();
  await world.pastJob(worker);
  const { id, status } = await worker.post('/payouts');
  assert.equal(status, 'processing');
  const state = async () => [
    (await worker.get('/payouts')).payouts[0].status,
    (await worker.get('/earnings')).balance,
  ];
  return { payoutId: id, state };
}

async function report(event, sign = (source) => signatureHeaders(bank.secret, source)) {
  // Spaced, so that a signature checked against anything but the exact text would fail.
  const body = JSON.stringify(event, null, 3);
  const headers = { 'content-type': 'application/json', ...sign(body) };
  return (await fetch(`${world.url}/bank/events`, { method: 'POST', body, headers })).json();
}

test('an event that is unsigned, forged, altered or old changes nothing', async () => {
  const { payoutId, state } = await payoutWhen((book) => book({ status: 'processing' }));
  const signers = [
    () => ({}),
    (source) => signatureHeaders(newSigningSecret(), source),
    (source) => signatureHeaders(bank.secret, source.replace('refused', 'paid')),
    (source) => signatureHeaders(bank.secret, source, new Date(Date.now() - 6 * MINUTE_MS)),
  ];
  for (const sign of signers)
    assert.equal((await report({ payoutId, status: 'refused', reason: 'No' }, sign)).code, 'bad_signature');
  assert.deepEqual(await state(), ['processing', 0]);
});

test('a signed result and then a reversal each take effect once, however they are repeated', async () => {
  const { payoutId, state } = await payoutWhen((book) => book({ status: 'processing' }));
  const paid = { payoutId, status: 'paid', reference: 'UTR9' };
  const reversed = { payoutId, status: 'reversed', reason: 'खाता बंद है' };
  for (const event of [paid, paid]) assert.deepEqual(await report(event), { ok: true });
  assert.deepEqual(await state(), ['paid', 0]);
  for (const event of [reversed, reversed, paid]) await report(event);
  assert.deepEqual(await state(), ['reversed', 400_00]);
  assert.equal((await report({ ...paid, payoutId: randomUUID() })).code, 'not_found');
});

test('a transfer whose answer was lost is not sent again, and one that never arrived is', async () => {
  const answerLost = await payoutWhen((book, response) => void (book(), response.destroy()));
  const neverArrived = await payoutWhen((book, response) => void response.destroy());
  const resent = [];
  onTransfer = (book) => (resent.push(book().payoutId), book());
  await world.pass(MINUTE_MS);
  assert.deepEqual(resent, [neverArrived.payoutId]);
  for (const { state } of [answerLost, neverArrived]) assert.deepEqual(await state(), ['paid', 0]);
});
