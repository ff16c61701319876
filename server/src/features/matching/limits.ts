import { DAY_MINUTES, type Limit } from '../../security/limits';

export const LIMITS = {
  connects: { what: 'requests to connect', max: 300, minutes: DAY_MINUTES },
  /** Each Connect raises a notice, so withdrawing and asking again must not become a way to pester. */
  connectsWithOneMember: { what: 'requests to connect with this member', max: 10, minutes: DAY_MINUTES },
  hides: { what: 'homes hidden', max: 2000, minutes: DAY_MINUTES },
  /** In a busy market an open screen asks again about once a second. */
  suggestions: { what: 'requests for suggestions', max: 240, minutes: 1 },
} satisfies Record<string, Limit>;
