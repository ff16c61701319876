import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const normalised = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password));
}

/** Takes as long without an account as with one, so that timing does not reveal who is a member. */
export async function isPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
