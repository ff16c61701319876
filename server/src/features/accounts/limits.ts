import type { Limit } from '../../security/limits';

export const LIMITS = {
  // Generous, because a retirement village or a mobile carrier puts many people behind one address.
  authByAddress: { what: 'attempts from this network', max: 300, minutes: 15 },
  passwordGuesses: { what: 'wrong passwords', max: 10, minutes: 15 },
  resetMails: { what: 'reset requests', max: 5, minutes: 60 },
  resetGuesses: { what: 'tries of a reset code', max: 10, minutes: 30 },
} satisfies Record<string, Limit>;
