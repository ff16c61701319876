import { seal, unseal } from './sealing';

/** A value encrypted for a text column. */
export function sealJson(key: Buffer, place: string, value: unknown): string {
  return seal(key, place, Buffer.from(JSON.stringify(value))).toString('base64');
}

export function unsealJson<Value>(key: Buffer, place: string, sealed: string): Value {
  return JSON.parse(unseal(key, place, Buffer.from(sealed, 'base64')).toString()) as Value;
}
