import { freshStart } from './freshStart.js';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', user: { id: 'dXNlcg' } };

// Only the native module is replaced, so failures take the shape that the library gives them.
function start({ hasPasskeyDomain = true, version } = {}) {
  const native = { create: jest.fn(), get: jest.fn() };
  freshStart({ version }).NativeModules.Passkey = native;
  jest.requireMock('expo-constants').expoConfig.extra = { hasPasskeyDomain };
  return { native, ...jest.requireActual('../../../src/services/passkeys.js') };
}

test('passkeys need Android 9 and a domain in the build', () => {
  expect(start().passkeys.isSupported()).toBe(true);
  expect(start({ version: 27 }).passkeys.isSupported()).toBe(false);
  expect(start({ hasPasskeyDomain: false }).passkeys.isSupported()).toBe(false);
});

describe.each(['create', 'get'])('%s', (ceremony) => {
  test('gives complete WebAuthn JSON', async () => {
    const { passkeys, native } = start();
    native[ceremony].mockResolvedValue(JSON.stringify({ id: 'abc', response: { clientDataJSON: 'e30' } }));
    expect(await passkeys[ceremony](OPTIONS)).toEqual({
      id: 'abc',
      rawId: 'abc',
      type: 'public-key',
      clientExtensionResults: {},
      response: { clientDataJSON: 'e30' },
    });
    expect(JSON.parse(native[ceremony].mock.lastCall[0])).toEqual(OPTIONS);
  });

  test('is null when the user cancels', async () => {
    const { passkeys, native } = start();
    native[ceremony].mockRejectedValue({ code: 'UserCancelled' });
    expect(await passkeys[ceremony](OPTIONS)).toBeNull();
  });

  test('turns any other failure into an Error', async () => {
    const { passkeys, native } = start();
    native[ceremony].mockRejectedValue({ code: 'NoCredentials' });
    const failure = await passkeys[ceremony](OPTIONS).catch((error) => error);
    expect(failure).toBeInstanceOf(Error);
    expect(failure.code).toBe('NoCredentials');
  });
});
