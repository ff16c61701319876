import { DAY_MINUTES, type Limit } from '../../security/limits';

export const LIMITS = {
  // Scores answer each change, so unlimited changes would let a member home in on another's value or budget.
  moneyChanges: { what: 'changes to your estimated value or price range', max: 30, minutes: DAY_MINUTES },
  photoUploads: { what: 'photo uploads', max: 200, minutes: DAY_MINUTES },
} satisfies Record<string, Limit>;
