import { createCipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

// How release 1.0.0 signed and sealed. Kept apart from `security`, so that a change there cannot change old data too.

export const SECRET_KEY = '5e'.repeat(32);
export const PASSWORD = 'correct horse battery';
export const PASSWORD_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$849mClt8iu05aZK8aSkaZw$ImE1fsX5KRc4ZoF9MpiUDRgGcTPdK5LtaSZziSwO9X0';

const keyFor = (purpose: string): Buffer =>
  Buffer.from(hkdfSync('sha256', Buffer.from(SECRET_KEY, 'hex'), '', purpose, 32));

export function signed(purpose: string, text: string): string {
  return createHmac('sha256', keyFor(purpose)).update(text).digest('base64url').slice(0, 22);
}

export function sealed(place: string, plain: Uint8Array): Buffer {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', keyFor('identity'), nonce).setAAD(Buffer.from(place));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}
