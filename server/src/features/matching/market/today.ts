import { dayNumber, STATES, todayIn, type State } from '@movematch/domain';
import type { MemberPlan } from './market';

/** The day number in each state, which differs for a few hours around midnight. */
export interface Today {
  in: Record<State, number>;
  /** In the state that is furthest ahead. */
  latest: number;
}

export function todayAt(now: Date): Today {
  const days = STATES.map((state) => [state, dayNumber(todayIn(state, now))] as const);
  return { in: Object.fromEntries(days) as Today['in'], latest: Math.max(...days.map(([, day]) => day)) };
}

export function isLapsed({ ownedProperty, timeframe }: MemberPlan, today: Today): boolean {
  return dayNumber(timeframe.latest) < today.in[ownedProperty.place.state];
}
