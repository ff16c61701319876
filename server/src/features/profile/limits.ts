import { DAY_MINUTES, type Limit } from '../../security/limits';

export const LIMITS = {
  // Each makes a chat partner's app read several routes again, and all of them at once must fit that partner's own limit.
  changes: { what: 'changes to your profile', max: 120, minutes: 60 },
  photoUploads: { what: 'photo uploads', max: 200, minutes: DAY_MINUTES },
} satisfies Record<string, Limit>;
