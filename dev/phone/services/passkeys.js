async function answerOf(ceremony) {
  try {
    return (await ceremony).toJSON();
  } catch (error) {
    // A browser gives this one answer for "cancelled" and "no passkey here".
    if (error.name === 'NotAllowedError') return null;
    throw error;
  }
}

/** The browser's own WebAuthn, which needs the page to be on `localhost`, not an IP address. */
export const passkeys = {
  isSupported: () => Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
  create: async (options) =>
    answerOf(
      navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) }),
    ),
  get: async (options) =>
    answerOf(
      navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }),
    ),
};
