import { createHash } from 'node:crypto';

/** The moment at which the data was last written, and to which the server's clock is set. */
export const NOW = new Date('2027-01-11T02:00:00.000Z');

export const daysAgo = (days: number): string => new Date(NOW.getTime() - days * 86_400_000).toISOString();

/** The id of anything in the data, from its name: `idOf('margaret')`, `idOf('tom accepted')`. */
export function idOf(name: string): string {
  return createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

/** Invented people, each with the columns of `users` that set them apart. */
export const PEOPLE = {
  admin: { role: 'admin', first_name: 'Staff', last_initial: 'O', verification_status: 'none' },
  /** Has accepted offers on her home from Tom (twice) and, last, from Priya. Has her own agent. */
  margaret: { push_token: 'margaret-phone', notifications: { message: false, offer: true, connect: false } },
  /** Has accepted Margaret's offer on his unit, and has an agent whom staff found. */
  tom: {},
  /** Her Connect is waiting for Tom's answer, and she has an open offer from Margaret. */
  priya: {},
  /** Paused, and owns land. Has a reset code. */
  elodie: { first_name: 'Élodie', paused: true },
  /** Was rejected once, and is waiting for a second check. */
  nina: { verification_status: 'pending' },
  /** Suspended, and blocked by Margaret after she had accepted his offer. */
  sam: { suspended_at: daysAgo(9) },
  /** Asked for deletion two days ago, after Tom had accepted her offer. */
  lee: { deletion_requested_at: daysAgo(2) },
};
export type Person = keyof typeof PEOPLE;

export const emailOf = (person: Person): string => `${person}@example.com`;
export const RESET_CODE = '20270111';
export const IDENTITY = { legalName: 'Nina O’Brien', dob: '1951-02-28' };
export const MARGARETS_PHOTOS = [idOf('front photo'), idOf('garden photo')];

export type Rows = Record<string, object[]>;
