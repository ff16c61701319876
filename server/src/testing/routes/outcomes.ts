import type { ErrorCode } from '@movematch/domain';

// Expectations are written from the product's rules, never read from a route's own `access`.
export const EVERYONE = {
  anonymous: 'ok',
  unverified: 'ok',
  stranger: 'ok',
  party: 'ok',
  blocked: 'ok',
  suspended: 'ok',
  deleted: 'ok',
  admin: 'ok',
} as const;
export type KindOfCaller = keyof typeof EVERYONE;
export type Outcomes = Record<KindOfCaller, 'ok' | ErrorCode>;
export const CALLERS = Object.keys(EVERYONE) as KindOfCaller[];

export const OUTSIDERS = { stranger: 'not_found', admin: 'not_found' } as const;
export const SIGNED_IN: Outcomes = { ...EVERYONE, anonymous: 'unauthenticated', deleted: 'unauthenticated' };
export const MEMBERS: Outcomes = { ...SIGNED_IN, suspended: 'suspended' };
export const VERIFIED: Outcomes = { ...MEMBERS, unverified: 'verification_required' };
export const OWNER: Outcomes = { ...MEMBERS, ...OUTSIDERS, unverified: 'not_found' };
export const IN_MATCH: Outcomes = { ...VERIFIED, ...OUTSIDERS, blocked: 'not_found' };
export const IN_CHAT: Outcomes = { ...VERIFIED, ...OUTSIDERS, blocked: 'conversation_blocked' };
export const STAFF: Outcomes = {
  ...MEMBERS,
  unverified: 'forbidden',
  stranger: 'forbidden',
  party: 'forbidden',
  blocked: 'forbidden',
};
