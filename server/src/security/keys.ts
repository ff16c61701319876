import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';

type KeyPurpose =
  | 'access'
  | 'refresh'
  | 'reset-code'
  | 'email-code'
  | 'known-source'
  | 'limits'
  | 'circle'
  | 'mail-refusal'
  | 'unsubscribe'
  | 'photo-url'
  | 'identity'
  | 'key-check'
  | 'match-cursor'
  | 'shared-details'
  | 'worksheet';

// 132 bits, which is ample, and keeps a page of signed photo addresses small.
const SIGNATURE_LENGTH = 22;

/** Each purpose has its own key, derived from the one secret, so no signature is valid for another use. */
export class Keys {
  readonly #secret: Buffer;
  readonly #derived = new Map<KeyPurpose, Buffer>();

  constructor(secretHex: string) {
    this.#secret = Buffer.from(secretHex, 'hex');
  }

  for(purpose: KeyPurpose): Buffer {
    const key = this.#derived.get(purpose) ?? Buffer.from(hkdfSync('sha256', this.#secret, '', purpose, 32));
    this.#derived.set(purpose, key);
    return key;
  }

  sign(purpose: KeyPurpose, text: string): string {
    return createHmac('sha256', this.for(purpose)).update(text).digest('base64url').slice(0, SIGNATURE_LENGTH);
  }

  isSigned(purpose: KeyPurpose, text: string, signature: string): boolean {
    const expected = Buffer.from(this.sign(purpose, text));
    const given = Buffer.from(signature);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }
}
