/** `sold` covers a settled sale, one marked as done elsewhere, and a home that its owner has moved out of. */
export const HOME_STATES = ['forSale', 'underOffer', 'sold'] as const;
export type HomeState = (typeof HOME_STATES)[number];

export const SALE_STATUSES = ['active', 'calledOff', 'settled'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export const SALE_ROLES = ['buyer', 'seller'] as const;
export type SaleRole = (typeof SALE_ROLES)[number];

/** In the order in which they usually happen. They are what members tick, not what we have checked. */
export const SALE_STEPS = ['viewed', 'agentsAppointed', 'contractSigned', 'inspectionsAndFinance', 'settled'] as const;
export type SaleStep = (typeof SALE_STEPS)[number];
