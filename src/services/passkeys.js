import Constants from 'expo-constants';
import { Passkey } from 'react-native-passkey';

async function answerOf(ceremony) {
  try {
    const credential = await ceremony;
    // The phones may leave out fields that WebAuthn's JSON requires.
    return { type: 'public-key', rawId: credential.id, clientExtensionResults: {}, ...credential };
  } catch (failure) {
    // The library throws plain objects.
    if (failure.error === 'UserCancelled') return null;
    throw Object.assign(new Error(failure.message), { code: failure.error });
  }
}

export const passkeys = {
  // With no domain in the build, the phone would refuse every passkey.
  isSupported: () => Constants.expoConfig.extra.hasPasskeyDomain && Passkey.isSupported(),
  create: (options) => answerOf(Passkey.create(options)),
  get: (options) => answerOf(Passkey.get(options)),
};
