import { z } from 'zod';
import { idSchema } from '../api/shapes';
import { audAmount } from '../values/money';
import { lenient } from '../values/text';

export const WORKSHEET_FIGURES = [
  'salePriceAud',
  'loanOwingAud',
  'sellingCostsAud',
  'purchasePriceAud',
  'dutyAud',
  'feesAud',
] as const;
export type WorksheetFigure = (typeof WORKSHEET_FIGURES)[number];

/** Null has not been filled in, which is not the same as $0. */
export type WorksheetFigures = Record<WorksheetFigure, number | null>;

export const MAX_WORKSHEET_PURCHASES = 20;

const typedFigure = (amount: z.ZodType<number>): z.ZodType<number | null, number | string | null> =>
  lenient(amount.nullable(), (text) => text.trim() || null);

const [price, cost] = [typedFigure(audAmount()), typedFigure(audAmount(0))];

export const worksheetFiguresSchema = z.strictObject(
  {
    salePriceAud: price,
    loanOwingAud: cost,
    sellingCostsAud: cost,
    purchasePriceAud: price,
    dutyAud: cost,
    feesAud: cost,
  },
  'Send the figures to save.',
);

/** A figure that is left out stays as it is. `homeId` is the home that the purchase figures are for, if any. */
export const worksheetChangeSchema = worksheetFiguresSchema.partial().extend({ homeId: idSchema.nullish() });
export type WorksheetChange = z.output<typeof worksheetChangeSchema>;

const figure = z.number().nullable();

/** There is one sale, and as many purchases as homes that the member has done the sums for. */
export const worksheetSchema = z.object({
  sale: z.object({ salePriceAud: figure, loanOwingAud: figure, sellingCostsAud: figure }),
  /** The last saved first. */
  purchases: z.array(
    z.object({ homeId: z.string().nullable(), purchasePriceAud: figure, dutyAud: figure, feesAud: figure }),
  ),
});
export type Worksheet = z.infer<typeof worksheetSchema>;

export const BLANK_WORKSHEET: Worksheet = {
  sale: { salePriceAud: null, loanOwingAud: null, sellingCostsAud: null },
  purchases: [],
};

/** The saved figures for buying one home. Duty depends on the price and the state, so no other home's carries over. */
export function figuresFor({ sale, purchases }: Worksheet, homeId: string | null): WorksheetFigures {
  const {
    purchasePriceAud = null,
    dutyAud = null,
    feesAud = null,
  } = purchases.find((each) => each.homeId === homeId) ?? {};
  return { ...sale, purchasePriceAud, dutyAud, feesAud };
}

export function changeWorksheet(sheet: Worksheet, { homeId = null, ...change }: WorksheetChange): Worksheet {
  const { purchasePriceAud, dutyAud, feesAud, ...sale } = { ...figuresFor(sheet, homeId), ...change };
  const others = sheet.purchases.filter((each) => each.homeId !== homeId);
  const isBlank = (purchasePriceAud ?? dutyAud ?? feesAud) === null;
  const purchases = isBlank ? others : [{ homeId, purchasePriceAud, dutyAud, feesAud }, ...others];
  return { sale, purchases: purchases.slice(0, MAX_WORKSHEET_PURCHASES) };
}

export interface WorksheetSums {
  /** Negative when the loan and costs are more than the sale brings in. */
  fromSaleAud: number;
  toBuyAud: number;
  outcome: 'leftOver' | 'toFind';
  outcomeAud: number;
  /** Counted as nothing, which makes the outcome look better than it may be. */
  blanks: WorksheetFigure[];
}

/** Null until both prices are known. */
export function sumWorksheet(figures: WorksheetFigures): WorksheetSums | null {
  const { salePriceAud, loanOwingAud, sellingCostsAud, purchasePriceAud, dutyAud, feesAud } = figures;
  if (salePriceAud === null || purchasePriceAud === null) return null;
  const fromSaleAud = salePriceAud - (loanOwingAud ?? 0) - (sellingCostsAud ?? 0);
  const toBuyAud = purchasePriceAud + (dutyAud ?? 0) + (feesAud ?? 0);
  return {
    fromSaleAud,
    toBuyAud,
    outcome: fromSaleAud >= toBuyAud ? 'leftOver' : 'toFind',
    outcomeAud: Math.abs(fromSaleAud - toBuyAud),
    blanks: WORKSHEET_FIGURES.filter((name) => figures[name] === null),
  };
}
