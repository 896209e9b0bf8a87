import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');
export const randomDigits = (count) => String(randomInt(10 ** count)).padStart(count, '0');
export const sha256 = (text) => hash('sha256', text, 'buffer');
export const sameSecret = (given, expected) => timingSafeEqual(sha256(given), sha256(expected));

/** Encrypts what must be read back, and keys the hash of what is too short to hash plainly. */
export function createVault(masterKey) {
  const keyFor = (purpose) => Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32));
  const [sealKey, codeKey] = ['seal', 'code'].map(keyFor);
  return {
    /** Gives nonce, tag and ciphertext, in that order. */
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      const body = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), body]);
    },
    open(sealed) {
      const decipher = createDecipheriv(CIPHER, sealKey, sealed.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(sealed.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
      return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES + TAG_BYTES)), decipher.final()]);
    },
    hashCode: (phone, code) => createHmac('sha256', codeKey).update(`${phone}:${code}`).digest(),
  };
}
