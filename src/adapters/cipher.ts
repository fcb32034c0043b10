import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  randomBytes,
} from 'react-native-quick-crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Returns a random key as base64. */
export function generateKey(): string {
  return randomBytes(KEY_BYTES).toString('base64');
}

/** Returns the base64 of nonce, ciphertext and authentication tag, in that order. */
export function encryptText(plaintext: string, key: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
  return Buffer.concat([
    nonce,
    cipher.update(plaintext, 'utf8'),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

/** Throws when `message` was modified or was encrypted with another key. */
export function decryptText(message: string, key: string): string {
  const bytes = Buffer.from(message, 'base64');
  const decipher = createDecipheriv(
    ALGORITHM,
    Buffer.from(key, 'base64'),
    bytes.slice(0, NONCE_BYTES),
  );
  decipher.setAuthTag(bytes.slice(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.slice(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString('utf8');
}
