import { dayNumber, STATES, todayIn, MINUTE_MS, type State } from '@movematch/domain';
import type { MemberPlan } from './market';

/** The day number in each state, which differs for a few hours around midnight. */
export interface Today {
  in: Record<State, number>;
  /** In the state that is furthest ahead. */
  latest: number;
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

export function isLapsed({ ownedProperty, timeframe }: MemberPlan, today: Today): boolean {
  return dayNumber(timeframe.latest) < today.in[ownedProperty.place.state];
}
