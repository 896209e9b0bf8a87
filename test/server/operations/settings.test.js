import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ROOT } from '../../../dev/environment.js';
import { createGateways } from '../../../server/gateways/gateways.js';
import { readSettings } from '../../../server/settings.js';
import { newSigningSecret } from '../../support/localGateway.js';
import { BLANK_SETTINGS, newCertificate, productionEnvironment } from '../../support/production.js';

const environment = { ROUTING_URL: 'http://localhost:8002' };
for (const name of ['SMS', 'BANK', 'CALL_RELAY'])
  Object.assign(environment, {
    [`${name}_URL`]: 'https://gateway.test/v1/',
    [`${name}_SECRET`]: newSigningSecret(),
  });
const GOOD = productionEnvironment('postgres://kaampaas@db.test/kaampaas', { environment });

const WRONG = {
  DATABASE_URL: ['mysql://db.test/kaampaas'],
  DATABASE_CONNECTIONS: ['2', 'many'],
  PORT: ['0', '70000', '1.5', 'https'],
  PUBLIC_URL: ['http://api.kaampaas.test', 'api.kaampaas.test', 'https://kaampaas.test/api'],
  TRUSTED_PROXIES: ['all, of, them', '10.0.0.0/33'],
  TLS_CERT: ['/no/such/file.pem', GOOD.TLS_KEY, newCertificate().TLS_CERT, ''],
  ENCRYPTION_KEY: ['c2hvcnQ=', 'ab'.repeat(32)],
  PARTNER_KEY: ['dev-partner-key', 'क'.repeat(40)],
  OFFICE_KEY: ['dev-office-key', GOOD.PARTNER_KEY],
  SMS_URL: ['http://sms.test', 'http://localhost.sms.test', 'http://127.0.0.1.sms.test', 'sms.test'],
  SMS_SECRET: ['whsec_c2hvcnQ='],
  BANK_URL: ['http://localhost@bank.test', 'https://name:word@bank.test', 'https://bank.test?key=1'],
  BANK_SECRET: [GOOD.PARTNER_KEY],
  CALL_RELAY_URL: ['ftp://localhost'],
  CALL_RELAY_SECRET: ['whsec_!'],
  ROUTING_URL: ['http://192.0.2.7:8002'],
  SUPPORT_PHONE: ['call us'],
  ANDROID_CERT_FINGERPRINTS: ['12:34'],
  APPLE_TEAM_ID: ['our-team'],
  LOG_LEVEL: ['loud'],
};

const named = (given) =>
  readSettings(given)
    .problems?.map((problem) => problem.split(' ')[0])
    .sort();

test('good settings give working gateways and the defaults, with blanks counted as unset', () => {
  const { settings } = readSettings({ ...BLANK_SETTINGS, ...GOOD, HOST: '', DATABASE_CONNECTIONS: '' });
  assert.deepEqual(settings.listen, { host: '0.0.0.0', port: 8443 });
  assert.equal(settings.database.connections, 20);
  assert.equal(settings.bank.url, 'https://gateway.test/v1');
  assert.equal(settings.passkeys.domain, 'api.kaampaas.test');
  assert.doesNotThrow(() => createGateways(settings));
});

test('every missing setting is named, so no secret has a default', () => {
  const required = Object.keys(GOOD).filter(
    (name) => !['HOST', 'DATABASE_CONNECTIONS', 'TLS_KEY'].includes(name),
  );
  assert.deepEqual(named(BLANK_SETTINGS), required.sort());
});

test('each wrong setting is named once', () => {
  for (const [name, values] of Object.entries(WRONG))
    for (const value of values) assert.deepEqual(named({ ...GOOD, [name]: value }), [name], value);
});

test('wrong settings are all named together, and no value is printed', () => {
  const allWrong = Object.fromEntries(Object.entries(WRONG).map(([name, [value]]) => [name, value]));
  assert.deepEqual(named({ ...GOOD, ...allWrong }), Object.keys(WRONG).sort());
  const printed = readSettings({ ...GOOD, ...allWrong }).problems.join('\n');
  assert.deepEqual(
    Object.values(allWrong).filter((value) => value.length > 1 && printed.includes(value)),
    [],
  );
});

test('a declared proxy stands in for a certificate, but half a pair does not', () => {
  const { settings } = readSettings({
    ...GOOD,
    TLS_CERT: '',
    TLS_KEY: '',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });
  assert.deepEqual([settings.tls, settings.trustedProxies], [undefined, ['10.0.0.0/8', '::1']]);
  assert.deepEqual(named({ ...GOOD, TLS_KEY: '', TRUSTED_PROXIES: '::1' }), ['TLS_KEY']);
});

test('.env.example and the manual list every setting, and a copy of the example changes nothing', () => {
  const manual = readFileSync(`${ROOT}docs/operations.md`, 'utf8');
  for (const name of Object.keys({ ...GOOD, ...WRONG }))
    assert.ok(name in BLANK_SETTINGS && manual.includes(name), name);
  assert.deepEqual(Object.values(BLANK_SETTINGS).filter(Boolean), []);
});
