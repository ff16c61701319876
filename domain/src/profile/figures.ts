// Scores and counts answer every edit, so a member who could try any figure could home in on another's.

export const PRICE_STEP_AUD = 50_000;
/** How often a verified member's estimate, and their home's suburb, can each take a new value. */
export const MAX_NEW_FIGURES = 4;
export const NEW_FIGURE_DAYS = 30;

export interface PriceRange {
  priceMinAud: number;
  priceMaxAud: number;
}

/** Rounds outwards each end that is not the one already saved. */
export function roundedRange({ priceMinAud, priceMaxAud }: PriceRange, saved?: PriceRange): PriceRange {
  return {
    priceMinAud:
      priceMinAud === saved?.priceMinAud ? priceMinAud : Math.floor(priceMinAud / PRICE_STEP_AUD) * PRICE_STEP_AUD,
    priceMaxAud:
      priceMaxAud === saved?.priceMaxAud ? priceMaxAud : Math.ceil(priceMaxAud / PRICE_STEP_AUD) * PRICE_STEP_AUD,
  };
}
