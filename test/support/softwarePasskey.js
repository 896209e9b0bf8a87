import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };

const sha256 = (data) => hash('sha256', data, 'buffer');
const encoded = (bytes) => Buffer.from(bytes).toString('base64url');

/** A P-256 public key in COSE: key type, algorithm, curve, x and y. */
function coseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const key = new Map().set(1, 2).set(3, -7).set(-1, 1);
  return isoCBOR.encode(key.set(-2, Buffer.from(x, 'base64url')).set(-3, Buffer.from(y, 'base64url')));
}

/** Answers WebAuthn options as a phone would, or with the `origin`, `domain` or `unlocked` that a test asks for. */
export function softwarePasskey() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);

  function ceremony(
    type,
    { challenge },
    { origin = 'http://localhost', domain = 'localhost', unlocked = true },
  ) {
    const isNew = type === 'create';
    const flags = FLAGS.present | (unlocked ? FLAGS.verified : 0) | (isNew ? FLAGS.hasCredential : 0);
    const attested = isNew ? [Buffer.alloc(16), Buffer.of(0, rawId.length), rawId, coseKey(publicKey)] : [];
    return {
      clientData: JSON.stringify({ type: `webauthn.${type}`, challenge, origin }),
      authData: Buffer.concat([sha256(domain), Buffer.of(flags, 0, 0, 0, 0), ...attested]),
    };
  }

  const credential = (clientData, parts) => ({
    id: encoded(rawId),
    rawId: encoded(rawId),
    type: 'public-key',
    response: { clientDataJSON: encoded(clientData), ...parts },
  });

  return {
    create(options, manner = {}) {
      const { clientData, authData } = ceremony('create', options, manner);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      return credential(clientData, { attestationObject: encoded(isoCBOR.encode(attestation)) });
    },
    get(options, manner = {}) {
      const { clientData, authData } = ceremony('get', options, manner);
      const signature = sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey);
      return credential(clientData, { authenticatorData: encoded(authData), signature: encoded(signature) });
    },
  };
}
