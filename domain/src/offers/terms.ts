import { z } from 'zod';
import { calendarDateSchema, dayNumber, type CalendarDate } from '../values/dates';
import { audAmount, type ValueBand } from '../values/money';
import { paragraph } from '../values/text';
import type { Offer, OfferTerms } from './offer';

const MAX_OFFER_TEXT_LENGTH = 500;

const TICK_NEEDED = 'Tick the box to confirm that this offer is indicative and non-binding.';

export const offerInputSchema = z.object({
  amountAud: audAmount(),
  settlementDate: calendarDateSchema,
  conditions: paragraph(MAX_OFFER_TEXT_LENGTH).nullish(),
  swapNote: paragraph(MAX_OFFER_TEXT_LENGTH).nullish(),
  acknowledgedNonBinding: z
    .boolean(TICK_NEEDED)
    .refine(Boolean, TICK_NEEDED)
    .meta({ enum: [true] }),
});

/** Why a settlement date is refused, if it is. `today` is today in the sender's state. */
export function settlementDateProblem(date: CalendarDate, today: CalendarDate): string | undefined {
  return date < today ? 'This date has passed. Choose today or a later date.' : undefined;
}

/** Such an offer needs new terms before it can be accepted. `today` is today in the recipient's state. */
export function hasSettlementDatePassed(
  { settlementDate }: Pick<Offer, 'settlementDate'>,
  today: CalendarDate,
): boolean {
  return settlementDate !== null && settlementDate < today;
}

/** Where a settlement date falls in the sender's timeframe. Outside it only warns. */
export function settlementFit(
  date: CalendarDate,
  timeframe: { earliest: CalendarDate; latest: CalendarDate },
): 'before' | 'within' | 'after' {
  return date < timeframe.earliest ? 'before' : date > timeframe.latest ? 'after' : 'within';
}

/** Catches a missing or extra zero: under half the home's value band, or over double it. It only warns. */
export function isFarFromBand(amountAud: number, band: ValueBand): boolean {
  return amountAud * 2 < band.minAud || amountAud > band.maxAud * 2;
}

interface TermsChange {
  /** Positive when the counter is higher. */
  amountAud: number;
  /** Positive when the counter settles later. */
  settlementDays: number;
  hasNewConditions: boolean;
}

export function changeInTerms(countered: OfferTerms, counter: OfferTerms): TermsChange {
  return {
    amountAud: counter.amountAud - countered.amountAud,
    settlementDays: dayNumber(counter.settlementDate) - dayNumber(countered.settlementDate),
    hasNewConditions: counter.conditions !== countered.conditions,
  };
}
