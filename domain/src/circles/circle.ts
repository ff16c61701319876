import { z } from 'zod';
import { instantSchema } from '../api/shapes';
import { moneyGapSchema } from '../matching/suitability';
import { publicPropertySchema } from '../profile/property';
import { dayNumber, fromDayNumber, type CalendarDate } from '../values/dates';

/** A `suggested` circle is stored nowhere. It is `forming` from the first member's joining until the last's. */
export const CIRCLE_STATUSES = ['suggested', 'forming', 'formed', 'broken'] as const;

export const INVITATION_DAYS = 14;
/** Circles that a member has joined and that still wait for others. */
export const MAX_OPEN_INVITATIONS = 5;

export const LINK_STAGES = ['talking', 'offerMade', 'accepted'] as const;
export type LinkStage = (typeof LINK_STAGES)[number];

export const circleHomeSchema = publicPropertySchema.pick({
  type: true,
  suburb: true,
  state: true,
  beds: true,
  valueBand: true,
});
export type CircleHome = z.infer<typeof circleHomeSchema>;

/** Empty for a member who is still unnamed, or who is no longer one whom I may see. */
const circleMemberSchema = z.object({
  id: z.string().optional(),
  firstName: z.string().optional(),
  lastInitial: z.string().optional(),
  home: circleHomeSchema.optional(),
});
export type CircleMember = z.infer<typeof circleMemberSchema>;

const progressSchema = z.object({
  /** The day suggested for all its sales to settle. */
  settlementDate: z.string(),
  /** One for each member: their purchase of the next one's home. Only my own two have a `conversationId`. */
  links: z.array(z.object({ stage: z.enum(LINK_STAGES), conversationId: z.string().optional() })),
  /** Whether the accepted offers name one day. Null until there are two. */
  datesAgree: z.boolean().nullable(),
});
export type CircleProgress = z.infer<typeof progressSchema>;

export const circleSchema = z.object({
  /** The same for all its members. */
  id: z.string(),
  status: z.enum(CIRCLE_STATUSES),
  /** Starts with me. Each buys the next one's home, and the last buys mine. */
  members: z.array(circleMemberSchema),
  /** The dates that all of them share. */
  shared: z.object({ from: z.string(), to: z.string() }),
  /** From my home to the one that I would buy. */
  moneyGap: moneyGapSchema.nullable(),
  joinedCount: z.number(),
  iJoined: z.boolean(),
  /** While it is forming. */
  lapsesAt: instantSchema.nullable(),
  /** How many of its named members it keeps from a circle of mine that has just broken. */
  keptCount: z.number(),
  /** Once it has formed. */
  progress: progressSchema.nullable(),
});
export type Circle = z.infer<typeof circleSchema>;

const DAYS_TO_SETTLE = 90;
const isWeekday = (day: number): boolean => (day + 3) % 7 < 5;

/** The shared weekday nearest to three months from now, which leaves time for viewings, contracts and finance. */
export function circleSettlementDate(shared: Circle['shared'], today: CalendarDate): CalendarDate {
  const [first, last] = [Math.max(dayNumber(shared.from), dayNumber(today)), dayNumber(shared.to)];
  const aim = Math.min(Math.max(dayNumber(today) + DAYS_TO_SETTLE, first), last);
  const nearby = [aim, aim + 1, aim - 1, aim + 2, aim - 2];
  return fromDayNumber(nearby.find((day) => day >= first && day <= last && isWeekday(day)) ?? aim);
}
