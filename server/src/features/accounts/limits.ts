import type { Limit } from '../../security/limits';

/** `max` is for an email. One address has far fewer, so that its guesses cannot lock the owner out. */
export interface GuessLimit extends Limit {
  maxByAddress: number;
}

export const LIMITS = {
  // Generous, because a retirement village or a mobile carrier puts many people behind one address.
  authByAddress: { what: 'attempts from this network', max: 300, minutes: 15 },
  passwordGuesses: { what: 'wrong passwords', max: 100, maxByAddress: 10, minutes: 15 },
  currentPasswordGuesses: { what: 'tries of your current password', max: 10, minutes: 15 },
  resetMails: { what: 'reset requests', max: 5, minutes: 60 },
  resetGuesses: { what: 'tries of a reset code', max: 50, maxByAddress: 10, minutes: 30 },
} satisfies Record<string, Limit | GuessLimit>;
