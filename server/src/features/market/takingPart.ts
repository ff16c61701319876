import {
  dayNumber,
  MINUTE_MS,
  STATES,
  todayIn,
  type MatchStanding,
  type State,
  type UserStatus,
  type VerificationStatus,
} from '@movematch/domain';
import type { Entry } from './entry';

// Who takes part: verified, active members whose latest date has not passed. The index holds those whose account
// qualifies. A timeframe lapses with no write, so that half is judged whenever an entry is read.

export interface Account {
  status: UserStatus;
  verificationStatus: VerificationStatus;
}

/** The day number in each state, which differs for a few hours around midnight. */
export interface Today {
  in: Record<State, number>;
  /** In the state that is furthest ahead. A timeframe that reaches this day has lapsed nowhere. */
  latest: number;
}

export function accountTakesPart({ status, verificationStatus }: Account): boolean {
  return status === 'active' && verificationStatus === 'verified';
}

export function isLapsed(member: Pick<Entry, 'lastDay' | 'state'>, today: Today): boolean {
  return member.lastDay < today.latest && member.lastDay < today.in[member.state];
}

export function standingOf(account: Account, member: Entry, today: Today): MatchStanding {
  if (account.status !== 'active') return 'paused';
  if (isLapsed(member, today)) return 'timeframeLapsed';
  return accountTakesPart(account) ? 'matching' : 'unverified';
}

let last: { minute: number; today: Today } | undefined;

/** Asking eight calendars is slow, and the answer can change only on the minute. */
export function todayAt(now: Date): Today {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  if (last?.minute === minute) return last.today;
  const days = STATES.map((state) => [state, dayNumber(todayIn(state, now))] as const);
  const today = { in: Object.fromEntries(days) as Today['in'], latest: Math.max(...days.map(([, day]) => day)) };
  last = { minute, today };
  return today;
}
