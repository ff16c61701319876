import { DAY_MINUTES, type Limit } from '../../security/limits';

/** A limit for one device or network's tries at one email, and another that all unknown ones share. */
export interface AttemptLimit extends Limit {
  allUnknown: Pick<Limit, 'max' | 'minutes'>;
}

export const LIMITS = {
  // Generous, because a retirement village or a mobile carrier puts many people behind one address.
  authByAddress: { what: 'attempts from this network', max: 300, minutes: 15 },
  passwordGuesses: { what: 'wrong passwords', max: 10, minutes: 15, allUnknown: { max: 100, minutes: 15 } },
  currentPasswordGuesses: { what: 'tries of your current password', max: 10, minutes: 15 },
  resetMails: { what: 'reset requests', max: 5, minutes: 60, allUnknown: { max: 5, minutes: 60 } },
  // A day's guesses have 1 chance in 200,000 at each code.
  resetGuesses: { what: 'tries of a reset code', max: 10, minutes: 30, allUnknown: { max: 500, minutes: DAY_MINUTES } },
  // There are only some 20,000 likely dates.
  birthDateGuesses: {
    what: 'tries of your date of birth',
    max: 5,
    minutes: 30 * DAY_MINUTES,
    advice: 'contact support',
  },
  confirmationMails: { what: 'confirmation emails', max: 5, minutes: 60 },
  confirmationGuesses: { what: 'tries of a confirmation code', max: 10, minutes: 60 },
  emailChanges: { what: 'changes of email', max: 10, minutes: DAY_MINUTES },
  nameChanges: { what: 'changes of name', max: 20, minutes: DAY_MINUTES },
} satisfies Record<string, Limit | AttemptLimit>;
