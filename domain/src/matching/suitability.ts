import { z } from 'zod';
import { wantsOnlyLand } from '../profile/homes';
import type { PropertyType } from '../profile/property';
import type { ValueBand } from '../values/money';
import type { HomeSize, WantedSize } from './plan';
import { bedsOutside } from './score';

// Suitability informs a member. Nothing here changes a score.

export const MOVE_DIRECTIONS = ['upsizing', 'downsizing', 'similar', 'landToHome', 'homeToLand'] as const;
export type MoveDirection = (typeof MOVE_DIRECTIONS)[number];

const directionOfChange = (extraBeds: number): MoveDirection =>
  extraBeds > 0 ? 'upsizing' : extraBeds < 0 ? 'downsizing' : 'similar';

/** By bedrooms alone: a smaller home can cost more. */
export function moveDirection(from: HomeSize, to: HomeSize): MoveDirection {
  if (from.type === 'land') return to.type === 'land' ? 'similar' : 'landToHome';
  return to.type === 'land' ? 'homeToLand' : directionOfChange(to.beds - from.beds);
}

/** The move that a member has in mind. A range that includes their own bedrooms is a similar size. */
export function ownDirection(home: HomeSize, wanted: WantedSize): MoveDirection {
  const isForLand = wantsOnlyLand(wanted.types);
  if (home.type === 'land') return isForLand ? 'similar' : 'landToHome';
  return isForLand ? 'homeToLand' : directionOfChange(-bedsOutside(home, wanted.bedsMin, wanted.bedsMax));
}

const OPPOSITES: Partial<Record<MoveDirection, MoveDirection>> = {
  upsizing: 'downsizing',
  downsizing: 'upsizing',
  landToHome: 'homeToLand',
  homeToLand: 'landToHome',
};

export function areOppositeMoves(mine: MoveDirection, theirs: MoveDirection): boolean {
  return OPPOSITES[mine] === theirs;
}

/** Their value band less my estimate, before loans, duty and selling costs. No amount is negative. */
export const moneyGapSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['freesUp', 'costsMore']), fromAud: z.number(), toAud: z.number() }),
  z.object({ kind: z.literal('eitherWay'), freesUpToAud: z.number(), costsUpToAud: z.number() }),
]);
export type MoneyGap = z.infer<typeof moneyGapSchema>;

export function moneyGap(myValueAud: number, { minAud, maxAud }: ValueBand): MoneyGap {
  if (myValueAud >= maxAud) return { kind: 'freesUp', fromAud: myValueAud - maxAud, toAud: myValueAud - minAud };
  if (myValueAud <= minAud) return { kind: 'costsMore', fromAud: minAud - myValueAud, toAud: maxAud - myValueAud };
  return { kind: 'eitherWay', freesUpToAud: myValueAud - minAud, costsUpToAud: maxAud - myValueAud };
}

const QUESTIONS = {
  downsizing: ['stairs', 'storage', 'upkeep'],
  upsizing: ['roomToGrow', 'runningCosts', 'bridgingFinance'],
  similar: ['reasonForMoving', 'recentWork', 'sameDaySettlement'],
  landToHome: ['recentWork', 'runningCosts', 'bridgingFinance'],
  homeToLand: ['services', 'buildingRules', 'somewhereToLive'],
} as const satisfies Record<MoveDirection, readonly string[]>;

type QuestionTopic = (typeof QUESTIONS)[MoveDirection][number] | 'strataFees';

const USUALLY_STRATA: readonly PropertyType[] = ['townhouse', 'unit', 'apartment', 'villa'];

/** What is worth asking the owner, for a move in this direction to a home of this type. */
export function questionsToAsk(direction: MoveDirection, type: PropertyType): QuestionTopic[] {
  if (type === 'land') return direction === 'homeToLand' ? [...QUESTIONS.homeToLand] : ['services', 'buildingRules'];
  return USUALLY_STRATA.includes(type) ? [...QUESTIONS[direction], 'strataFees'] : [...QUESTIONS[direction]];
}
