import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../../../dev/server/client.js';
import { APP_ID } from '../../../rules/appId.js';
import { MINUTE_MS } from '../../../rules/indianTime.js';
import { assertRefused, atOnce } from '../../support/outcomes.js';
import { softwarePasskey } from '../../support/softwarePasskey.js';
import { startStillWorld } from '../../support/stillWorld.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;

const passkeys = {
  domain: 'localhost',
  webOrigins: ['http://localhost'],
  androidFingerprints: [FINGERPRINT],
  appleTeamId: 'TEAM123456',
};
const world = await startStillWorld({ settings: { passkeys } });

const signInOptions = () => world.anyone.post('/auth/passkey/options');
const signIn = (answer) => world.anyone.post('/auth/passkey/verify', answer);

async function workerWithPasskey(manner) {
  const [worker, passkey] = [await world.worker(), softwarePasskey()];
  await worker.post('/me/passkeys', passkey.create(await worker.post('/me/passkeys/options'), manner));
  return { worker, passkey };
}

test('a passkey made in the Android app signs its worker in, until it is removed', async () => {
  const inTheApp = { origin: ANDROID_ORIGIN };
  const { worker, passkey } = await workerWithPasskey(inTheApp);
  const { token, isNew } = await signIn(passkey.get(await signInOptions(), inTheApp));
  assert.equal(isNew, false);
  assert.equal((await createClient(world.url, token).get('/me')).id, worker.id);

  const [listed] = (await worker.get('/me/passkeys')).passkeys;
  assert.equal(listed.lastUsedAt, world.now().toISOString());
  await assertRefused((await world.worker()).delete(`/me/passkeys/${listed.id}`), 'not_found');
  await worker.delete(`/me/passkeys/${listed.id}`);
  await assertRefused(signIn(passkey.get(await signInOptions(), inTheApp)), 'passkey_refused');
});

test('an answer from another site or app, or from a phone left locked, is refused', async () => {
  const { worker, passkey } = await workerWithPasskey();
  const manners = [
    { origin: 'https://other.example' },
    { origin: 'android:apk-key-hash:AAAA' },
    { domain: 'other.example' },
    { unlocked: false },
  ];
  for (const manner of manners) {
    await assertRefused(signIn(passkey.get(await signInOptions(), manner)), 'passkey_refused');
    const another = softwarePasskey().create(await worker.post('/me/passkeys/options'), manner);
    await assertRefused(worker.post('/me/passkeys', another), 'passkey_refused');
  }
});

test('a challenge is ours, good once, for five minutes and for its own purpose', async () => {
  const { worker, passkey } = await workerWithPasskey();
  await assertRefused(signIn(passkey.get({ challenge: 'bWFkZSB1cA' })), 'passkey_refused');
  await assertRefused(signIn(passkey.get(await worker.post('/me/passkeys/options'))), 'passkey_refused');

  const [early, late] = (await atOnce(2, signInOptions)).map((options) => passkey.get(options));
  await world.pass(5 * MINUTE_MS - 1);
  await signIn(early);
  await assertRefused(signIn(early), 'passkey_refused');
  await world.pass(1);
  await assertRefused(signIn(late), 'passkey_refused');
});

test("another key's signature, or a garbled answer, is refused", async () => {
  const { passkey } = await workerWithPasskey();
  const options = await signInOptions();
  await assertRefused(
    signIn({ ...passkey.get(options), response: softwarePasskey().get(options).response }),
    'passkey_refused',
  );
  for (const part of ['clientDataJSON', 'authenticatorData', 'signature']) {
    const answer = passkey.get(await signInOptions());
    await assertRefused(
      signIn({ ...answer, response: { ...answer.response, [part]: 'AAAA' } }),
      'passkey_refused',
    );
  }
});

test("a worker can take neither another's passkey nor their challenge", async () => {
  const { worker, passkey } = await workerWithPasskey();
  const other = await world.worker();
  await assertRefused(
    other.post('/me/passkeys', passkey.create(await other.post('/me/passkeys/options'))),
    'passkey_refused',
  );
  const borrowed = await worker.post('/me/passkeys/options');
  await assertRefused(other.post('/me/passkeys', softwarePasskey().create(borrowed)), 'passkey_refused');
  assert.deepEqual((await other.get('/me/passkeys')).passkeys, []);
});

test('a worker holds ten passkeys at most', async () => {
  const worker = await world.worker();
  const add = (options) => worker.post('/me/passkeys', softwarePasskey().create(options));
  const [eleventh, ...ten] = await atOnce(11, () => worker.post('/me/passkeys/options'));
  for (const options of ten) await add(options);
  await assertRefused(add(eleventh), 'passkey_limit', { most: 10 });
  await assertRefused(worker.post('/me/passkeys/options'), 'passkey_limit');
});

test('both association files tie the app to this domain', async () => {
  const [{ relation, target }] = await world.anyone.get('/.well-known/assetlinks.json');
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: [FINGERPRINT],
  });
  assert.deepEqual(await world.anyone.get('/.well-known/apple-app-site-association'), {
    webcredentials: { apps: [`TEAM123456.${APP_ID}`] },
  });
});
